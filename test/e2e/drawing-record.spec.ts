import {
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
  openSavedGame,
  RIGHT,
  tapCanvas,
} from './drawing-helpers';
import { expect, fillFields, getButton, listStoredKeys, readStoredPngs, test } from './support';

async function finishAndSave(page) {
  await getButton(page, 'Done').click();
  await getButton(page, 'Save').click();
}

async function countStoredDrawings(page) {
  const rowKeys = (await listStoredKeys(page)).filter((key) => key.includes('/drawing/'));
  return { rowCount: rowKeys.length, pngCount: Object.keys(await readStoredPngs(page)).length };
}

test('acceptance 9: a drawing is saved and deleted with its tournament', async ({ page }) => {
  await openNewForm(page, 'Tournament');
  await fillFields(page, { 'Tournament name': 'Spring Open' });
  await openPad(page);
  await drawStroke(page, LEFT, RIGHT);
  await finishAndSave(page);

  await expectColor(getPicture(page), CENTER, 'navy');
  await expectColor(getPicture(page), [0.4, 0.2], 'court');
  expect(await countStoredDrawings(page)).toEqual({ rowCount: 1, pngCount: 1 });

  await getButton(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Spring Open')).toHaveCount(0);
  await expect.poll(() => countStoredDrawings(page)).toEqual({ rowCount: 0, pngCount: 0 });
});

test('one tap is a dot on the pad, in the picture and on editing again', async ({ page }) => {
  await openNewForm(page, 'Game');
  await openPad(page);

  await tapCanvas(page, CENTER);
  await expectColor(getCanvas(page), CENTER, 'navy');
  await finishAndSave(page);
  await expectColor(getPicture(page), CENTER, 'navy');
  await getButton(page, 'Edit').click();
  await openPad(page, 'Edit drawing');
  await expectColor(getCanvas(page), CENTER, 'navy');
});

test('Cancel restores the strokes and the background', async ({ page }) => {
  await editSavedSketch(page, DOT_SKETCH);
  await drawStroke(page, LEFT, RIGHT);
  await getOption(page, 'Blank').click();

  await getButton(page, 'Cancel').click();
  await openPad(page, 'Edit drawing');

  await expectColor(getCanvas(page), CENTER, 'red');
  await expectColor(getCanvas(page), LEFT, 'court');
});

test('Done with no strokes leaves the record without a drawing', async ({ page }) => {
  await editSavedSketch(page, DOT_SKETCH);

  await getButton(page, 'Clear').click();
  await finishAndSave(page);

  await expect.poll(() => countStoredDrawings(page)).toEqual({ rowCount: 0, pngCount: 0 });
});

test("removing the form's thumbnail deletes the drawing on Save", async ({ page }) => {
  await openSavedGame(page, DOT_SKETCH);
  await getButton(page, 'Edit').click();
  await expectColor(page.getByRole('img', { name: 'Drawing thumbnail' }), LEFT, 'court');

  await getButton(page, 'Remove drawing').click();
  await getButton(page, 'Remove').click();
  await getButton(page, 'Save').click();

  await expect.poll(() => countStoredDrawings(page)).toEqual({ rowCount: 0, pngCount: 0 });
});

test('a failed PNG write keeps the old picture and the edit', async ({ page, allowErrors }) => {
  allowErrors(/No space left/);
  await editSavedSketch(page, DOT_SKETCH);
  const originalPngs = await readStoredPngs(page);
  await page.evaluate(() => {
    const { drawingStore } = courtjot.services;
    const { put } = drawingStore;
    drawingStore.put = async () => {
      drawingStore.put = put;
      throw new Error('No space left on device');
    };
  });

  await drawStroke(page, LEFT, RIGHT);
  await finishAndSave(page);

  await expect(page.getByText('Could not save drawing')).toBeVisible();
  expect(await readStoredPngs(page)).toEqual(originalPngs);
  await getButton(page, 'Save').click();
  await expectColor(getPicture(page), CENTER, 'navy');
});
