import {
  CENTER,
  drawStroke,
  expectColor,
  getCanvas,
  getOption,
  LEFT,
  openNewForm,
  openPad,
  RIGHT,
  tapCanvas,
} from './drawing-helpers';
import { expect, expectAccessible, getButton, test } from './support';

const SERVICE_LINE_Y = 0.722;

test.beforeEach(async ({ page }) => {
  await openNewForm(page, 'Game');
  await openPad(page);
});

test('the pen draws in each of the four inks', async ({ page }) => {
  for (const ink of ['Red', 'Blue', 'Purple', 'Navy']) {
    await getOption(page, ink).click();
    await drawStroke(page, LEFT, RIGHT);
    await expectColor(getCanvas(page), CENTER, ink.toLowerCase());
  }
});

test('a thick stroke shows beside a thin one drawn over it', async ({ page }) => {
  await getOption(page, 'Thick').click();
  await drawStroke(page, LEFT, RIGHT);
  await getOption(page, 'Thin').click();
  await getOption(page, 'Red').click();
  await drawStroke(page, LEFT, RIGHT);

  await expectColor(getCanvas(page), CENTER, 'red');
  await expectColor(getCanvas(page), [0.5, 0.8045], 'navy');
});

test('a tap places each mark in its own colour', async ({ page }) => {
  for (const [tool, point, colorName] of [
    ['Us', LEFT, 'blue'],
    ['Them', CENTER, 'red'],
    ['Ball', RIGHT, 'ball'],
  ]) {
    await getOption(page, tool).click();
    await tapCanvas(page, point);
    await expectColor(getCanvas(page), point, colorName);
  }
});

test('the eraser leaves the blank note clean and the service line whole', async ({ page }) => {
  const captureBackground = async (name, colorName) => {
    await getOption(page, name).click();
    await expectColor(getCanvas(page), CENTER, colorName);
    return getCanvas(page).screenshot();
  };
  const emptyBlank = await captureBackground('Blank', 'paper');
  const emptyCourt = await captureBackground('Court', 'court');
  await drawStroke(page, [0.35, SERVICE_LINE_Y], [0.65, SERVICE_LINE_Y]);
  await expectColor(getCanvas(page), [0.4, SERVICE_LINE_Y], 'navy');

  await getOption(page, 'Eraser').click();
  await drawStroke(page, [0.3, SERVICE_LINE_Y], [0.7, SERVICE_LINE_Y]);

  expect(emptyBlank.equals(await captureBackground('Blank', 'paper'))).toBe(true);
  expect(emptyCourt.equals(await captureBackground('Court', 'court'))).toBe(true);
});

test('Undo removes a stroke and Redo restores it', async ({ page }) => {
  await drawStroke(page, LEFT, RIGHT);

  await getButton(page, 'Undo').click();
  await expectColor(getCanvas(page), CENTER, 'court');
  await getButton(page, 'Redo').click();
  await expectColor(getCanvas(page), CENTER, 'navy');
});

test('Clear can be undone', async ({ page }) => {
  await drawStroke(page, LEFT, RIGHT);

  await getButton(page, 'Clear').click();
  await expectColor(getCanvas(page), CENTER, 'court');
  await getButton(page, 'Undo').click();
  await expectColor(getCanvas(page), CENTER, 'navy');
});

test('the ink keeps its position when the window is resized', async ({ page }) => {
  await drawStroke(page, LEFT, RIGHT);

  await page.setViewportSize({ width: 360, height: 640 });

  await expect.poll(async () => (await getCanvas(page).boundingBox()).width).toBeLessThan(300);
  await expectColor(getCanvas(page), CENTER, 'navy');
});

test('every control is on screen and 44 points wide at 320x568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(async () => (await getButton(page, 'Done').boundingBox())?.width).toBe(44);
  const controls = page.getByRole('radio').or(page.getByRole('button'));

  await expect(controls).toHaveCount(21);
  for (const control of await controls.all()) {
    await expect(control).toBeInViewport({ ratio: 1 });
    const { width, height } = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});

test('the pad has no accessibility violations', async ({ page }) => {
  await drawStroke(page, LEFT, RIGHT);

  await expectAccessible(page);
});
