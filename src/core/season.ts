import type { LocalDate } from './dates';
import { selectDateRange, type Journal, type LessonCycle } from './journal';
import { listMatches } from './record-details';
import { compareStrings, type JournalRecord, type Tournament } from './records';
import { computeCourtTime, type CourtTime } from './season-court-time';
import { summarizeNames, type NameSummaries } from './season-names';
import { countOutcomes, type OutcomeCounts } from './season-outcomes';

export interface Season {
  courtTime: CourtTime;
  outcomeCounts: OutcomeCounts;
  names: NameSummaries;
  /** Newest first. */
  tournaments: Tournament[];
  /** Newest first. */
  completedCycles: CompletedCycle[];
}

export type CompletedCycle = Required<LessonCycle>;

function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

/** A record dated after `today` has not been played yet. */
function selectYearRecords(journal: Journal, year: number, today: LocalDate): JournalRecord[] {
  return selectDateRange(journal, `${year}-01-01`, year < getYear(today) ? `${year}-12-31` : today);
}

function selectCompletedCycles({ cycles }: Journal, year: number): CompletedCycle[] {
  const yearStart = new Date(year, 0, 1).toISOString();
  const nextYearStart = new Date(year + 1, 0, 1).toISOString();
  return cycles
    .filter((cycle): cycle is CompletedCycle => cycle.completedAt !== undefined)
    .filter(({ completedAt }) => completedAt >= yearStart && completedAt < nextYearStart)
    .sort((left, right) => compareStrings(right.completedAt, left.completedAt));
}

/** The years up to `today` that have a record or a completed cycle, newest first. */
export function listSeasonYears(journal: Journal, today: LocalDate): number[] {
  const firstYear = getYear(journal.records.at(-1)?.date ?? today);
  const years: number[] = [];
  for (let year = getYear(today); year >= firstYear; year -= 1) {
    const hasRecords = selectYearRecords(journal, year, today).length > 0;
    if (hasRecords || selectCompletedCycles(journal, year).length > 0) years.push(year);
  }
  return years;
}

export function computeSeason(journal: Journal, year: number, today: LocalDate): Season {
  const records = selectYearRecords(journal, year, today);
  return {
    courtTime: computeCourtTime(records, year),
    outcomeCounts: countOutcomes(records.flatMap(listMatches)),
    names: summarizeNames(records),
    tournaments: records.filter((record) => record.kind === 'tournament'),
    completedCycles: selectCompletedCycles(journal, year),
  };
}
