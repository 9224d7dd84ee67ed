import type { Account, Credentials } from '../api/account-service';
import type { Services } from '../bootstrap/services';
import { getTimestamp } from '../core/dates';
import { UserFacingError } from '../core/errors';
import { createObservableState } from '../core/observable-state';
import { applyTimeout } from '../core/timeout';
import { createUserCache, type CachedUser } from './cached-user';

export const AUTH_TIMEOUT_MS = 15_000;

/** Requests reject with `UserFacingError`, or with `TimeoutError` after `AUTH_TIMEOUT_MS`. */
export interface SessionStore {
  getUser(): CachedUser | undefined;
  subscribe(listener: () => void): () => void;
  signIn(credentials: Credentials): Promise<void>;
  createAccount(credentials: Credentials): Promise<void>;
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
}

export function createSessionStore(
  {
    accounts,
    storage,
    network,
    crashReporter,
  }: Pick<Services, 'accounts' | 'storage' | 'network' | 'crashReporter'>,
  initialUser: CachedUser | undefined,
): SessionStore {
  const userCache = createUserCache(storage);
  const { getState: getUser, setState, subscribe } = createObservableState(initialUser);
  let cacheWrite: Promise<void> | undefined;

  function setUser(user: CachedUser | undefined) {
    crashReporter.setUserId(user?.uid);
    setState(user);
  }

  async function requireConnection(message: string) {
    if (!(await network.isOnline())) throw new UserFacingError(message);
  }

  /** Ends the provider session of a `request` that succeeds although its sign-in failed. */
  async function revokeAbandonedSignIn(request: Promise<Account>) {
    const account = await request.catch(() => undefined);
    // A retry may be caching the same account right now.
    await cacheWrite?.catch(() => undefined);
    if (account && account.uid !== getUser()?.uid) await accounts.signOut();
  }

  async function authenticate(sendRequest: () => Promise<Account>) {
    await requireConnection('Connect to sign in');
    const request = sendRequest();
    try {
      const { uid, email } = await applyTimeout(request, AUTH_TIMEOUT_MS);
      const nextUser = { uid, email, signedInAt: getTimestamp() };
      cacheWrite = userCache.write(nextUser).then(() => setUser(nextUser));
      await cacheWrite;
    } catch (error) {
      revokeAbandonedSignIn(request).catch(crashReporter.reportError);
      throw error;
    }
  }

  crashReporter.setUserId(initialUser?.uid);

  return {
    getUser,
    subscribe,
    signIn: (credentials) => authenticate(() => accounts.signIn(credentials)),
    createAccount: (credentials) => authenticate(() => accounts.createAccount(credentials)),
    async sendPasswordReset(email) {
      await requireConnection('Connect to reset your password');
      await applyTimeout(accounts.sendPasswordReset(email), AUTH_TIMEOUT_MS);
    },
    async signOut() {
      await userCache.remove();
      setUser(undefined);
      // Not awaited: the provider can take 60 s to initialise on a dead connection.
      accounts.signOut().catch(crashReporter.reportError);
    },
  };
}
