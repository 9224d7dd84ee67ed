import { readFirebaseOptions } from '../../src/api/firebase-config';

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'project';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'app';
});

test('reads the options from the environment', () => {
  expect(readFirebaseOptions()).toEqual({ apiKey: 'key', projectId: 'project', appId: 'app' });
});

test('names every variable that is absent or empty', () => {
  delete process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = '';

  expect(readFirebaseOptions).toThrow(
    'Missing EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID.',
  );
});
