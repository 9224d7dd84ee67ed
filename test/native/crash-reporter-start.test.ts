import Bugsnag from '@bugsnag/expo';

import { network } from '../../src/device/network';
import { startBugsnag } from '../../src/observability/bugsnag-reporter';

jest.mock('expo-secure-store', () => ({
  getItem() {
    throw new Error('Simulated keychain failure');
  },
}));

const startSpy = jest.spyOn(Bugsnag, 'start');
const warnSpy = jest.spyOn(console, 'warn').mockImplementation();

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('runs without Bugsnag when apiKey is %p', (apiKey) => {
  startBugsnag({ apiKey, network }).reportError(new Error());

  expect(startSpy).not.toHaveBeenCalled();
});

test('runs without Bugsnag when the keychain cannot be read', () => {
  startBugsnag({ apiKey: 'a'.repeat(32), network }).reportError(new Error());

  expect(Bugsnag.isStarted()).toBe(false);
  expect(warnSpy).toHaveBeenCalledWith(expect.any(String), new Error('Simulated keychain failure'));
});
