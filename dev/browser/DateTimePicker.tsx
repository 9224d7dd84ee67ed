import type { CSSProperties } from 'react';
import { View } from 'react-native';

import type { DateTimePickerProps } from '../../src/device/device-types';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

export function DateTimePicker(props: DateTimePickerProps) {
  return (
    <View>
      <View aria-hidden>{props.children}</View>
      <input
        type={props.mode}
        aria-label={props.label}
        value={props.value}
        onChange={(event) => props.onChange(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        style={{ ...OVERLAY_STYLE, colorScheme: props.colorScheme }}
      />
    </View>
  );
}
