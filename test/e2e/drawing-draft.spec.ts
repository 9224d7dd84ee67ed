import {
  beginStroke,
  CENTER,
  DOT_SKETCH,
  drawStroke,
  editSavedSketch,
  expectColor,
  getCanvas,
  getOption,
  getPicture,
  LEFT,
  openNewForm,
  openPad,
  RIGHT,
  tapCanvas,
} from './drawing-helpers';
import { expect, fillFields, getButton, getField, launchApp, test } from './support';

/** Closes `page` without its unload handlers, relaunches the app and resumes the draft. */
async function forceQuitAndResume(page) {
  await page.close();
  const relaunchedPage = await page.context().newPage();
  await launchApp(relaunchedPage);
  await expect(relaunchedPage.getByText('Resume unsaved record?')).toBeVisible();
  await getButton(relaunchedPage, 'Resume').click();
  return relaunchedPage;
}

test('acceptance 8: Resume restores the fields and strokes after a force-quit', async ({
  page,
}) => {
  await openNewForm(page, 'Game');
  await fillFields(page, { Place: 'Riverside', 'Remember next time': 'Poach early' });
  await openPad(page);
  await getOption(page, 'Blank').click();
  await getOption(page, 'Red').click();
  await drawStroke(page, LEFT, RIGHT);
  await beginStroke(page, [0.3, 0.2], [0.7, 0.2]);

  const resumedPage = await forceQuitAndResume(page);

  await expect(getField(resumedPage, 'Place')).toHaveValue('Riverside');
  await expect(getField(resumedPage, 'Remember next time')).toHaveValue('Poach early');
  await getButton(resumedPage, 'Edit drawing').click();
  await expectColor(getCanvas(resumedPage), CENTER, 'red');
  await expect(getOption(resumedPage, 'Blank')).toBeChecked();
});

test('Resume restores an edit of a saved drawing, including an undo', async ({ page }) => {
  await editSavedSketch(page, DOT_SKETCH);
  await tapCanvas(page, LEFT);
  await tapCanvas(page, RIGHT);
  await getButton(page, 'Undo').click();
  await expectColor(getCanvas(page), RIGHT, 'court');

  const resumedPage = await forceQuitAndResume(page);
  await getButton(resumedPage, 'Save').click();

  await expectColor(getPicture(resumedPage), LEFT, 'navy');
  await expectColor(getPicture(resumedPage), CENTER, 'red');
  await expectColor(getPicture(resumedPage), RIGHT, 'court');
});
