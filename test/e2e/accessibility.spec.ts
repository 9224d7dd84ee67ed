import { buildDemoJournal } from '../../dev/demo/demo-journal';
import { getToday } from '../../src/core/dates';
import {
  expect,
  expectAccessible,
  fillFields,
  getButton,
  launchApp,
  startSignedIn,
  test,
} from './support';
import { getCard, openForm, selectOption } from './support/journal';

const { journal, sketches } = buildDemoJournal(getToday());
const findId = (kind) => journal.records.find((record) => record.kind === kind).id;

const VISITOR_ROUTES = {
  'Before you play': '/',
  Calendar: '/calendar',
  Settings: '/settings',
  Welcome: '/sign-in',
  About: '/about',
  'This link leads nowhere': '/no-such-screen',
};

const JOURNAL_ROUTES = {
  Focus: '/',
  Calendar: '/calendar',
  Records: '/records',
  Settings: '/settings',
  'New lesson': '/form/new/lesson',
  'New makeup lesson': '/form/new/makeup',
  'New game': '/form/new/game',
  'Edit tournament': `/form/edit/${findId('tournament')}`,
  Matches: `/record/${findId('tournament')}`,
  'Makeup lessons': `/cycle/${journal.cycles[0].id}`,
  'New cycle': '/cycle/new',
};

function testRoutes(routesByHeading) {
  for (const [heading, route] of Object.entries(routesByHeading)) {
    test(`the screen with the heading "${heading}"`, async ({ page }) => {
      await launchApp(page, route);
      await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
      await expectAccessible(page);
    });
  }
}

test.describe('axe as a visitor', () => testRoutes(VISITOR_ROUTES));

test.describe('axe with a full journal', () => {
  test.beforeEach(({ page }) => startSignedIn(page, { ...journal, sketches }));

  testRoutes(JOURNAL_ROUTES);

  test('the type chooser', async ({ page }) => {
    await getButton(page, 'Add record').click();
    await expectAccessible(page);
  });

  test('the cycle list', async ({ page }) => {
    await launchApp(page, '/records');
    await selectOption(page, 'Lesson cycles');
    await expectAccessible(page);
  });

  test('the Adjust sessions sheet with an error', async ({ page }) => {
    await getCard(page, 'View cycle').click();
    await getButton(page, 'Adjust sessions').click();
    await fillFields(page, { 'Total sessions': '0' });
    await getButton(page, 'Save').click();
    await expectAccessible(page);
  });

  test('a dialog', async ({ page }) => {
    await openForm(page, 'Game');
    await fillFields(page, { Place: 'Away' });
    await getButton(page, 'Back').click();
    await expectAccessible(page);
  });
});
