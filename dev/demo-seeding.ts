import type { AccountService } from '../src/api/account-service';
import type { Services } from '../src/bootstrap/services';
import { getToday } from '../src/core/dates';
import { createJournalStore } from '../src/db/journal-store';
import { generateId } from '../src/device/crypto';
import { renderSketchPng } from '../src/drawing/render-png';
import { consoleCrashReporter } from './console-crash-reporter';
import { buildDemoJournal } from './demo/demo-journal';
import { DEMO_LOGIN } from './demo-login';
import { writeJournal } from './write-journal';

type Stores = Pick<Services, 'storage' | 'drawingStore'>;

async function seedDemoJournal(uid: string, { storage, drawingStore }: Stores): Promise<void> {
  const store = createJournalStore({
    uid,
    storage,
    drawingStore,
    generateId,
    renderPng: renderSketchPng,
    reportError: consoleCrashReporter.reportError,
  });
  await store.load();
  // Testing the revision, not emptiness, keeps the journal empty after "Delete all local data".
  const { status, revision } = store.getState();
  if (status === 'ready' && revision === 0) {
    await writeJournal(store, buildDemoJournal(getToday()), renderSketchPng);
  }
}

/** Wraps `accounts` so that the demo login's first sign-in on a device writes the demo journal. */
export function addDemoSeeding(accounts: AccountService, stores: Stores): AccountService {
  return {
    ...accounts,
    async signIn(credentials) {
      const account = await accounts.signIn(credentials);
      if (account.email === DEMO_LOGIN.email) await seedDemoJournal(account.uid, stores);
      return account;
    },
  };
}
