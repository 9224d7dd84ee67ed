import type { ReactNode } from 'react';

import { useServices } from '../bootstrap/services';
import { isValidDate } from '../core/dates';
import { formatDate } from '../core/format';
import { useTheme } from '../theme/theme';
import { Field, useInputStyles } from './Field';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  error?: string;
  /** Displayed to the right of the input. */
  accessory?: ReactNode;
  onChange(value: string): void;
}

export function DateTimeField({ error, accessory, ...pickerProps }: DateTimeFieldProps) {
  const { mode, label, value } = pickerProps;
  const { DateTimePicker } = useServices();
  const { colorScheme } = useTheme();
  const inputStyles = useInputStyles();
  const text = isValidDate(value) ? formatDate(value) : value;
  return (
    <Field label={label} error={error}>
      <Row gap="xs">
        <Column fill>
          <DateTimePicker {...pickerProps} colorScheme={colorScheme}>
            <Row gap="xs" style={[inputStyles.box, error !== undefined && inputStyles.invalid]}>
              <Icon name={mode === 'date' ? 'calendar' : 'time'} color="muted" />
              <Text variant="note" color={text ? 'text' : 'muted'}>
                {text || 'Not set'}
              </Text>
            </Row>
          </DateTimePicker>
        </Column>
        {accessory}
      </Row>
    </Field>
  );
}
