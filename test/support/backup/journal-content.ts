import { writeJournal } from '../../../dev/write-journal';
import type { BackupContext } from '../../../src/backup/backup-context';
import { generateJournal, type GeneratedJournal } from '../generate-journal';
import { renderFakePng } from './device';

type Device = Pick<BackupContext, 'store'>;

export function storeJournal({ store }: Device, generated: GeneratedJournal) {
  return writeJournal(store, generated, renderFakePng);
}

/** About six drawings fill one chunk. */
export function seedJournal(device: Device, recordCount: number, drawingCount = 0, seed = 1) {
  const today = '2027-01-08';
  return storeJournal(device, generateJournal({ seed, recordCount, drawingCount, today }));
}

/** Everything that a backup must preserve: the journal, with each drawing in place of its id. */
export async function readContent({ store }: Device) {
  const { cycles, records } = store.getState().journal;
  const inlinedRecords = records.map(async ({ drawingId, ...record }) => {
    if (!drawingId) return { ...record, drawing: undefined };
    const { background, strokesJson, updatedAt } = (await store.readDrawing(drawingId))!;
    const png = await store.readDrawingPng(drawingId);
    return { ...record, drawing: { background, strokesJson, updatedAt, png } };
  });
  return { cycles, records: await Promise.all(inlinedRecords) };
}
