import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { expect, getButton, openTab, startSignedIn, type SeedContent } from './support';

export async function startInSettings(page: Page, content?: SeedContent) {
  await startSignedIn(page, content);
  await openTab(page, 'Settings');
}

export async function openFileChooser(page: Page, buttonName = 'Import from spreadsheet') {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  return fileChooser;
}

export async function pickSheet(page: Page, content: string | Buffer, buttonName?: string) {
  const fileChooser = await openFileChooser(page, buttonName);
  await fileChooser.setFiles({
    name: 'tennis.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

/** `countLabel` is, for example, "150 records". Ends on Settings. */
export async function confirmImport(page: Page, countLabel: string) {
  await getButton(page, `Import ${countLabel}`).click();
  await expect(page.getByText(`Imported ${countLabel}`)).toBeVisible();
}

/** Presses a button that shares a file or text, and returns the shared bytes. */
export async function readSharedContent(page: Page, buttonName: string) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}
