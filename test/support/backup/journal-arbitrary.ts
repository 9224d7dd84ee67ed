import * as fc from 'fast-check';

import { BACKGROUNDS, STROKE_TOOLS } from '../../../src/core/drawings';
import { createJournal } from '../../../src/core/journal';
import {
  getDurationRange,
  MAX_CYCLE_TITLE_LENGTH,
  MAX_MATCH_COUNT,
  MAX_PINNED_COUNT,
  MAX_TEXT_LENGTH,
  TEAM_COUNT_RANGE,
  TOTAL_SESSIONS_RANGE,
} from '../../../src/core/limits';
import { OUTCOMES } from '../../../src/core/records';
import type { GeneratedJournal } from '../generate-journal';

const makeOptional = <Value>(arbitrary: fc.Arbitrary<Value>) =>
  fc.option(arbitrary, { nil: undefined, freq: 2 });

const text = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom(' low, then "lob"\r\nclose in ', '\\u0041\u2028\0', '\ud83c', '무릎 굽히고 짧게'),
  fc.constant('🎾'.repeat(MAX_TEXT_LENGTH)),
);
const timestamp = fc
  .date({ min: new Date(0), max: new Date('2999-12-31'), noInvalidDate: true })
  .map((instant) => instant.toISOString());
const date = timestamp.map((value) => value.slice(0, 10));
const identity = { id: fc.uuid(), createdAt: timestamp, updatedAt: timestamp };

const recordFields = {
  ...identity,
  date,
  startTime: fc.oneof(
    fc.constant(''),
    timestamp.map((value) => value.slice(11, 16)),
  ),
  rememberNext: text,
};
const match = fc.record({
  partner: text,
  opponents: text,
  score: text,
  round: text,
  outcome: makeOptional(fc.constantFrom(...OUTCOMES)),
});
const gameFields = {
  ...recordFields,
  durationMin: fc.integer(getDurationRange('game')),
  place: text,
  content: text,
  matches: makeOptional(fc.array(match, { minLength: 1, maxLength: MAX_MATCH_COUNT })),
};
const record = fc.oneof(
  fc.record({
    ...recordFields,
    kind: fc.constantFrom('regular', 'makeup'),
    durationMin: fc.integer(getDurationRange('lesson')),
    cycleId: makeOptional(fc.uuid()),
    sessionNumber: makeOptional(fc.integer(TOTAL_SESSIONS_RANGE)),
    missed: makeOptional(fc.constant(true)),
    coaching: text,
    feeling: text,
  }),
  fc.record({ ...gameFields, kind: fc.constant('game') }),
  fc.record({
    ...gameFields,
    kind: fc.constant('tournament'),
    name: text,
    organizer: text,
    teamCount: makeOptional(fc.integer(TEAM_COUNT_RANGE)),
    finalResult: text,
  }),
);

const coordinate = fc.nat(1000).map((thousandths) => thousandths / 1000);
const stroke = fc.record({
  color: fc.stringMatching(/^#[0-9A-F]{6}$/),
  width: coordinate,
  points: fc.array(fc.tuple(coordinate, coordinate), { minLength: 1 }),
  tool: makeOptional(fc.constantFrom(...STROKE_TOOLS)),
});
const sketch = fc.record({
  background: fc.constantFrom(...BACKGROUNDS),
  strokes: fc.array(stroke),
});

const cycle = fc.record({
  ...identity,
  title: fc.string({ unit: 'binary', minLength: 1, maxLength: MAX_CYCLE_TITLE_LENGTH }),
  totalSessions: fc.integer(TOTAL_SESSIONS_RANGE),
  startDate: date,
});

const entries = fc.uniqueArray(fc.record({ record, sketch: makeOptional(sketch) }), {
  minLength: 1,
  selector: (entry) => entry.record.id,
});
const cycles = fc
  .uniqueArray(cycle, { selector: (value) => value.id })
  .map((values) =>
    values.map((value, index) =>
      index === 0
        ? { ...value, status: 'active' as const }
        : { ...value, status: 'completed' as const, completedAt: value.updatedAt },
    ),
  );

/** Any journal within the app's limits. A record's drawing id equals its own id. */
export const journalArbitrary = fc
  .record({ entries, cycles })
  .map((generated): GeneratedJournal => {
    const sketches: GeneratedJournal['sketches'] = new Map();
    const records = generated.entries.map((entry, index) => {
      const { id, updatedAt } = entry.record;
      if (entry.sketch) sketches.set(id, entry.sketch);
      const pinnedAt = index < MAX_PINNED_COUNT ? updatedAt : undefined;
      return { ...entry.record, pinnedAt, drawingId: entry.sketch && id };
    });
    return { journal: createJournal(records, generated.cycles), sketches };
  });
