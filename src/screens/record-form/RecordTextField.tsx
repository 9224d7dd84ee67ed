import { MAX_TEXT_LENGTH } from '../../core/limits';
import type { RecordFormValues } from '../../core/record-form';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import type { Form } from '../../ui/use-form';

export type RecordForm = Form<RecordFormValues>;

interface RecordTextFieldProps extends Omit<TextFieldProps, 'value'> {
  form: RecordForm;
  name: Parameters<RecordForm['bindText']>[0];
}

export function RecordTextField({ form, name, ...fieldProps }: RecordTextFieldProps) {
  return <TextField lengthLimit={MAX_TEXT_LENGTH} {...fieldProps} {...form.bindText(name)} />;
}

export function CueField({ form }: { form: RecordForm }) {
  return (
    <RecordTextField
      form={form}
      name="rememberNext"
      label="Remember next time"
      placeholder="This becomes a card on Home"
      multiline
    />
  );
}
