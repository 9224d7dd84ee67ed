import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform, Pressable, View } from 'react-native';

import { getToday, toLocalDate, toLocalTime } from '../core/dates';
import type { DateTimePickerProps } from './device-types';

export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, colorScheme, onChange, children } = props;
  const [isOpen, setIsOpen] = useState(false);
  const text = mode === 'date' ? `${value}T12:00` : `${getToday()}T${value}`;
  const instant = value ? dayjs(text).toDate() : new Date();
  const formatValue = mode === 'date' ? toLocalDate : toLocalTime;
  const onValueChange = (_event: unknown, picked: Date) => onChange(formatValue(picked));

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode, value: instant, onValueChange });
    else setIsOpen(!isOpen);
  }

  return (
    <View>
      <Pressable role="button" aria-label={label} aria-valuetext={value} onPress={openPicker}>
        {children}
      </Pressable>
      {isOpen && (
        <SystemPicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={instant}
          themeVariant={colorScheme}
          onValueChange={onValueChange}
        />
      )}
    </View>
  );
}
