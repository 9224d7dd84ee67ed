import { findActiveCycle, findCurrentCycle } from './cycles';
import { getWeekday, type LocalDate, type LocalTime } from './dates';
import type { Journal } from './journal';
import { BLANK_FORM_VALUES, toFormValues, type RecordFormValues } from './record-form';
import { getRecordType, type JournalRecord, type RecordType } from './records';

const ROUTINE_FIELDS = ['startTime', 'durationMin', 'place'] as const;
const DEFAULT_DURATION_MIN = '60';

/** The newest record of `type` on the weekday of `date`, or else the newest of `type`. */
function findRoutineRecord(
  { records }: Journal,
  type: RecordType,
  date: LocalDate,
): JournalRecord | undefined {
  const weekday = getWeekday(date);
  const hasType = (record: JournalRecord) => getRecordType(record) === type;
  return (
    records.find((record) => hasType(record) && getWeekday(record.date) === weekday) ??
    records.find(hasType)
  );
}

function getDefaultCycleId(journal: Journal, type: RecordType): string | undefined {
  if (type === 'lesson') return findActiveCycle(journal)?.id;
  return type === 'makeup' ? findCurrentCycle(journal)?.id : undefined;
}

export function buildDefaultValues(
  journal: Journal,
  type: RecordType,
  date: LocalDate,
  fallbackStartTime: LocalTime,
): RecordFormValues {
  const routineRecord = findRoutineRecord(journal, type, date);
  const routine = routineRecord && toFormValues(routineRecord);
  return {
    ...BLANK_FORM_VALUES,
    date,
    startTime: routine?.startTime || fallbackStartTime,
    durationMin: routine?.durationMin ?? DEFAULT_DURATION_MIN,
    place: routine?.place ?? '',
    cycleId: getDefaultCycleId(journal, type) ?? '',
  };
}

/** Sets `date` on a new record. Fields that still hold their default follow the new weekday. */
export function applyDateWithDefaults(
  journal: Journal,
  type: RecordType,
  values: RecordFormValues,
  date: LocalDate,
): RecordFormValues {
  const oldDefaults = buildDefaultValues(journal, type, values.date, values.startTime);
  const newDefaults = buildDefaultValues(journal, type, date, values.startTime);
  const updated = { ...values, date };
  for (const field of ROUTINE_FIELDS) {
    if (values[field] === oldDefaults[field]) updated[field] = newDefaults[field];
  }
  return updated;
}
