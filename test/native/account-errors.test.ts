// Covers the failures that the Auth emulator cannot produce, on Firebase's React Native build.
import { createFirebaseAccounts } from '../../src/api/firebase-accounts';
import { initializeFirebase } from '../../src/api/firebase-client';

// Firebase leaves its 60 s request timer running after a failed fetch.
jest.useFakeTimers();

const { auth } = initializeFirebase({ apiKey: 'key', projectId: 'demo-courtjot' });
const signIn = () =>
  createFirebaseAccounts(auth).signIn({ email: 'player@example.com', password: 'password' });

function mockRefusal(message) {
  fetch.mockResolvedValueOnce({ ok: false, json: async () => ({ error: { message } }) });
}

test('says "Connect to sign in" when the request fails', async () => {
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  await expect(signIn()).rejects.toHaveProperty('message', 'Connect to sign in');
});

test('translates the refusal of a project with email enumeration protection', async () => {
  mockRefusal('INVALID_LOGIN_CREDENTIALS');

  await expect(signIn()).rejects.toHaveProperty('message', 'Wrong email or password');
});

test("passes on the provider's message for an unknown code", async () => {
  mockRefusal('PASSWORD_LOGIN_DISABLED');

  await expect(signIn()).rejects.toMatchObject({
    name: 'UserFacingError',
    message: 'Firebase: Error (auth/operation-not-allowed).',
  });
});
