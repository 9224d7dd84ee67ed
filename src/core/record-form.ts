import type { LocalDate, LocalTime, Timestamp } from './dates';
import { getDurationRange, TEAM_COUNT_RANGE } from './limits';
import { toMatches, toMatchValues, validateMatches, type MatchFormValues } from './match-form';
import { isLesson, type JournalRecord, type RecordType } from './records';
import { isBlank, parseInteger } from './text';
import {
  omitValidFields,
  validateDate,
  validateLength,
  validateOptionalInteger,
} from './validation';

/** The fields of all four forms, as typed. A draft stores this as `formJson`. */
export interface RecordFormValues {
  date: LocalDate;
  startTime: LocalTime;
  durationMin: string;
  rememberNext: string;
  /** Empty for no cycle. */
  cycleId: string;
  missed: boolean;
  coaching: string;
  feeling: string;
  place: string;
  content: string;
  matches: MatchFormValues[];
  name: string;
  organizer: string;
  teamCount: string;
  finalResult: string;
}

export const BLANK_FORM_VALUES: RecordFormValues = {
  date: '',
  startTime: '',
  durationMin: '',
  rememberNext: '',
  cycleId: '',
  missed: false,
  coaching: '',
  feeling: '',
  place: '',
  content: '',
  matches: [],
  name: '',
  organizer: '',
  teamCount: '',
  finalResult: '',
};

export function validateRecordForm(type: RecordType, values: RecordFormValues) {
  const isNameMissing = type === 'tournament' && isBlank(values.name);
  return omitValidFields({
    name: isNameMissing ? 'Enter the tournament name' : validateLength(values.name),
    date: validateDate(values.date),
    durationMin: validateOptionalInteger(values.durationMin, getDurationRange(type)),
    place: validateLength(values.place),
    organizer: validateLength(values.organizer),
    teamCount: validateOptionalInteger(values.teamCount, TEAM_COUNT_RANGE),
    finalResult: validateLength(values.finalResult),
    coaching: validateLength(values.coaching),
    feeling: validateLength(values.feeling),
    content: validateLength(values.content),
    rememberNext: validateLength(values.rememberNext),
    matches: validateMatches(values.matches),
  });
}

export function toFormValues(record: JournalRecord): RecordFormValues {
  const { date, startTime, rememberNext } = record;
  const common = {
    ...BLANK_FORM_VALUES,
    date,
    startTime,
    rememberNext,
    durationMin: String(record.durationMin),
  };
  if (isLesson(record)) {
    const { coaching, feeling, cycleId = '', missed = false } = record;
    return { ...common, coaching, feeling, cycleId, missed };
  }
  const { place, content, matches = [] } = record;
  const matchPlay = { ...common, place, content, matches: matches.map(toMatchValues) };
  if (record.kind === 'game') return matchPlay;
  const { name, organizer, finalResult, teamCount = '' } = record;
  return { ...matchPlay, name, organizer, finalResult, teamCount: String(teamCount) };
}

interface RecordSource {
  id: string;
  type: RecordType;
  /** Must pass `validateRecordForm`. */
  values: RecordFormValues;
  drawingId: string | undefined;
  previous: JournalRecord | undefined;
  now: Timestamp;
}

export function toRecord({
  id,
  type,
  values,
  drawingId,
  previous,
  now,
}: RecordSource): JournalRecord {
  const { date, startTime, rememberNext, coaching, feeling, content } = values;
  const common = {
    id,
    date,
    startTime,
    durationMin: parseInteger(values.durationMin) ?? 0,
    rememberNext,
    drawingId,
    pinnedAt: isBlank(rememberNext) ? undefined : previous?.pinnedAt,
    createdAt: previous?.createdAt ?? now,
    updatedAt: now,
  };
  const lesson = { ...common, cycleId: values.cycleId || undefined, coaching, feeling };
  const matchPlay = {
    ...common,
    place: values.place.trim(),
    content,
    matches: toMatches(values.matches),
  };

  switch (type) {
    case 'lesson':
      return { ...lesson, kind: 'regular', missed: values.missed || undefined };
    case 'makeup':
      return { ...lesson, kind: 'makeup' };
    case 'game':
      return { ...matchPlay, kind: 'game' };
    case 'tournament':
      return {
        ...matchPlay,
        kind: 'tournament',
        name: values.name.trim(),
        organizer: values.organizer.trim(),
        teamCount: parseInteger(values.teamCount),
        finalResult: values.finalResult.trim(),
      };
  }
}
