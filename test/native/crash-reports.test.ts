import { waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { getNetworkStateAsync } from 'expo-network';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';

import { initializeFirebase } from '../../src/api/firebase-client';
import { createFirestoreBackups } from '../../src/api/firestore-backups';
import { createJournalKeys } from '../../src/db/journal-keys';
import { createJournalStore } from '../../src/db/journal-store';
import { deviceServices } from '../../src/device/device-services';
import { startBugsnag } from '../../src/observability/bugsnag-reporter';
import { buildGame } from '../support/builders';
import { startLoopbackServer } from './support/loopback-server';

const MARKER = 'XYZZY';
const UID = 'player-uid';
const { network, storage } = deviceServices;

let server;
let reporter;
let store;

/** Accepts every report, and refuses a Firestore write with a message that quotes it. */
function getResponse({ path, body }) {
  if (path.includes(':commit')) {
    return { status: 403, json: { error: { status: 'PERMISSION_DENIED', message: body } } };
  }
  return { json: [{ result: { aggregateFields: { aggregate_0: { integerValue: '0' } } } }] };
}

const findRequests = (path) => server.requests.filter((request) => request.path.includes(path));

async function waitForReport() {
  await waitFor(() => expect(findRequests('/notify')).toHaveLength(1));
  const [request] = findRequests('/notify');
  return { rawRequest: JSON.stringify(request), event: JSON.parse(request.body).events[0] };
}

beforeAll(async () => {
  server = await startLoopbackServer(getResponse);
  // Replaces React Native's handler, which rethrows.
  ErrorUtils.setGlobalHandler(jest.fn());
  const endpoints = { notify: `${server.origin}/notify`, sessions: `${server.origin}/sessions` };
  reporter = startBugsnag({ apiKey: 'a'.repeat(32), network, endpoints });

  store = createJournalStore({ ...deviceServices, uid: UID, reportError: reporter.reportError });
  await store.load();
  const game = buildGame({ place: MARKER, content: MARKER, rememberNext: MARKER });
  await store.commit(() => ({ putRecords: [game] }));
});

afterEach(() => {
  expect(findRequests('/sessions')).toEqual([]);
  server.requests.length = 0;
});

afterAll(() => server.stop());

test('reports a failed upload by its code, without the notes', async () => {
  const { firestore } = initializeFirebase({ apiKey: 'key', projectId: 'demo-courtjot' });
  connectFirestoreEmulator(firestore, server.host, server.port);

  await createFirestoreBackups(firestore)
    .uploadBackup({
      uid: UID,
      backupId: '1',
      manifest: { chunkCount: 1 },
      readChunk: async () => JSON.stringify(store.getState().journal.records),
    })
    .catch(reporter.reportError);

  const { rawRequest, event } = await waitForReport();
  expect(findRequests(':commit')[0].body).toContain(MARKER);
  expect(event.exceptions).toMatchObject([
    { errorClass: 'FirebaseError', message: 'permission-denied' },
  ]);
  expect(rawRequest).not.toContain(MARKER);
});

test('reports a parse error in the journal with its stack, without the quoted text', async () => {
  await storage.setItem(createJournalKeys(UID).getDrawingKey('corrupt'), MARKER);
  const error = await store.readDrawing('corrupt').catch((reason) => reason);

  reporter.reportError(error);

  const { rawRequest, event } = await waitForReport();
  expect(error.message).toContain(MARKER);
  expect(event.exceptions[0].errorClass).toBe('SyntaxError');
  expect(event.exceptions[0].stacktrace[0].file).toContain('stored-value');
  expect(rawRequest).not.toContain(MARKER);
});

test.each([
  ['an email in a message', new Error(`No account for ${MARKER}@example.com`)],
  ['a message line that resembles a stack frame', new Error(`Doubles\nat ${MARKER} 18:30`)],
  ['a cause', new Error('Could not save', { cause: new Error(MARKER) })],
  ['a non-error cause', new Error('Could not save', { cause: { content: MARKER } })],
  ['a thrown string', MARKER],
  ['a thrown record', buildGame({ content: MARKER })],
  ['an object that resembles an error', { name: MARKER, message: MARKER }],
])('omits %s', async (_description, error) => {
  reporter.reportError(error);

  expect((await waitForReport()).rawRequest).not.toContain(MARKER);
});

test('redacts an uncaught exception', async () => {
  ErrorUtils.reportFatalError(new TypeError(MARKER));

  const { rawRequest, event } = await waitForReport();
  expect(event).toMatchObject({ unhandled: true, exceptions: [{ errorClass: 'TypeError' }] });
  expect(rawRequest).not.toContain(MARKER);
});

test('sends no breadcrumbs', async () => {
  await fetch(`${server.origin}/${MARKER}`);

  reporter.reportError(new Error());

  expect((await waitForReport()).event.breadcrumbs).toEqual([]);
});

test('identifies a signed-in user by uid alone', async () => {
  reporter.setUserId(UID);

  reporter.reportError(new Error());

  expect((await waitForReport()).event.user).toEqual({ id: UID });
});

test('sends no user or device id after sign-out', async () => {
  reporter.setUserId(UID);
  reporter.setUserId(undefined);

  reporter.reportError(new Error());

  const { event } = await waitForReport();
  expect(event.user).toEqual({});
  expect(event.device).not.toHaveProperty('id');
});

test('drops a report made offline instead of queueing it', async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false });

  reporter.reportError(new RangeError());
  reporter.reportError(new TypeError());

  expect((await waitForReport()).event.exceptions[0].errorClass).toBe('TypeError');
  expect(new Directory(Paths.cache, 'bugsnag/event').list()).toEqual([]);
});
