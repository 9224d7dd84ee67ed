import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { getCalendars } from 'expo-localization';
import { getNetworkStateAsync } from 'expo-network';

import { getPngPath, serializeSketch } from '../../src/core/drawings';
import { createDraftStore } from '../../src/db/draft-store';
import {
  ACCOUNT,
  fillField,
  launchApp,
  launchSignedIn,
  openGameForm,
  pressButton,
  readStoredRecords,
} from './support/production-app';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => getCalendars.mockReturnValue([{ firstWeekday: 2 }]));

function mockSignInResponses() {
  const user = { localId: ACCOUNT.uid, email: ACCOUNT.email };
  const tokens = { idToken: 'id', refreshToken: 'refresh', expiresIn: '3600' };
  for (const body of [{ ...user, ...tokens }, { users: [user] }]) {
    fetch.mockResolvedValueOnce({ ok: true, json: async () => body });
  }
}

async function signInFromAddButton() {
  await launchApp();
  await pressButton('Add record');
  await fillField('Email', ACCOUNT.email);
  await fillField('Password', 'password');
  await pressButton('Sign in');
}

test('asks for a connection when the first sign-in is offline', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });

  await signInFromAddButton();

  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
});

test("signs in, persists Firebase's session and returns to the blocked action", async () => {
  mockSignInResponses();

  await signInFromAddButton();

  expect(screen.getByRole('button', { name: 'Makeup lesson' })).toBeOnTheScreen();
  expect(await AsyncStorage.getAllKeys()).toContain('firebase:authUser:key:[DEFAULT]');
});

test('saves a record, whose cue is on Home after a relaunch', async () => {
  await openGameForm();
  await fillField('Remember next time', 'toss higher');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();

  screen.unmount();
  await launchApp();

  expect(screen.getByLabelText('Before you play')).toHaveTextContent(/toss higher/);
});

test("saves a resumed draft's drawing as a PNG in the document directory", async () => {
  await openGameForm();
  await fillField('Place', 'Riverside');
  screen.unmount();
  const draftStore = createDraftStore({ uid: ACCOUNT.uid, storage: AsyncStorage });
  const strokes = [{ color: '#000000', width: 0.01, points: [[0.5, 0.5]] }];
  const sketch = serializeSketch({ background: 'court', strokes });
  await draftStore.write({ ...(await draftStore.read()), ...sketch });

  await launchApp();
  await pressButton('Resume');
  await pressButton('Save');

  const [{ drawingId }] = await readStoredRecords();
  const png = await new File(Paths.document, getPngPath(drawingId)).base64();
  expect(atob(png).slice(1, 4)).toBe('PNG');
  expect(screen.getByLabelText('Drawing').props.source.uri).toBe(`data:image/png;base64,${png}`);
});

test('recovers from a render error with Try again', async () => {
  getCalendars.mockImplementation(() => {
    throw new Error('Simulated native failure');
  });
  await launchSignedIn();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  // React logs the error that the boundary caught.
  console.error.mockClear();

  getCalendars.mockReturnValue([{ firstWeekday: 2 }]);
  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Add record' })).toBeOnTheScreen();
});
