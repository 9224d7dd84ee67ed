import type { Match, Outcome, RecordType } from '../core/records';
import { getMatchField, getMatchIndex } from './fields';
import { parseOutcome } from './keywords';
import type { RowReader } from './row-reader';

/** A "Result" column holds a tournament's finish, but a game's win or loss. */
export function readGameResult(row: RowReader, type: RecordType): Outcome | undefined {
  const hasOutcome = row.readText(getMatchField(0, 'outcome')) !== '';
  return type === 'game' && !hasOutcome ? parseOutcome(row.readText('finalResult')) : undefined;
}

function readMatch(row: RowReader, type: RecordType, index: number): Match {
  const outcome =
    row.readValue(getMatchField(index, 'outcome'), parseOutcome, 'is not win, loss or draw.') ??
    (index === 0 ? readGameResult(row, type) : undefined);
  return {
    partner: row.readText(getMatchField(index, 'partner')),
    opponents: row.readText(getMatchField(index, 'opponents')),
    score: row.readText(getMatchField(index, 'score')),
    round: type === 'tournament' ? row.readText(getMatchField(index, 'round')) : '',
    ...(outcome && { outcome }),
  };
}

export function readMatches(row: RowReader, type: RecordType): Match[] {
  const lastIndex = Math.max(0, ...row.cells.map((cell) => getMatchIndex(cell.field) ?? 0));
  const matches = Array.from({ length: lastIndex + 1 }, (_, index) => readMatch(row, type, index));
  return matches.filter((match) => Object.values(match).some((value) => value !== ''));
}
