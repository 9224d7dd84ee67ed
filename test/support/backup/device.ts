import { createHash, randomUUID } from 'node:crypto';

import type { AccountService } from '../../../src/api/account-service';
import type { BackupService } from '../../../src/api/backup-service';
import type { BackupContext, JobControls } from '../../../src/backup/backup-context';
import type { Sketch } from '../../../src/core/drawings';
import type { DrawingStore } from '../../../src/db/drawing-store';
import { createJournalStore } from '../../../src/db/journal-store';
import { createMemoryCacheFiles } from '../../doubles/memory-cache-files';
import { createMemoryDrawingStore } from '../../doubles/memory-drawing-store';
import { createMemoryStorage } from '../../doubles/memory-storage';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a00', 'hex');

export async function computeSha256(text: string) {
  return createHash('sha256').update(text).digest('hex');
}

/** A PNG signature followed by bytes that depend only on `sketch`. */
export function renderFakePng(sketch: Sketch, sizeBytes = 30_000) {
  const hash = createHash('shake256', { outputLength: sizeBytes }).update(JSON.stringify(sketch));
  return Buffer.concat([PNG_SIGNATURE, hash.digest()]).toString('base64');
}

type DeviceOverrides = Partial<BackupContext & { drawingStore: DrawingStore }>;

/** A loaded journal on in-memory services. Pass an existing device to simulate a relaunch. */
export async function launchDevice<Overrides extends DeviceOverrides>(overrides = {} as Overrides) {
  const services = {
    uid: 'player',
    storage: createMemoryStorage(),
    drawingStore: createMemoryDrawingStore(),
    cacheFiles: createMemoryCacheFiles(),
    network: { isOnline: async () => true },
    accounts: {} as AccountService,
    backups: {} as BackupService,
    computeSha256,
    ...overrides,
  };
  const store = createJournalStore({
    ...services,
    renderPng: renderFakePng,
    generateId: randomUUID,
    reportError: () => undefined,
  });
  await store.load();
  return { ...services, store };
}

/** Accepts every prompt unless overridden. */
export function createControls(overrides: Partial<JobControls> = {}): JobControls {
  return {
    signal: new AbortController().signal,
    reportProgress: () => undefined,
    requestPassword: async () => true,
    confirmShrink: async () => true,
    confirmRestore: async () => true,
    ...overrides,
  };
}
