import { MAX_MATCH_COUNT } from '../core/limits';
import type { RecordType } from '../core/records';

interface FieldDefinition {
  /** The exported header. */
  label: string;
  /** Other headers that mean this field, the most specific first. */
  aliases?: readonly string[];
  /** The record types that store this field; omitted when all do. */
  types?: readonly RecordType[];
}

const LESSON_TYPES = ['lesson', 'makeup'] as const;
const MATCH_PLAY_TYPES = ['game', 'tournament'] as const;
const TOURNAMENT_TYPES = ['tournament'] as const;

const RECORD_FIELDS = {
  date: {
    label: 'Date',
    aliases: ['date played', 'date/time', '날짜', '일자', '일시', 'when', 'day'],
  },
  type: { label: 'Type', aliases: ['record type', 'kind', 'category', 'activity', '구분', '종류'] },
  startTime: { label: 'Start time', aliases: ['start', 'time', '시작 시간', '시간'] },
  endTime: { label: 'End time', aliases: ['end', '종료 시간'] },
  duration: {
    label: 'Duration (minutes)',
    aliases: [
      'duration (min)',
      'minutes',
      'mins',
      'min',
      'duration',
      'length',
      'hours',
      'hrs',
      '소요 시간',
    ],
  },
  place: {
    label: 'Place',
    aliases: ['location', 'venue', 'club', 'court', 'where', '장소', '코트'],
    types: MATCH_PLAY_TYPES,
  },
  notes: { label: 'Notes', aliases: ['note', 'comments', 'comment', 'memo', '메모', '내용'] },
  coaching: { label: 'Coaching', aliases: ['coach notes', '코칭'], types: LESSON_TYPES },
  feeling: { label: 'Feeling', aliases: ['feelings', '느낌'], types: LESSON_TYPES },
  content: {
    label: 'What happened',
    aliases: ['game review', 'review', 'content'],
    types: MATCH_PLAY_TYPES,
  },
  rememberNext: {
    label: 'Remember next time',
    aliases: ['remember next', 'remember', 'to remember', 'next time', 'takeaway', '기억할 점'],
  },
  name: { label: 'Tournament name', aliases: ['tournament', '대회명'], types: TOURNAMENT_TYPES },
  organizer: { label: 'Organizer', aliases: ['organiser', '주최'], types: TOURNAMENT_TYPES },
  teamCount: { label: 'Teams', aliases: ['team count'], types: TOURNAMENT_TYPES },
  finalResult: { label: 'Final result', aliases: ['result', '결과'], types: TOURNAMENT_TYPES },
  missed: { label: 'Missed', types: ['lesson'] },
  // No type stores it, so it is appended to the notes like any other field that does not fit.
  extraNote: { label: 'Extra note', types: [] },
  pinnedAt: { label: 'Pinned at' },
  createdAt: { label: 'Created at' },
  updatedAt: { label: 'Updated at' },
  id: { label: 'Record ID', aliases: ['id'] },
} satisfies Record<string, FieldDefinition>;

const MATCH_FIELDS = {
  round: { aliases: ['round'], types: TOURNAMENT_TYPES },
  partner: { aliases: ['partner', '파트너'], types: MATCH_PLAY_TYPES },
  opponents: { aliases: ['opponents', 'opponent', 'vs', '상대'], types: MATCH_PLAY_TYPES },
  score: { aliases: ['score', '점수', '스코어'], types: MATCH_PLAY_TYPES },
  outcome: { aliases: ['outcome', 'win/loss', 'w/l', '승패'], types: MATCH_PLAY_TYPES },
};

type RecordField = keyof typeof RECORD_FIELDS;
type MatchKey = keyof typeof MATCH_FIELDS;
export type Field = RecordField | `matches.${number}.${MatchKey}`;

export const MATCH_KEYS = Object.keys(MATCH_FIELDS) as MatchKey[];

export function getMatchField(matchIndex: number, key: MatchKey): Field {
  return `matches.${matchIndex}.${key}`;
}

export function getMatchIndex(field: Field): number | undefined {
  return field.startsWith('matches.') ? Number(field.split('.')[1]) : undefined;
}

const definitions = new Map(Object.entries(RECORD_FIELDS) as [Field, FieldDefinition][]);
for (let matchIndex = 0; matchIndex < MAX_MATCH_COUNT; matchIndex++) {
  for (const key of MATCH_KEYS) {
    definitions.set(getMatchField(matchIndex, key), {
      label: `Match ${matchIndex + 1} ${key}`,
      aliases: matchIndex === 0 ? MATCH_FIELDS[key].aliases : [],
      types: MATCH_FIELDS[key].types,
    });
  }
}

export const FIELDS = [...definitions.keys()];

export function getFieldDefinition(field: Field): FieldDefinition {
  const definition = definitions.get(field);
  if (!definition) throw new RangeError(`field "${field}" exceeds MAX_MATCH_COUNT`);
  return definition;
}
