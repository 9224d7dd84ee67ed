import type { CycleFormValues } from '../../core/cycle-form';
import { MAX_CYCLE_TITLE_LENGTH } from '../../core/limits';
import { useJournal } from '../../journal/use-journal';
import { DateTimeField } from '../../ui/DateTimeField';
import { TextField } from '../../ui/TextField';
import type { Form } from '../../ui/use-form';

export const TITLE_FIELD = { label: 'Cycle title', lengthLimit: MAX_CYCLE_TITLE_LENGTH } as const;
export const TOTAL_SESSIONS_FIELD = { label: 'Total sessions', inputMode: 'numeric' } as const;

export function NewCycleFields({ form }: { form: Form<CycleFormValues> }) {
  const isFirstCycle = useJournal().cycles.length === 0;
  return (
    <>
      <TextField {...TITLE_FIELD} {...form.bindText('title')} />
      <TextField
        {...TOTAL_SESSIONS_FIELD}
        hint={
          isFirstCycle ? 'Partway through a pack? Enter the sessions you have left.' : undefined
        }
        {...form.bindText('totalSessions')}
      />
      <DateTimeField
        mode="date"
        label="Start date"
        value={form.values.startDate}
        error={form.errors.startDate}
        onChange={(date) => form.setValue('startDate', date)}
      />
    </>
  );
}
