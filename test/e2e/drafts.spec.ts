import { buildGame } from '../support/builders';
import {
  expect,
  fillFields,
  getButton,
  getField,
  launchApp,
  openTab,
  startSignedIn,
  test,
} from './support';
import {
  answerDialog,
  buildCycleContent,
  getCard,
  getVisibleText,
  openForm,
  readDraftText,
  saveForm,
} from './support/journal';

async function typeDraft(page) {
  await fillFields(page, { 'Remember next time': 'toss higher' });
  await expect.poll(() => readDraftText(page)).toContain('toss higher');
}

test.describe('with an unsaved lesson', () => {
  test.beforeEach(async ({ page }) => {
    await startSignedIn(page, buildCycleContent(1, 4));
    await openForm(page, 'Lesson');
    await typeDraft(page);
  });

  test('Resume restores the text after a force-quit, and no session is used', async ({ page }) => {
    await launchApp(page);
    await expect(page.getByRole('dialog', { name: 'Resume unsaved record?' })).toBeVisible();
    await answerDialog(page, 'Resume');
    await expect(getField(page, 'Remember next time')).toHaveValue('toss higher');
    await expect(getVisibleText(page, 'Session 2 of 4')).toBeVisible();
  });

  test('Discard deletes the draft', async ({ page }) => {
    await launchApp(page);
    await answerDialog(page, 'Discard');
    await expect.poll(() => readDraftText(page)).toBe('');
  });

  test('Save deletes the draft', async ({ page }) => {
    await saveForm(page, { Coaching: 'Typed just before saving' });
    await expect.poll(() => readDraftText(page)).toBe('');
  });

  test('another form asks before it replaces the draft', async ({ page }) => {
    await launchApp(page, '/form/new/game');
    await answerDialog(page, 'Resume');
    await expect(page.getByRole('heading', { name: 'New lesson' })).toBeVisible();
  });

  test('leaving asks first, and "Keep editing" keeps the text', async ({ page }) => {
    await getButton(page, 'Back').click();
    await answerDialog(page, 'Keep editing');
    await expect(getField(page, 'Remember next time')).toHaveValue('toss higher');
  });

  test('leaving with Discard deletes the draft', async ({ page }) => {
    await getButton(page, 'Back').click();
    await answerDialog(page, 'Discard');
    await expect(getCard(page, 'Completed 1/4')).toBeVisible();
    expect(await readDraftText(page)).toBe('');
  });
});

test('a resumed edit updates its record instead of adding one', async ({ page }) => {
  const game = buildGame();
  await startSignedIn(page, { records: [game] });
  await launchApp(page, `/form/edit/${game.id}`);
  await typeDraft(page);
  await launchApp(page);
  await answerDialog(page, 'Resume');
  await saveForm(page);
  await getButton(page, 'Back').click();
  await expect(getCard(page, 'toss higher')).toBeVisible();
  await openTab(page, 'Records');
  await expect(getVisibleText(page, '1 record')).toBeVisible();
});

test('a syllable that is still composing survives a draft write and Save', async ({
  page,
  context,
}) => {
  await startSignedIn(page);
  await openForm(page, 'Game');
  await getField(page, 'What happened').click();
  await page.keyboard.insertText('무릎 굽히고 짧');
  const devTools = await context.newCDPSession(page);
  const setComposition = (text) =>
    devTools.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  await setComposition('ㄱ');
  await expect.poll(() => readDraftText(page)).toContain('짧ㄱ');
  await setComposition('게');
  await saveForm(page);
  await expect(getVisibleText(page, '무릎 굽히고 짧게')).toBeVisible();
});
