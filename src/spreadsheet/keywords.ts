import type { Outcome, RecordType } from '../core/records';

/** The comparison key of a header or keyword: case, width, spacing and punctuation are ignored. */
export function normalizeKeyword(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_.:?*/()[\]‐-―-]/g, '');
}

/** Lower-cases `text` and folds full-width characters and runs of whitespace. */
export function normalizeValue(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

function createKeywordParser<Value>(entries: [value: Value, keywords: string[]][]) {
  const valuesByKeyword = new Map(
    entries.flatMap(([value, keywords]) => keywords.map((word) => [normalizeKeyword(word), value])),
  );
  return (text: string) => valuesByKeyword.get(normalizeKeyword(text));
}

export const parseRecordType = createKeywordParser<RecordType>([
  ['lesson', ['lesson', 'lessons', 'regular lesson', 'private lesson', 'group lesson', '레슨']],
  ['makeup', ['makeup', 'makeup lesson', '보강', '보강 레슨']],
  ['game', ['game', 'games', 'match', 'singles', 'doubles', '게임', '경기']],
  ['tournament', ['tournament', 'tournaments', '대회']],
]);

export const parseOutcome = createKeywordParser<Outcome>([
  ['win', ['win', 'won', 'w', '승']],
  ['loss', ['loss', 'lost', 'lose', 'l', '패']],
  ['draw', ['draw', 'drew', 'tie', 'd', '무']],
]);

export const parseBoolean = createKeywordParser<boolean>([
  [true, ['yes', 'y', 'true', '1', 'missed']],
  [false, ['no', 'n', 'false', '0']],
]);
