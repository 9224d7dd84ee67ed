import { addDays, type LocalDate } from '../../core/dates';
import { applyDateWithDefaults } from '../../core/form-defaults';
import type { RecordType } from '../../core/records';
import { useToday } from '../../device/use-today';
import { useJournal } from '../../journal/use-journal';
import { Chip } from '../../ui/Chip';
import { DateTimeField } from '../../ui/DateTimeField';
import { Grid } from '../../ui/Grid';
import { TextField } from '../../ui/TextField';
import type { RecordForm } from './RecordTextField';

interface ScheduleFieldsProps {
  form: RecordForm;
  type: RecordType;
  isNew: boolean;
}

export function ScheduleFields({ form, type, isNew }: ScheduleFieldsProps) {
  const journal = useJournal();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const { values } = form;
  const isYesterday = values.date === yesterday;

  function changeDate(date: LocalDate) {
    if (isNew) void form.setValues(applyDateWithDefaults(journal, type, values, date));
    form.setValue('date', date);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        label="Date"
        value={values.date}
        error={form.errors.date}
        onChange={changeDate}
        accessory={
          <Chip
            role="checkbox"
            label="Yesterday"
            isSelected={isYesterday}
            onPress={() => changeDate(isYesterday ? today : yesterday)}
          />
        }
      />
      <Grid>
        <DateTimeField
          mode="time"
          label="Start time"
          value={values.startTime}
          onChange={(time) => form.setValue('startTime', time)}
        />
        <TextField
          label="Duration (minutes)"
          inputMode="numeric"
          selectTextOnFocus
          {...form.bindText('durationMin')}
        />
      </Grid>
    </>
  );
}
