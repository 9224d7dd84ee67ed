import { readFileSync } from 'node:fs';

import expected from '../../../test/fixtures/format-1/journal.expected.json';
import storedJournal from '../../../test/fixtures/format-1/journal.json';
import { restoreFileText } from '../../../test/support/backup/backup-files';
import { launchDevice } from '../../../test/support/backup/device';
import { parseSketch } from '../../core/drawings';

// Players keep files like this one for years, so it is never regenerated.
const FIXTURE_PATH = require.resolve('../../../test/fixtures/format-1/backup.courtjot');

let store;

beforeAll(async () => {
  const device = await launchDevice();
  await restoreFileText(device, readFileSync(FIXTURE_PATH));
  ({ store } = device);
});

test('a format 1 backup file restores every field', () => {
  const { cycles, records } = expected.state.journal;
  expect(store.getState().journal).toEqual({
    cycles,
    records: records.map((record) => ({
      ...record,
      drawingId: record.drawingId && expect.any(String),
    })),
  });
});

test('a format 1 backup file restores every drawing tool and the PNG', async () => {
  const { drawingId } = store.getState().journal.records[0];
  expect(parseSketch(await store.readDrawing(drawingId))).toEqual(expected.sketch);
  expect([await store.readDrawingPng(drawingId)]).toEqual(Object.values(storedJournal.pngs));
});
