// Renders every route with the native builds of the libraries. Any console warning fails a test.
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createJournalStore } from '../../src/db/journal-store';
import { deviceServices } from '../../src/device/device-services';
import { buildCycle, buildGame, buildLesson, buildMatch } from '../support/builders';
import {
  ACCOUNT,
  fillField,
  flushPendingWork,
  launchSignedIn,
  pressButton,
} from './support/production-app';

const cycle = buildCycle({ id: 'c1' });
const lesson = buildLesson({ cycleId: cycle.id, sessionNumber: 1, rememberNext: 'toss higher' });
const match = buildMatch({ opponents: 'Sam', score: '6-4', outcome: 'win' });
const game = buildGame({ id: 'a1', place: 'Riverside', matches: [match] });

async function openRoute(path) {
  act(() => router.navigate(path));
  await flushPendingWork();
}

/** A string outside `Text` renders in a browser, but is an error on a phone. */
function findUnwrappedStrings() {
  const views = screen.UNSAFE_getAllByType('View');
  return views.flatMap((view) => view.children).filter((child) => typeof child === 'string');
}

beforeEach(async () => {
  const store = createJournalStore({ ...deviceServices, uid: ACCOUNT.uid });
  await store.load();
  await store.commit(() => ({ putRecords: [lesson, game], cycles: [cycle] }));
  await launchSignedIn();
});

test.each([
  ['/', 'toss higher'],
  ['/calendar', 'March 2027'],
  ['/records', 'January 2027'],
  ['/settings', 'Back up now'],
  ['/record/a1', '6-4'],
  ['/form/edit/a1', 'Match 1'],
  ['/form/new/lesson', 'Coaching'],
  ['/form/new/tournament', 'Organizer'],
  ['/cycle/new', 'Cycle title'],
  ['/season', 'Hours on court'],
  ['/import', 'Import spreadsheet'],
  // Only the cached sign-in exists, so Firebase needs the password again.
  ['/restore', 'Password'],
  ['/delete-account', 'What will be deleted'],
  ['/about', 'Your privacy'],
  ['/unknown', 'Not found'],
])('%s shows "%s"', async (path, text) => {
  await openRoute(path);

  expect(screen.getAllByText(text)[0]).toBeVisible();
  expect(findUnwrappedStrings()).toEqual([]);
});

test('the Adjust sessions sheet changes the total', async () => {
  await openRoute('/cycle/c1');

  await pressButton('Adjust sessions');
  await fillField('Total sessions', '8');
  await pressButton('Save');

  expect(screen.getByText('Completed 1/8')).toBeVisible();
});
