import { deleteApp } from 'firebase/app';

import { createFirebaseAccounts } from '../../src/api/firebase-accounts';
import { createEmulatorClient, generateCredentials, registerAccount } from '../emulator/client';

let client;
let accounts;

const expectRefusal = (request, message) =>
  expect(request).rejects.toMatchObject({ name: 'UserFacingError', message });

beforeEach(() => {
  client = createEmulatorClient();
  accounts = createFirebaseAccounts(client.auth);
});

afterEach(() => deleteApp(client.app));

test('signs in to the same account whatever the case of the email', async () => {
  const { uid, email, password } = await registerAccount();

  expect(await accounts.signIn({ email: email.toUpperCase(), password })).toEqual({ uid, email });
});

test('holds a session from sign-up until sign-out', async () => {
  const { uid } = await accounts.createAccount(generateCredentials());
  expect(await accounts.getAuthenticatedUid()).toBe(uid);

  await accounts.signOut();

  expect(await accounts.getAuthenticatedUid()).toBeUndefined();
});

test('gives one message for a wrong password and an unknown email', async () => {
  const { email } = await registerAccount();

  await expectRefusal(accounts.signIn({ email, password: 'wrong' }), 'Wrong email or password');
  await expectRefusal(accounts.signIn(generateCredentials()), 'Wrong email or password');
});

test('refuses a second account for one email', async () => {
  const account = await registerAccount();

  await expectRefusal(accounts.createAccount(account), expect.stringContaining('already has'));
});

test('refuses a short password', async () => {
  const request = accounts.createAccount({ ...generateCredentials(), password: 'short' });

  await expectRefusal(request, 'Use a password of at least 6 characters');
});

test('does not reveal through a password reset that an email has no account', async () => {
  await expect(accounts.sendPasswordReset(generateCredentials().email)).resolves.toBeUndefined();
});

test('cannot sign in to a deleted account', async () => {
  const credentials = generateCredentials();
  await accounts.createAccount(credentials);

  await accounts.deleteAccount();

  await expectRefusal(accounts.signIn(credentials), 'Wrong email or password');
});

test('refuses to delete an account without a session', async () => {
  await expectRefusal(accounts.deleteAccount(), 'Sign in again to continue');
});
