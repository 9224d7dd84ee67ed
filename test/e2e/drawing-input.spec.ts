import { MAX_DRAWING_POINT_COUNT } from '../../src/core/limits';
import {
  beginStroke,
  CENTER,
  DOT_SKETCH,
  editSavedSketch,
  expectColor,
  getCanvas,
  getOption,
  LEFT,
  openNewForm,
  openPad,
  RIGHT,
  tapCanvas,
  toPagePosition,
} from './drawing-helpers';
import { expect, getButton, test } from './support';

async function openEmptyPad(page) {
  await openNewForm(page, 'Game');
  await openPad(page);
}

/** Returns `dispatchTouch`, which takes one canvas point per finger. */
async function connectTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  return async (type, ...points) => {
    const touchPoints = await Promise.all(
      points.map(async (point, id) => ({ id, ...(await toPagePosition(getCanvas(page), point)) })),
    );
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  };
}

function installCommitCounter() {
  globalThis.commitCount = 0;
  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => globalThis.commitCount++,
  };
}

test('the stroke under the pointer is painted without a React render', async ({ page }) => {
  await page.addInitScript(installCommitCounter);
  await openEmptyPad(page);
  const readCommitCount = () => page.evaluate(() => globalThis.commitCount);
  await getCanvas(page).hover();
  const initialCount = await readCommitCount();

  await beginStroke(page, LEFT, RIGHT);
  await expectColor(getCanvas(page), CENTER, 'navy');

  expect(await readCommitCount()).toBe(initialCount);
  await page.mouse.up();
  await expect.poll(readCommitCount).toBeGreaterThan(initialCount);
});

test('a shot is straight however the finger travels', async ({ page }) => {
  const detour = [0.4, 0.6];
  await openEmptyPad(page);
  await getOption(page, 'Shot').click();
  const dispatchTouch = await connectTouchscreen(page);

  await dispatchTouch('touchStart', LEFT);
  await dispatchTouch('touchMove', detour);
  await dispatchTouch('touchMove', RIGHT);
  await dispatchTouch('touchEnd');

  await expectColor(getCanvas(page), CENTER, 'navy');
  await expectColor(getCanvas(page), [0.375, 0.7], 'court');
});

test('a second finger neither draws nor deflects the stroke', async ({ page }) => {
  const secondFinger = [0.4, 0.2];
  await openEmptyPad(page);
  const dispatchTouch = await connectTouchscreen(page);

  await dispatchTouch('touchStart', LEFT);
  await dispatchTouch('touchStart', LEFT, secondFinger);
  await dispatchTouch('touchMove', RIGHT, secondFinger);
  await dispatchTouch('touchEnd');

  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expectColor(getCanvas(page), CENTER, 'navy');
  await expectColor(getCanvas(page), secondFinger, 'court');
});

test('a touch that the system cancels leaves no ink', async ({ page }) => {
  await openEmptyPad(page);
  const dispatchTouch = await connectTouchscreen(page);
  await dispatchTouch('touchStart', LEFT);
  await dispatchTouch('touchMove', RIGHT);
  await expectColor(getCanvas(page), CENTER, 'navy');

  await dispatchTouch('touchCancel');

  await expectColor(getCanvas(page), CENTER, 'court');
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('a stroke that ends outside the canvas is kept', async ({ page }) => {
  await openEmptyPad(page);

  await beginStroke(page, [0.5, 0.75], [0.5, 1.1]);
  await page.mouse.up();

  await expect(getButton(page, 'Undo')).toBeEnabled();
  await expectColor(getCanvas(page), CENTER, 'navy');
});

test('a full drawing refuses a stroke and keeps its ink', async ({ page }) => {
  const points = Array(MAX_DRAWING_POINT_COUNT).fill(CENTER);
  await editSavedSketch(page, { ...DOT_SKETCH, strokes: [{ ...DOT_SKETCH.strokes[0], points }] });

  await tapCanvas(page, LEFT);

  await expect(page.getByText('This drawing is full.')).toBeVisible();
  await expectColor(getCanvas(page), LEFT, 'court');
  await expectColor(getCanvas(page), CENTER, 'red');
});
