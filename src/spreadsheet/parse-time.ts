import { isValidTime, type LocalTime } from '../core/dates';
import { normalizeValue } from './keywords';

const MERIDIEM_PATTERN = /[ap]\.? ?m\.?|오전|오후/;
// "18:30", "18:30:00", "18.30", "18h30" or "18시 30분"; the minutes are optional.
const CLOCK_PATTERN = /^(\d{1,2})(?:[h시]|(?:[:.h]|시 ?)(\d{2})(?:분|:[0-5]\d(?:\.\d+)?)?)?$/;
// Without am or pm, "6" could be a duration and "0.25" a spreadsheet's fraction of a day.
const AMBIGUOUS_NUMBER_PATTERN = /^(0\.)?\d+$/;

export function parseTime(cell: string): LocalTime | undefined {
  const text = normalizeValue(cell);
  const meridiem = MERIDIEM_PATTERN.exec(text)?.[0];
  const match = CLOCK_PATTERN.exec(text.replace(MERIDIEM_PATTERN, '').trim());
  if (!match || AMBIGUOUS_NUMBER_PATTERN.test(text)) return undefined;

  let hour = Number(match[1]);
  if (meridiem) {
    const isAfternoon = meridiem.startsWith('p') || meridiem === '오후';
    if (hour > (isAfternoon ? 23 : 12)) return undefined;
    hour = (hour % 12) + (isAfternoon ? 12 : 0);
  }
  const time = `${String(hour).padStart(2, '0')}:${match[2] ?? '00'}`;
  return isValidTime(time) ? time : undefined;
}

export function getMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
