import { planCreateCycle } from '../../core/cycle-changes';
import { parseTotalSessions, suggestNextCycle, validateCycleForm } from '../../core/cycle-form';
import type { LocalDate } from '../../core/dates';
import { generateId } from '../../device/crypto';
import { useCommit } from '../../journal/use-commit';
import { useJournal } from '../../journal/use-journal';
import { useForm } from '../../ui/use-form';

/** A form filled in from the last cycle. `createCycle` resolves the new id, or undefined on failure. */
export function useNewCycleForm(initialStartDate: LocalDate) {
  const { cycles } = useJournal();
  const commitChange = useCommit();
  const form = useForm({
    initialValues: suggestNextCycle(cycles.at(-1), initialStartDate),
    validate: validateCycleForm,
    async onSubmit({ title, totalSessions, startDate }) {
      const cycle = {
        id: generateId(),
        title: title.trim(),
        totalSessions: parseTotalSessions(totalSessions),
        startDate,
      };
      const isCreated = await commitChange((journal, now) => planCreateCycle(journal, cycle, now));
      return isCreated ? cycle.id : undefined;
    },
  });

  async function createCycle(): Promise<string | undefined> {
    return (await form.validate()) ? form.submitForm() : undefined;
  }

  return { form, createCycle };
}
