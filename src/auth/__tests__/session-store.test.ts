import { createMemoryStorage } from '../../../test/doubles/memory-storage';
import { TimeoutError } from '../../core/timeout';
import { createUserCache } from '../cached-user';
import { AUTH_TIMEOUT_MS, createSessionStore } from '../session-store';
import { parseReturnPath } from '../sign-in-route';

const ACCOUNT = { uid: 'uid-1', email: 'player@example.com' };
const CREDENTIALS = { email: ACCOUNT.email, password: 'unused' };

function createSession() {
  const services = {
    accounts: { signIn: jest.fn(async () => ACCOUNT), signOut: jest.fn(async () => undefined) },
    storage: createMemoryStorage(),
    network: { isOnline: async () => true },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
  };
  return { ...services, session: createSessionStore(services, undefined) };
}

/** Starts a sign-in that times out, and that the provider accepts one second later. */
async function runTimedOutSignIn({ accounts, session }) {
  accounts.signIn.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(() => resolve(ACCOUNT), AUTH_TIMEOUT_MS + 1000)),
  );
  const rejection = expect(session.signIn(CREDENTIALS)).rejects.toThrow(TimeoutError);
  await jest.advanceTimersByTimeAsync(AUTH_TIMEOUT_MS);
  await rejection;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('signing in caches uid, email and signedInAt', async () => {
  const { session, storage } = createSession();
  await session.signIn(CREDENTIALS);
  expect(await createUserCache(storage).read()).toEqual({
    ...ACCOUNT,
    signedInAt: '2027-01-08T10:00:00.000Z',
  });
});

test('a sign-in that succeeds after its timeout is revoked', async () => {
  const context = createSession();
  await runTimedOutSignIn(context);
  await jest.runAllTimersAsync();
  expect(context.accounts.signOut).toHaveBeenCalledTimes(1);
  expect(context.session.getUser()).toBeUndefined();
});

test('a late success does not revoke a retry that succeeded first', async () => {
  const context = createSession();
  await runTimedOutSignIn(context);
  await context.session.signIn(CREDENTIALS);
  await jest.runAllTimersAsync();
  expect(context.accounts.signOut).not.toHaveBeenCalled();
});

test('the crash reporter has the uid only while signed in', async () => {
  const { session, crashReporter } = createSession();
  await session.signIn(CREDENTIALS);
  await session.signOut();
  expect(crashReporter.setUserId.mock.calls).toEqual([[undefined], [ACCOUNT.uid], [undefined]]);
});

test.each(['https://example.com', '//example.com', '/sign-in', undefined])(
  'the return path %j is replaced by Home',
  (next) => {
    expect(parseReturnPath(next)).toBe('/');
  },
);
