import { CENTER, DOT_SKETCH, expectColor, getPicture, openSavedGame } from './drawing-helpers';
import { expect, expectAccessible, getButton, readStoredPngs, test } from './support';

test('a missing PNG is painted again from its strokes', async ({ page }) => {
  await openSavedGame(page, DOT_SKETCH);
  await expect(getPicture(page)).toBeVisible();
  const [drawingId] = Object.keys(await readStoredPngs(page));
  await page.evaluate((id) => courtjot.services.drawingStore.remove(id), drawingId);

  await page.reload();

  await expectColor(getPicture(page), CENTER, 'red');
});

test('a picture that cannot be read offers a retry', async ({ page, allowErrors }) => {
  allowErrors(/Read failed/);
  await openSavedGame(page, DOT_SKETCH);
  await getButton(page, 'Back').click();
  const restoreReads = await page.evaluateHandle(() => {
    const { drawingStore, storage } = courtjot.services;
    const { get } = drawingStore;
    const { getItem } = storage;
    drawingStore.get = storage.getItem = () => Promise.reject(new Error('Read failed'));
    return () => {
      drawingStore.get = get;
      storage.getItem = getItem;
    };
  });

  await page.getByRole('button', { name: /Court 7/ }).click();
  await expect(page.getByText('Could not load the drawing')).toBeVisible();
  await restoreReads.evaluate((restore) => restore());
  await getButton(page, 'Try again').click();

  await expectColor(getPicture(page), CENTER, 'red');
});

test('the picture and the thumbnail have no accessibility violations', async ({ page }) => {
  await openSavedGame(page, DOT_SKETCH);
  await expect(getPicture(page)).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Edit').click();
  await getButton(page, 'Edit drawing').scrollIntoViewIfNeeded();
  await expectAccessible(page);
});
