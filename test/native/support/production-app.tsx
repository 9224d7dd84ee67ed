import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { createUserCache } from '../../../src/auth/cached-user';
import { createJournalKeys } from '../../../src/db/journal-keys';
import { readSnapshot } from '../../../src/db/read-snapshot';
import { TIMESTAMP } from '../../support/builders';

export const ACCOUNT = { uid: 'player-uid', email: 'player@example.com' };

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

// expo-router/testing-library builds the same context, but also mocks Reanimated, which the
// actions sheet needs.
jest.mock('../../../src/bootstrap/routes', () => {
  const appDirectory = jest.requireActual('node:path').join(__dirname, '../../../app');
  const fileNames = jest.requireActual('node:fs').readdirSync(appDirectory, { recursive: true });
  const entries = fileNames
    .filter((name) => name.endsWith('.tsx'))
    .map((name) => [`./${name}`, jest.requireActual(`${appDirectory}/${name}`)]);
  const modules = new Map(entries);
  return { routes: Object.assign((key) => modules.get(key), { keys: () => [...modules.keys()] }) };
});

jest.useFakeTimers();
Object.assign(process.env, {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-courtjot',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
  EXPO_PUBLIC_BUGSNAG_API_KEY: '',
});
jest.requireActual('../../../index');
const [App] = registerRootComponent.mock.lastCall;

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-03-15T18:20'));
  jest.spyOn(console, 'error').mockClear().mockImplementation();
  jest.spyOn(console, 'warn').mockClear().mockImplementation();
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(console.error).not.toHaveBeenCalled();
  expect(console.warn).not.toHaveBeenCalled();
});

/** Runs pending promises, animations and debounced writes. */
export function flushPendingWork() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

/** Renders the component that index.tsx registered. */
export async function launchApp() {
  render(<App />);
  await flushPendingWork();
}

export async function launchSignedIn() {
  await createUserCache(AsyncStorage).write({ ...ACCOUNT, signedInAt: TIMESTAMP });
  await launchApp();
}

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await flushPendingWork();
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPendingWork();
}

export async function openGameForm() {
  await launchSignedIn();
  await pressButton('Add record');
  await pressButton('Game');
}

export async function readStoredRecords() {
  const { journal } = await readSnapshot(AsyncStorage, createJournalKeys(ACCOUNT.uid));
  return journal.records;
}
