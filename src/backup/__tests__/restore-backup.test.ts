import { exportFileText, restoreFileText } from '../../../test/support/backup/backup-files';
import { createControls, launchDevice } from '../../../test/support/backup/device';
import { readContent, seedJournal } from '../../../test/support/backup/journal-content';
import { buildGame } from '../../../test/support/builders';
import { CancelledError } from '../../core/cancellation';
import { createJournalKeys } from '../../db/journal-keys';

let source;
let fileText;
let target;
let targetContent;

beforeEach(async () => {
  source = await launchDevice();
  await seedJournal(source, 20, 20);
  fileText = await exportFileText(source);
  target = await launchDevice();
  await seedJournal(target, 3, 1, 2);
  targetContent = await readContent(target);
});

async function expectTargetUnchanged() {
  expect(target.drawingStore.pngs.size).toBe(1);
  expect(await readContent(await launchDevice(target))).toEqual(targetContent);
}

test('a restore replaces the local records and PNGs', async () => {
  await restoreFileText(target, fileText);
  expect(await readContent(target)).toEqual(await readContent(source));
  expect(target.drawingStore.pngs.size).toBe(20);
});

test('the confirmation counts local records that are missing from or newer than the backup', async () => {
  const edited = {
    ...source.store.getState().journal.records[0],
    updatedAt: '2030-01-01T00:00:00.000Z',
  };
  await source.store.commit(() => ({ putRecords: [edited, buildGame(), buildGame()] }));
  const confirmRestore = jest.fn(async () => true);
  await restoreFileText(source, fileText, createControls({ confirmRestore }));
  expect(confirmRestore.mock.calls).toMatchObject([
    [{ recordCount: 20, missingCount: 2, newerCount: 1 }],
  ]);
});

test('declining the confirmation changes nothing', async () => {
  const controls = createControls({ confirmRestore: async () => false });
  await expect(restoreFileText(target, fileText, controls)).rejects.toThrow(CancelledError);
  await expectTargetUnchanged();
});

test.each(['copying', 'checking', 'restoring'])(
  'cancelling while %s changes nothing',
  async (cancelledPhase) => {
    const controller = new AbortController();
    const controls = createControls({
      signal: controller.signal,
      reportProgress(phase, fraction) {
        if (phase === cancelledPhase && fraction > 0) controller.abort();
      },
    });
    await expect(restoreFileText(target, fileText, controls)).rejects.toThrow(CancelledError);
    await expectTargetUnchanged();
  },
);

test('a PNG write that fails partway changes nothing', async () => {
  target.drawingStore.failPuts(() => target.drawingStore.pngs.size > 10);
  await expect(restoreFileText(target, fileText)).rejects.toThrow('Could not save drawing');
  await expectTargetUnchanged();
});

test('a restore repairs a damaged journal', async () => {
  target.storage.values.set(createJournalKeys(target.uid).head, '{');
  const damaged = await launchDevice(target);
  expect(damaged.store.getState().status).toBe('damaged');

  await restoreFileText(damaged, fileText);
  expect(await readContent(await launchDevice(damaged))).toEqual(await readContent(source));
});
