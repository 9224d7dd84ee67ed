import type { Page } from '@playwright/test';
import { fail } from 'node:assert';
import { randomUUID } from 'node:crypto';

import { writeJournal, type JournalSeed } from '../../../dev/write-journal';
import { createJournal, type Journal } from '../../../src/core/journal';
import { createJournalStore } from '../../../src/db/journal-store';
import { createMemoryDrawingStore } from '../../doubles/memory-drawing-store';
import { createMemoryStorage } from '../../doubles/memory-storage';
import { registerAccount } from '../../emulator/client';
import { launchApp, submitSignIn } from './app';

export type SeedContent = Partial<Journal & Pick<JournalSeed, 'sketches'>>;

/** Runs the real store in Node, then copies what it wrote into the launched `page`. */
export async function seedJournal(page: Page, uid: string, content: SeedContent) {
  const { records = [], cycles = [], sketches = new Map() } = content;
  const storage = createMemoryStorage();
  const store = createJournalStore({
    uid,
    storage,
    drawingStore: {
      ...createMemoryDrawingStore(),
      put: (...entry) => page.evaluate((png) => courtjot.services.drawingStore.put(...png), entry),
    },
    renderPng: () => fail('Skia is available only in the page'),
    generateId: randomUUID,
    reportError: fail,
  });
  await store.load();
  await writeJournal(store, { journal: createJournal(records, cycles), sketches }, (sketch) =>
    page.evaluate((json) => courtjot.renderSketchPng(JSON.parse(json)), JSON.stringify(sketch)),
  );
  const entries = await storage.multiGet(await storage.getAllKeys());
  await page.evaluate((copies) => courtjot.services.storage.multiSet(copies), entries);
}

/** Registers a new account, gives it `content`, and signs in through the screen. Ends on Home. */
export async function startSignedIn(page: Page, content?: SeedContent) {
  const account = await registerAccount();
  await launchApp(page, '/sign-in');
  if (content) await seedJournal(page, account.uid, content);
  await submitSignIn(page, account);
  return account;
}
