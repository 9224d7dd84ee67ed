import {
  buildGame,
  buildLesson,
  buildMatch,
  buildTournament,
  TIMESTAMP,
} from '../../../test/support/builders';
import { createMatchValues } from '../match-form';
import { BLANK_FORM_VALUES, toFormValues, toRecord, validateRecordForm } from '../record-form';
import { getRecordType } from '../records';

const VALID_VALUES = { ...BLANK_FORM_VALUES, date: '2027-01-08', name: 'Club open' };

function editRecord(record, changes = {}) {
  const { id, drawingId } = record;
  const values = { ...toFormValues(record), ...changes };
  return toRecord({
    id,
    type: getRecordType(record),
    values,
    drawingId,
    previous: record,
    now: TIMESTAMP,
  });
}

test.each([
  ['game', 'date', ''],
  ['game', 'durationMin', '-1'],
  ['game', 'durationMin', '1.5'],
  ['game', 'durationMin', '1e2'],
  ['game', 'durationMin', '10081'],
  ['lesson', 'durationMin', '601'],
  ['tournament', 'name', '  '],
  ['tournament', 'teamCount', '1'],
  ['tournament', 'teamCount', '513'],
])('a %s refuses %s=%j', (type, field, value) => {
  expect(Object.keys(validateRecordForm(type, { ...VALID_VALUES, [field]: value }))).toEqual([
    field,
  ]);
});

test('the text limit counts code points', () => {
  const validateContent = (content) => validateRecordForm('game', { ...VALID_VALUES, content });
  expect(validateContent('🎾'.repeat(2000))).toEqual({});
  expect(validateContent('🎾'.repeat(2001))).toEqual({ content: 'Use 2,000 characters or fewer' });
});

test.each([
  ['', 0],
  [' 90 ', 90],
  ['９０', 90],
])('a duration of %j is stored as %i', (durationMin, expected) => {
  expect(editRecord(buildGame(), { durationMin }).durationMin).toBe(expected);
});

test.each([
  buildLesson({ cycleId: 'cycle', missed: true, coaching: ' Low\nto high ', feeling: 'Late' }),
  buildLesson({ kind: 'makeup', rememberNext: 'Toss', pinnedAt: TIMESTAMP, drawingId: 'drawing' }),
  buildGame({
    place: 'Court 2',
    matches: [buildMatch({ score: '6-4', outcome: 'loss' }), buildMatch({ score: '6-4' })],
  }),
  buildTournament({ organizer: 'Club', teamCount: 16, finalResult: 'Final' }),
])('an unedited $kind record is saved unchanged', (record) => {
  expect(editRecord(record)).toEqual(record);
});

test('clearing a cue removes its pin', () => {
  const record = buildGame({ rememberNext: 'Toss', pinnedAt: TIMESTAMP });
  expect(editRecord(record, { rememberNext: ' ' }).pinnedAt).toBeUndefined();
});

test('an empty match is not stored', () => {
  expect(
    editRecord(buildGame(), { matches: [createMatchValues(undefined)] }).matches,
  ).toBeUndefined();
});
