import { createMemoryStorage } from '../../../test/doubles/memory-storage';
import { TIMESTAMP } from '../../../test/support/builders';
import { createDraftStore, DRAFT_DEBOUNCE_MS, DRAFT_MAX_DELAY_MS } from '../draft-store';

const DRAFT_KEY = 'courtjot/account/uid-1/draft';
let storage;
let reportError;
let drafts;

const buildDraft = (formJson) => ({ id: 'id', recordType: 'game', formJson, updatedAt: TIMESTAMP });
const scheduleText = (text) => drafts.scheduleWrite(() => buildDraft(text));
const getStoredText = () => JSON.parse(storage.values.get(DRAFT_KEY) ?? '{}').formJson;

function delayNextWrite() {
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve, 5000));
    storage.values.set(key, value);
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createMemoryStorage();
  reportError = jest.fn();
  drafts = createDraftStore({ uid: 'uid-1', storage, reportError });
});

afterEach(() => jest.useRealTimers());

test('a draft is longer than the 1,024 characters that iOS stores inline', async () => {
  await drafts.write(buildDraft('toss'));
  expect(storage.values.get(DRAFT_KEY).length).toBeGreaterThan(1024);
});

test('a burst of typing is written once, after a pause', async () => {
  const setItem = jest.spyOn(storage, 'setItem');
  ['t', 'to', 'toss'].forEach(scheduleText);
  await jest.advanceTimersByTimeAsync(DRAFT_DEBOUNCE_MS);
  expect(setItem).toHaveBeenCalledTimes(1);
  expect(getStoredText()).toBe('toss');
});

test('nonstop typing is written at every maximum delay', async () => {
  const setItem = jest.spyOn(storage, 'setItem');
  for (let elapsedMs = 0; elapsedMs < 3 * DRAFT_MAX_DELAY_MS; elapsedMs += 100) {
    scheduleText(`typed at ${elapsedMs}`);
    await jest.advanceTimersByTimeAsync(100);
  }
  expect(setItem).toHaveBeenCalledTimes(3);
});

test('flush writes a scheduled draft without waiting', async () => {
  scheduleText('toss');
  await drafts.flush();
  expect(getStoredText()).toBe('toss');
});

test('read includes a scheduled draft', async () => {
  scheduleText('toss');
  expect(await drafts.read()).toEqual(buildDraft('toss'));
});

describe.each([
  ['a scheduled write', () => scheduleText('old')],
  [
    'a slow write',
    () => {
      delayNextWrite();
      drafts.write(buildDraft('old'));
    },
  ],
])('%s', (_name, startWrite) => {
  beforeEach(startWrite);

  test('does not overwrite a later draft', async () => {
    drafts.write(buildDraft('new'));
    await jest.runAllTimersAsync();
    expect(getStoredText()).toBe('new');
  });

  test('does not bring back a removed draft', async () => {
    drafts.remove();
    await jest.runAllTimersAsync();
    expect(storage.values.size).toBe(0);
  });
});

test('a failed scheduled write is reported', async () => {
  storage.failWrites();
  scheduleText('toss');
  await jest.runAllTimersAsync();
  expect(reportError).toHaveBeenCalledTimes(1);
});

test('a corrupt draft is reported without its text', async () => {
  storage.values.set(DRAFT_KEY, 'private note');
  expect(await drafts.read()).toBeUndefined();
  expect(reportError).toHaveBeenCalledWith(new Error('The stored draft is not valid in format=1'));
});

test('a read error rejects instead of resolving as no draft', async () => {
  storage.failReads();
  await expect(drafts.read()).rejects.toThrow('Simulated read failure');
});
