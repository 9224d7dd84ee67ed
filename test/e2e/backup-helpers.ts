import type { Page } from '@playwright/test';

import { createMemoryDrawingStore } from '../doubles/memory-drawing-store';
import { createMemoryStorage } from '../doubles/memory-storage';
import { launchDevice } from '../support/backup/device';
import { parseWriteTarget } from '../support/backup/fault-proxy';
import { readContent } from '../support/backup/journal-content';
import { generateJournal } from '../support/generate-journal';
import {
  expect,
  getButton,
  launchApp,
  openTab,
  readStoredEntries,
  readStoredPngs,
  startSignedIn,
} from './support';
import { answerDialog } from './support/journal';

export const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

/** A backup's row is named by its date and time. */
export const getBackupRows = (page: Page) =>
  page.getByRole('button', { name: /\d{4}, \d\d:\d\d$/ });

export function startWithJournal(page: Page, recordCount: number, drawingCount = 0) {
  const { journal, sketches } = generateJournal({
    seed: 1,
    recordCount,
    drawingCount,
    today: '2027-01-08',
  });
  return startSignedIn(page, { ...journal, sketches });
}

export async function saveGame(page: Page) {
  await launchApp(page, '/form/new/game');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Edit')).toBeVisible();
}

export async function startBackup(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Back up now').click();
}

export async function completeBackup(page: Page) {
  await startBackup(page);
  await expect(page.getByText(/^Backed up \d+ record/)).toBeVisible();
}

export async function confirmRestore(page: Page) {
  await answerDialog(page, 'Restore');
  await expect(page.getByText(/^Restored \d+ record/)).toBeVisible();
}

/** The journal in the page's storage, with its strokes and PNGs. */
export async function readPageContent(page: Page, uid: string) {
  const storage = createMemoryStorage((await readStoredEntries(page)) as [string, string][]);
  const drawingStore = createMemoryDrawingStore(Object.entries(await readStoredPngs(page)));
  return readContent(await launchDevice({ uid, storage, drawingStore }));
}

/** Fails the first write of chunk `failedIndex`, and records the chunks that reach the server. */
export async function failChunkOnce(page: Page, failedIndex: number, fault: 'cut' | 'hang') {
  const deliveredIndexes: number[] = [];
  let hasFailed = false;
  await page.route('**/documents:commit*', async (route) => {
    const target = parseWriteTarget(route.request().postData() ?? '');
    if (target === failedIndex && !hasFailed) {
      hasFailed = true;
      return fault === 'cut' ? route.abort() : undefined;
    }
    await route.fulfill({ response: await route.fetch() });
    if (typeof target === 'number') deliveredIndexes.push(target);
  });
  return deliveredIndexes;
}
