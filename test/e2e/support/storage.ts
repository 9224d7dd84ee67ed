import type { Page } from '@playwright/test';

import type { Services } from '../../../src/bootstrap/services';
import type { Base64Png, Sketch } from '../../../src/core/drawings';

declare global {
  /** Set by the dev entry in a browser. */
  const courtjot: {
    services: Services;
    readAllPngs(): Promise<Record<string, Base64Png>>;
    renderSketchPng(sketch: Sketch): Base64Png;
  };
}

export function listStoredKeys(page: Page) {
  return page.evaluate(() => courtjot.services.storage.getAllKeys());
}

export async function readStoredEntries(page: Page) {
  const keys = await listStoredKeys(page);
  return page.evaluate((storedKeys) => courtjot.services.storage.multiGet(storedKeys), keys);
}

/** Every stored PNG as base64, by drawing id. */
export function readStoredPngs(page: Page) {
  return page.evaluate(() => courtjot.readAllPngs());
}
