import { DEFAULT_TIMEOUTS } from '../../src/api/firestore-request';
import { getAdminBackups } from '../support/backup/cloud-device';
import { buildGame } from '../support/builders';
import { completeBackup, failChunkOnce, startBackup } from './backup-helpers';
import {
  expect,
  expectAccessible,
  getButton,
  launchApp,
  openTab,
  startSignedIn,
  test,
} from './support';

// Each note is 24 KB once escaped, so the journal fills three chunks.
const records = Array.from({ length: 30 }, () => buildGame({ content: '🎾'.repeat(2000) }));
const ALL_INDEXES = [0, 1, 2];

const countListedBackups = async (uid) => (await getAdminBackups(uid).get()).size;

async function startFailingBackup(page, failedIndex, fault) {
  const { uid } = await startSignedIn(page, { records });
  const deliveredIndexes = await failChunkOnce(page, failedIndex, fault);
  await startBackup(page);
  await expect(fault === 'hang' ? page.getByText('66%') : getButton(page, 'Retry')).toBeVisible();
  return { uid, deliveredIndexes };
}

for (const fault of ['cut', 'hang']) {
  for (const failedIndex of ALL_INDEXES) {
    test(`after a ${fault} at chunk ${failedIndex}, Retry sends no chunk twice`, async ({
      page,
      allowErrors,
    }) => {
      allowErrors(/Failed to load resource/);
      await page.clock.install();
      const { uid, deliveredIndexes } = await startFailingBackup(page, failedIndex, fault);
      await page.clock.fastForward(DEFAULT_TIMEOUTS.chunkMs);
      await expect(page.getByText('The connection was lost')).toBeVisible();
      expect(await countListedBackups(uid)).toBe(0);

      await getButton(page, 'Retry').click();
      await expect(page.getByText(/^Last backup/)).toBeVisible();
      expect(deliveredIndexes.sort()).toEqual(ALL_INDEXES);
      expect(await countListedBackups(uid)).toBe(1);
    });
  }
}

test('a cancelled backup resumes after a relaunch', async ({ page }) => {
  const { uid, deliveredIndexes } = await startFailingBackup(page, 1, 'hang');
  await getButton(page, 'Cancel').click();
  await expect(page.getByText('Uploading')).toBeHidden();
  expect(await countListedBackups(uid)).toBe(0);

  await launchApp(page);
  await completeBackup(page);
  expect(deliveredIndexes.sort()).toEqual(ALL_INDEXES);
});

test('a backup keeps running after leaving Settings', async ({ page }) => {
  await startFailingBackup(page, 1, 'hang');
  await expectAccessible(page);
  await openTab(page, 'Home');
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toHaveAttribute(
    'aria-valuenow',
    '66',
  );
});

test('signing out cancels a running backup', async ({ page }) => {
  await startSignedIn(page, { records });
  await page.evaluate(() => {
    courtjot.services.backups.uploadBackup = ({ signal }) => {
      globalThis.uploadSignal = signal;
      return new Promise(() => undefined);
    };
  });
  const isUploadAborted = () => page.evaluate(() => globalThis.uploadSignal?.aborted);
  await startBackup(page);
  await expect.poll(isUploadAborted).toBe(false);

  await getButton(page, 'Sign out').click();
  await expect.poll(isUploadAborted).toBe(true);
  await expect(getButton(page, 'Cancel')).toBeHidden();
});
