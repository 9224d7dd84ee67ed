import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { RADIUS, SIZE } from '../../theme/tokens';
import { Row } from '../../ui/Layout';
import { RadioOption } from './RadioOption';

interface SwatchPickerProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
  getSwatchStyle(value: Value): StyleProp<ViewStyle>;
}

export function SwatchPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  getSwatchStyle,
}: SwatchPickerProps<Value>) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label={label} gap="none" style={{ flex: options.length }}>
      {options.map((option) => (
        <RadioOption
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onSelect={() => onChange(option.value)}
        >
          <View style={[styles.ring, option.value === value && styles.selected]}>
            <View style={[styles.swatch, getSwatchStyle(option.value)]} />
          </View>
        </RadioOption>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  ring: {
    width: SIZE.tabIndicator,
    height: SIZE.tabIndicator,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: SIZE.borderThick,
    borderColor: colors.card,
  },
  selected: { borderColor: colors.action },
  swatch: { borderRadius: RADIUS.pill },
}));
