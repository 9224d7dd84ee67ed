import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { serverTimestamp, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { CHUNK_LENGTH, MAX_CHUNK_COUNT } from '../../src/backup/backup-format';
import { ACTIVE_SUITE } from '../emulator/test-run';

let environment;
let uid;
let owner;
/** Paths of a backup with a meta document, and of an upload with only chunk 0. */
let finished;
let unfinished;

const buildChunk = (index, overrides) => ({ ownerUid: uid, index, data: 'x', ...overrides });
const buildMeta = (overrides) => ({
  createdAt: serverTimestamp(),
  format: 1,
  sizeBytes: 1,
  recordCount: 1,
  chunkCount: 1,
  digest: 'a'.repeat(64),
  ...overrides,
});

const queryOwnedChunks = (client) =>
  client.collectionGroup('chunks').where('ownerUid', '==', uid).get();
const getOutcome = (request) =>
  request.then(
    () => 'allowed',
    (error) => error.code,
  );
const expectAllowed = async (request) => expect(await getOutcome(request)).toBe('allowed');
const expectDenied = async (request) => expect(await getOutcome(request)).toBe('permission-denied');

beforeAll(async () => {
  setLogLevel('silent');
  const { projectId, host, ports } = ACTIVE_SUITE;
  environment = await initializeTestEnvironment({
    projectId,
    firestore: { host, port: ports.firestore },
  });
});

afterAll(() => environment.cleanup());

beforeEach(async () => {
  uid = randomUUID();
  owner = environment.authenticatedContext(uid).firestore();
  finished = `users/${uid}/backups/1`;
  unfinished = `users/${uid}/backups/2`;
  await owner.doc(`${finished}/chunks/0`).set(buildChunk(0));
  await owner.doc(finished).set(buildMeta());
  await owner.doc(`${unfinished}/chunks/0`).set(buildChunk(0));
});

describe.each([
  ['read a backup', (client) => client.doc(finished).get()],
  ['list backups', (client) => client.doc(finished).parent.get()],
  ['finish a backup', (client) => client.doc(unfinished).set(buildMeta())],
  ['delete a backup', (client) => client.doc(finished).delete()],
  ['read a chunk', (client) => client.doc(`${finished}/chunks/0`).get()],
  ['list chunks', (client) => client.collection(`${finished}/chunks`).get()],
  ['query chunks by owner', queryOwnedChunks],
  ['write a chunk', (client) => client.doc(`${unfinished}/chunks/1`).set(buildChunk(1))],
  ['resend an identical chunk', (client) => client.doc(`${finished}/chunks/0`).set(buildChunk(0))],
  ['delete an unfinished chunk', (client) => client.doc(`${unfinished}/chunks/0`).delete()],
])('to %s', (_name, sendRequest) => {
  test('the owner is allowed', () => expectAllowed(sendRequest(owner)));
  test('a stranger is denied', () =>
    expectDenied(sendRequest(environment.authenticatedContext('stranger').firestore())));
  test('a signed-out client is denied', () =>
    expectDenied(sendRequest(environment.unauthenticatedContext().firestore())));
});

describe.each([{ role: 'admin' }, { isPaid: true }])('the owner cannot write %j', (fields) => {
  test('on a backup', () => expectDenied(owner.doc(unfinished).set(buildMeta(fields))));
  test('on a chunk', () =>
    expectDenied(owner.doc(`${unfinished}/chunks/1`).set(buildChunk(1, fields))));
  test.each([
    'users/UID',
    'users/UID/settings/plan',
    'users/UID/backups/1/roles/0',
    'roles/UID',
    'chunks/UID',
  ])('at %s', (path) =>
    expectDenied(owner.doc(path.replace('UID', uid)).set({ ownerUid: uid, ...fields })),
  );
});

test.each([
  ['update its meta document', () => owner.doc(finished).update({ recordCount: 2 })],
  ['replace its meta document', () => owner.doc(finished).set(buildMeta())],
  ['change a chunk', () => owner.doc(`${finished}/chunks/0`).update({ data: 'y' })],
  ['add a chunk', () => owner.doc(`${finished}/chunks/1`).set(buildChunk(1))],
  ['delete a chunk', () => owner.doc(`${finished}/chunks/0`).delete()],
])('the owner of a finished backup cannot %s', (_name, sendRequest) => expectDenied(sendRequest()));

test.each([
  ["the client's time", { createdAt: new Date('2040-01-01') }],
  ['a last chunk that is absent', { chunkCount: 2 }],
  ['text as its record count', { recordCount: '1' }],
  ['more bytes than its chunks hold', { sizeBytes: CHUNK_LENGTH + 1 }],
  ['an oversized digest', { digest: 'a'.repeat(65) }],
])('a meta document with %s is denied', (_name, overrides) =>
  expectDenied(owner.doc(unfinished).set(buildMeta(overrides))),
);

test.each([
  ['oversized data', 1, { data: 'x'.repeat(CHUNK_LENGTH + 1) }],
  ['a map as data', 1, { data: { role: 'admin' } }],
  ["a stranger's uid", 1, { ownerUid: 'stranger' }],
  ['an index that differs from its id', 1, { index: 2 }],
  ['an index past the limit', MAX_CHUNK_COUNT, {}],
])('a chunk with %s is denied', (_name, index, overrides) =>
  expectDenied(owner.doc(`${unfinished}/chunks/${index}`).set(buildChunk(index, overrides))),
);

test("a chunk at the app's size and index limits is allowed", () => {
  const chunk = buildChunk(MAX_CHUNK_COUNT - 1, { data: 'x'.repeat(CHUNK_LENGTH) });
  return expectAllowed(owner.doc(`${unfinished}/chunks/${chunk.index}`).set(chunk));
});

test('a query for the chunks of every account is denied', () =>
  expectDenied(owner.collectionGroup('chunks').get()));
