import { buildCycle, buildGame } from '../../../test/support/builders';
import { applyDateWithDefaults, buildDefaultValues } from '../form-defaults';
import { createJournal } from '../journal';
import { listRecentNames, toggleName } from '../recent-names';

const [MONDAY, TUESDAY] = ['2027-01-11', '2027-01-12'];
const completedCycle = buildCycle({ status: 'completed' });
const journal = createJournal(
  [
    buildGame({ date: '2027-01-05', startTime: '20:00', durationMin: 90, place: 'Indoor hall' }),
    buildGame({ date: '2027-01-09', startTime: '10:00', durationMin: 120, place: 'Park' }),
    buildGame({ date: '2027-01-02', place: ' indoor  HALL' }),
  ],
  [completedCycle],
);
const buildDefaults = (type, date) => buildDefaultValues(journal, type, date, '12:00');

test('defaults come from the same weekday first', () => {
  expect(buildDefaults('game', TUESDAY)).toMatchObject({
    startTime: '20:00',
    durationMin: '90',
    place: 'Indoor hall',
  });
});

test('defaults otherwise come from the newest record of the type', () => {
  expect(buildDefaults('game', MONDAY).place).toBe('Park');
});

test('a new date updates defaults but not typed values', () => {
  const values = { ...buildDefaults('game', MONDAY), place: 'Away' };
  expect(applyDateWithDefaults(journal, 'game', values, TUESDAY)).toMatchObject({
    startTime: '20:00',
    place: 'Away',
  });
});

test('with no active cycle, only a makeup defaults to the latest cycle', () => {
  expect(buildDefaults('makeup', MONDAY).cycleId).toBe(completedCycle.id);
  expect(buildDefaults('lesson', MONDAY).cycleId).toBe('');
});

test('recent places are distinct regardless of case and spacing', () => {
  expect(listRecentNames(journal).places).toEqual(['Park', 'Indoor hall']);
});

test.each([
  ['', 'Al'],
  ['Bo', 'Bo & Al'],
  ['al, Bo', 'Bo'],
])('toggling "Al" in %j gives %j', (namesText, expected) => {
  expect(toggleName(namesText, 'Al')).toBe(expected);
});
