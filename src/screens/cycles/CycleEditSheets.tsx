import { useErrorDescriber } from '../../bootstrap/use-error-handler';
import { planAdjustSessions, planRenameCycle } from '../../core/cycle-changes';
import {
  parseTotalSessions,
  validateCycleTitle,
  validateTotalSessions,
} from '../../core/cycle-form';
import { getTimestamp, type Timestamp } from '../../core/dates';
import type { Journal, JournalChange, LessonCycle } from '../../core/journal';
import { omitValidFields, type FieldError } from '../../core/validation';
import { STORAGE_FAILURE_MESSAGE } from '../../journal/use-commit';
import { useJournalStore } from '../../journal/use-journal';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { useForm } from '../../ui/use-form';
import { TITLE_FIELD, TOTAL_SESSIONS_FIELD } from './NewCycleFields';

interface SingleFieldSheetProps {
  title: string;
  field: Omit<TextFieldProps, 'value'>;
  initialText: string;
  validateText(text: string): FieldError;
  planChange(journal: Journal, text: string, now: Timestamp): JournalChange;
  onClose(): void;
}

function SingleFieldSheet({
  title,
  field,
  initialText,
  validateText,
  planChange,
  onClose,
}: SingleFieldSheetProps) {
  const { commit } = useJournalStore();
  const describeError = useErrorDescriber();
  const form = useForm({
    initialValues: { text: initialText },
    validate: ({ text }) => omitValidFields({ text: validateText(text) }),
    async onSubmit({ text }, { setFieldError }) {
      try {
        await commit((journal) => planChange(journal, text, getTimestamp()));
        onClose();
      } catch (error) {
        setFieldError('text', describeError(error, STORAGE_FAILURE_MESSAGE));
      }
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        {...field}
        selectTextOnFocus
        onSubmitEditing={form.submit}
        {...form.bindText('text')}
      />
      <Button label="Save" isBusy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}

interface CycleSheetProps {
  cycle: LessonCycle;
  onClose(): void;
}

export function AdjustSessionsSheet({ cycle, onClose }: CycleSheetProps) {
  return (
    <SingleFieldSheet
      title="Adjust sessions"
      field={TOTAL_SESSIONS_FIELD}
      initialText={String(cycle.totalSessions)}
      validateText={validateTotalSessions}
      planChange={(journal, text, now) =>
        planAdjustSessions(journal, cycle.id, parseTotalSessions(text), now)
      }
      onClose={onClose}
    />
  );
}

export function RenameCycleSheet({ cycle, onClose }: CycleSheetProps) {
  return (
    <SingleFieldSheet
      title="Rename cycle"
      field={TITLE_FIELD}
      initialText={cycle.title}
      validateText={validateCycleTitle}
      planChange={(journal, text, now) => planRenameCycle(journal, cycle.id, text.trim(), now)}
      onClose={onClose}
    />
  );
}
