import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useRef, useState } from 'react';
import { Keyboard, Platform, Pressable, type View } from 'react-native';

import { getToday, isValidDate, isValidTime, toLocalDate, toLocalTime } from '../core/dates';
import { formatLongDate } from '../core/format';
import { COLORS, OPACITY } from '../theme/tokens';
import type { DateTimePickerProps } from './device-types';
import { PickerPopover } from './PickerPopover';

/** Returns the current time for an unset `value`. */
function toInstant(value: string): Date {
  // Noon, because a daylight saving change skips midnight in some time zones.
  if (isValidDate(value)) return dayjs(`${value}T12:00`).toDate();
  if (isValidTime(value)) return dayjs(`${getToday()}T${value}`).toDate();
  return new Date();
}

/** Opens the system dialog on Android, and a popover under the field on iOS. */
export function NativeDateTimePicker({
  mode,
  label,
  value,
  colorScheme,
  onChange,
  children,
}: DateTimePickerProps) {
  const fieldRef = useRef<View>(null);
  const [isPopoverOpen, setIsPopoverOpen] = useState(false);
  const [anchorY, setAnchorY] = useState(0);
  const toValue = mode === 'date' ? toLocalDate : toLocalTime;
  const pickerProps = {
    mode,
    value: toInstant(value),
    onValueChange: (_event: unknown, instant: Date) => onChange(toValue(instant)),
  };

  function openPopover() {
    // iOS reports only changes, so the value that the picker starts on could never be chosen.
    if (value === '') onChange(toValue(new Date()));
    fieldRef.current?.measureInWindow((_x, y, _width, height) => setAnchorY(y + height));
    setIsPopoverOpen(true);
  }

  function openPicker() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else openPopover();
  }

  return (
    <>
      <Pressable
        ref={fieldRef}
        role="button"
        aria-label={label}
        aria-valuetext={isValidDate(value) ? formatLongDate(value) : value}
        onPress={openPicker}
        style={({ pressed }) => pressed && { opacity: OPACITY.pressed }}
      >
        {children}
      </Pressable>
      {isPopoverOpen && (
        <PickerPopover anchorY={anchorY} onClose={() => setIsPopoverOpen(false)}>
          <SystemPicker
            {...pickerProps}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={colorScheme}
            accentColor={COLORS[colorScheme].success}
          />
        </PickerPopover>
      )}
    </>
  );
}
