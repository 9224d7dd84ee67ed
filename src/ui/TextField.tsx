import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { formatNumber } from '../core/format';
import { countCodePoints } from '../core/text';
import { createStylesHook, useTheme } from '../theme/theme';
import { SIZE, SPACING, TYPOGRAPHY } from '../theme/tokens';
import { Field, useInputStyles } from './Field';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Shows a counter near this many code points. The text is never truncated. */
  lengthLimit?: number;
  /** An icon button inside the input's right edge. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

const COUNTER_THRESHOLD = 0.9;

function formatCounter(value: string, lengthLimit: number | undefined): string | undefined {
  const length = countCodePoints(value);
  if (lengthLimit === undefined || length < lengthLimit * COUNTER_THRESHOLD) return undefined;
  return `${formatNumber(length)}/${formatNumber(lengthLimit)}`;
}

export function TextField({
  label,
  error,
  hint,
  lengthLimit,
  accessory,
  ...inputProps
}: TextFieldProps) {
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      counter={formatCounter(inputProps.value, lengthLimit)}
    >
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.muted}
        // A multiline input grows instead of scrolling, so the form's scroll view tracks the caret.
        scrollEnabled={!inputProps.multiline}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          inputStyles.box,
          styles.text,
          inputProps.multiline && styles.multiline,
          accessory !== undefined && styles.besideAccessory,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      />
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  text: {
    color: colors.text,
    fontFamily: TYPOGRAPHY.note.fontFamily,
    fontSize: TYPOGRAPHY.note.fontSize,
  },
  multiline: { minHeight: SIZE.noteField, textAlignVertical: 'top' },
  besideAccessory: { paddingRight: SIZE.field },
  accessory: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SPACING.xxs,
    justifyContent: 'center',
  },
}));
