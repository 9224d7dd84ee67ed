import { getAuthUrl } from '../emulator/suites';
import { ACTIVE_SUITE } from '../emulator/test-run';
import { buildGame } from '../support/builders';
import {
  enableAirplaneMode,
  expect,
  fillFields,
  generateCredentials,
  getButton,
  getField,
  launchApp,
  openTab,
  registerAccount,
  seedJournal,
  signIn,
  startSignedIn,
  submitSignIn,
  test,
} from './support';
import {
  addRecord,
  answerDialog,
  getCard,
  getVisibleText,
  openForm,
  readDraftText,
} from './support/journal';

async function submitCredentials(page, { email, password }, buttonName = 'Sign in') {
  await fillFields(page, { Email: email, Password: password });
  await getButton(page, buttonName).click();
}

test('acceptance 10: "+" leads a visitor through sign-in to the type chooser', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Add record').click();
  await submitSignIn(page, await registerAccount());
  await expect(getButton(page, 'Makeup lesson')).toBeVisible();
});

test('a new account logs a lesson and finds its cue after a relaunch', async ({ page }) => {
  await launchApp(page, '/sign-in');
  await getButton(page, 'Create account').click();
  await submitCredentials(page, generateCredentials(), 'Create account');
  await addRecord(page, 'Lesson', { 'Remember next time': 'Toss higher' });
  await launchApp(page);
  await expect(getCard(page, 'Toss higher')).toBeVisible();
});

test('"Create account" under a filled-in form takes one press', async ({ page }) => {
  await launchApp(page, '/records');
  await submitCredentials(page, generateCredentials(), 'Create account');
  await expect(getVisibleText(page, '0 records')).toBeVisible();
});

test('the Records tab returns to Records after sign-in', async ({ page }) => {
  await launchApp(page);
  await openTab(page, 'Records');
  await submitSignIn(page, await registerAccount());
  await expect(page.getByRole('tab', { name: 'Records', selected: true })).toBeVisible();
});

test('a link to a record opens it after sign-in', async ({ page }) => {
  const account = await registerAccount();
  const game = buildGame({ place: 'Park courts' });
  await launchApp(page, `/record/${game.id}`);
  await seedJournal(page, account.uid, { records: [game] });
  await submitSignIn(page, account);
  await expect(page.getByRole('heading', { name: 'Park courts' })).toBeVisible();
});

test('a link to a form keeps its query through sign-in', async ({ page }) => {
  await launchApp(page, '/form/new/game?date=2026-04-03');
  await submitSignIn(page, await registerAccount());
  await expect(getField(page, 'Date')).toHaveValue('2026-04-03');
});

test('an abandoned sign-in drops the blocked action', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Add record').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Records');
  await submitSignIn(page, await registerAccount());
  await openTab(page, 'Home');
  await expect(getCard(page, 'No notes yet')).toBeVisible();
  await expect(getButton(page, 'Makeup lesson')).toBeHidden();
});

test('a wrong password is reported inline and the input stays', async ({ page, allowErrors }) => {
  allowErrors(/400.*signInWithPassword/);
  const { email } = await registerAccount();
  await launchApp(page, '/sign-in');
  await submitCredentials(page, { email, password: generateCredentials().password });
  await expect(page.getByRole('alert')).toContainText(/email or password/i);
  await expect(getField(page, 'Email')).toHaveValue(email);
});

test('a first sign-in while offline asks for a connection', async ({ page }) => {
  await launchApp(page, '/sign-in');
  await enableAirplaneMode(page);
  await submitCredentials(page, generateCredentials());
  await expect(getVisibleText(page, 'Connect to sign in')).toBeVisible();
});

test('the cached sign-in opens and saves the journal offline', async ({ page, allowErrors }) => {
  allowErrors(/ERR_INTERNET_DISCONNECTED/);
  await startSignedIn(page);
  await enableAirplaneMode(page);
  await launchApp(page);
  await addRecord(page, 'Game', { 'Remember next time': 'Offline cue' });
  await expect(getCard(page, 'Offline cue')).toBeVisible();
});

test('a slow sign-in times out after 15 seconds and can be retried', async ({ page }) => {
  await page.clock.install();
  await launchApp(page, '/sign-in');
  await page.route(/signInWithPassword/, () => undefined, { times: 1 });
  const request = page.waitForRequest(/signInWithPassword/);
  await submitCredentials(page, await registerAccount());
  await request;
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await page.clock.fastForward(15_000);
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Add record')).toBeVisible();
});

test('a password reset sends a link', async ({ page, request }) => {
  const { email } = await registerAccount();
  await launchApp(page, '/sign-in');
  await getButton(page, 'Forgot password?').click();
  await fillFields(page, { Email: email });
  await getButton(page, 'Send reset link').click();
  await expect(page.getByRole('status')).toContainText('a reset link is on its way');
  const response = await request.get(
    `${getAuthUrl(ACTIVE_SUITE)}/emulator/v1/projects/${ACTIVE_SUITE.projectId}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

test('two accounts on one phone each see only their own record and draft', async ({ page }) => {
  const firstAccount = await startSignedIn(page);
  await addRecord(page, 'Game', { 'Remember next time': 'Private cue' });
  await openForm(page, 'Game');
  await fillFields(page, { 'What happened': 'Private draft' });
  await expect.poll(() => readDraftText(page)).toContain('Private draft');
  await launchApp(page, '/settings');
  await answerDialog(page, 'Later');
  await getButton(page, 'Sign out').click();

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, await registerAccount());
  await openTab(page, 'Home');
  await expect(getCard(page, 'No notes yet')).toBeVisible();
  await openTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await signIn(page, firstAccount);
  await answerDialog(page, 'Resume');
  await expect(getField(page, 'What happened')).toHaveValue('Private draft');
  await expect(getVisibleText(page, 'Private cue')).toBeVisible();
});
