import type { Timestamp } from '../core/dates';
import { UserFacingError } from '../core/errors';
import { TEAM_COUNT_RANGE } from '../core/limits';
import { TYPE_LABELS } from '../core/record-labels';
import { isLessonType, type JournalRecord, type RecordType } from '../core/records';
import { isBlank } from '../core/text';
import type { Field } from './fields';
import type { ImportSettings } from './import-settings';
import { normalizeKeyword, parseBoolean, parseRecordType } from './keywords';
import { parseWholeNumber } from './parse-duration';
import { readMatches } from './read-matches';
import { readNotes } from './read-notes';
import { readSchedule, validateDuration } from './read-schedule';
import type { RowReader } from './row-reader';

const TIMESTAMP_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

/** Used when the row was not exported with its own. */
export interface DefaultIdentity {
  generateId(): string;
  createdAt: Timestamp;
}

function readType(row: RowReader, { typesByKeyword }: ImportSettings): RecordType {
  const text = row.readText('type');
  const type = parseRecordType(text) ?? typesByKeyword.get(normalizeKeyword(text));
  if (type) return type;
  if (isBlank(text)) throw new UserFacingError('The type is missing.');
  throw row.createError('type', 'is not lesson, makeup, game or tournament.');
}

function readTimestamp(row: RowReader, field: Field): Timestamp | undefined {
  const text = row.readText(field);
  return TIMESTAMP_PATTERN.test(text) && new Date(text).toJSON() === text ? text : undefined;
}

function readTournamentFields(row: RowReader) {
  const { min, max } = TEAM_COUNT_RANGE;
  const problem = `is not a number from ${min} to ${max}.`;
  const teamCount = row.readValue('teamCount', parseWholeNumber, problem);
  if (teamCount !== undefined && (teamCount < min || teamCount > max)) {
    throw row.createError('teamCount', problem);
  }
  const name = row.readText('name');
  return {
    name: isBlank(name) ? TYPE_LABELS.tournament : name,
    organizer: row.readText('organizer'),
    finalResult: row.readText('finalResult'),
    ...(teamCount && { teamCount }),
  };
}

/** Throws a `UserFacingError` that names the row's first problem. */
export function readRecord(
  row: RowReader,
  settings: ImportSettings,
  defaults: DefaultIdentity,
): JournalRecord {
  const schedule = readSchedule(row, settings);
  const type = readType(row, settings);
  validateDuration(schedule.durationMin, type);
  const rememberNext = row.readText('rememberNext');
  const pinnedAt = isBlank(rememberNext) ? undefined : readTimestamp(row, 'pinnedAt');
  const createdAt = readTimestamp(row, 'createdAt') ?? defaults.createdAt;
  const base = {
    ...schedule,
    id: row.exportedId ?? defaults.generateId(),
    rememberNext,
    ...(pinnedAt && { pinnedAt }),
    createdAt,
    updatedAt: readTimestamp(row, 'updatedAt') ?? createdAt,
  };
  const notes = readNotes(row, type);

  if (isLessonType(type)) {
    const lesson = { ...base, coaching: notes, feeling: row.readText('feeling') };
    if (type === 'makeup') return { ...lesson, kind: 'makeup' };
    const missed = row.readValue('missed', parseBoolean, 'is not yes or no.');
    return { ...lesson, kind: 'regular', ...(missed && { missed }) };
  }

  const matches = readMatches(row, type);
  const place = row.readText('place');
  const game = { ...base, place, content: notes, ...(matches.length > 0 && { matches }) };
  if (type === 'game') return { ...game, kind: 'game' };
  return { ...game, kind: 'tournament', ...readTournamentFields(row) };
}
