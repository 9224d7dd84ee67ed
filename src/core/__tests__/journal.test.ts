import * as fc from 'fast-check';

import { buildGame } from '../../../test/support/builders';
import { applyChange, createJournal } from '../journal';
import { compareNewestFirst } from '../records';

const idArbitrary = fc.nat(300).map(String);
const gameArbitrary = fc
  .record({
    id: idArbitrary,
    date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
    startTime: fc.constantFrom('', '09:00', '18:00'),
  })
  .map(buildGame);
const gamesArbitrary = fc.uniqueArray(gameArbitrary, {
  selector: (game) => game.id,
  maxLength: 150,
  size: 'max',
});

test('a change of any size equals replacing by id and sorting again', () => {
  const property = fc.property(
    gamesArbitrary,
    gamesArbitrary,
    fc.array(idArbitrary),
    (records, putRecords, deleteRecordIds) => {
      const keptRecords = records.filter(({ id }) => !deleteRecordIds.includes(id));
      const recordsById = new Map(
        [...keptRecords, ...putRecords].map((record) => [record.id, record]),
      );
      const journal = applyChange(createJournal(records), { putRecords, deleteRecordIds });
      expect(journal.records).toEqual([...recordsById.values()].sort(compareNewestFirst));
    },
  );
  fc.assert(property, { seed: 2027, numRuns: 60 });
});
