import dayjs from 'dayjs';

import { getWeekday, type LocalDate, type LocalMonth } from './dates';
import { selectDateRange, type Journal } from './journal';
import { getRecordType, RECORD_TYPES, type RecordType } from './records';

/** The seven weekday indexes (0 is Sunday) in column order. */
export function listWeekdays(firstWeekday: number): number[] {
  return Array.from({ length: 7 }, (_, columnIndex) => (firstWeekday + columnIndex) % 7);
}

/** Rows of seven cells; a cell outside `month` is undefined. */
export function buildMonthGrid(
  month: LocalMonth,
  firstWeekday: number,
): (LocalDate | undefined)[][] {
  const firstDate = `${month}-01`;
  const dayCount = dayjs(firstDate).daysInMonth();
  const leadingCellCount = (getWeekday(firstDate) - firstWeekday + 7) % 7;
  const rowCount = Math.ceil((leadingCellCount + dayCount) / 7);
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from({ length: 7 }, (_cell, columnIndex) => {
      const day = rowIndex * 7 + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : undefined;
    }),
  );
}

/** The distinct record types of `date`, in `RECORD_TYPES` order. */
export function listTypesOnDate(journal: Journal, date: LocalDate): RecordType[] {
  const types = selectDateRange(journal, date, date).map(getRecordType);
  return RECORD_TYPES.filter((type) => types.includes(type));
}
