import type { Locator, Page } from '@playwright/test';

import type { Point, Sketch } from '../../src/core/drawings';
import { BALL_COLOR, INK_COLORS, SURFACE_COLORS } from '../../src/drawing/palette';
import { buildGame } from '../support/builders';
import { expect, getButton, startSignedIn } from './support';

const NAMED_COLORS = Object.entries({ ...INK_COLORS, ...SURFACE_COLORS, ball: BALL_COLOR });

// Three points in a row across our backcourt, clear of every line.
export const LEFT: Point = [0.35, 0.8];
export const CENTER: Point = [0.5, 0.8];
export const RIGHT: Point = [0.65, 0.8];

/** One red dot at `CENTER`. */
export const DOT_SKETCH: Sketch = {
  background: 'court',
  strokes: [{ color: INK_COLORS.red, width: 0.02, points: [CENTER] }],
};

export const getCanvas = (page: Page) => page.getByRole('img', { name: 'Drawing canvas' });
export const getPicture = (page: Page) => page.getByRole('img', { name: 'Drawing', exact: true });
export const getOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true });

export async function toPagePosition(element: Locator, [x, y]: Point) {
  const box = await element.boundingBox();
  return { x: box.x + x * box.width, y: box.y + y * box.height };
}

/** Presses at `start` and moves to `end` without releasing. */
export async function beginStroke(page: Page, start: Point, end: Point) {
  const from = await toPagePosition(getCanvas(page), start);
  const to = await toPagePosition(getCanvas(page), end);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
}

export async function drawStroke(page: Page, start: Point, end: Point) {
  await beginStroke(page, start, end);
  await page.mouse.up();
}

export async function tapCanvas(page: Page, point: Point) {
  const { x, y } = await toPagePosition(getCanvas(page), point);
  await page.touchscreen.tap(x, y);
}

async function readScreenPixel(element: Locator, point: Point) {
  await element.evaluate((node) => node.scrollIntoView({ block: 'center' }));
  const clip = { ...(await toPagePosition(element, point)), width: 1, height: 1 };
  const png = await element.page().screenshot({ clip });
  return element.page().evaluate(
    async (bytes) => {
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context.drawImage(await createImageBitmap(new Blob([new Uint8Array(bytes)])), 0, 0);
      return [...context.getImageData(0, 0, 1, 1).data];
    },
    [...png],
  );
}

/** Anti-aliasing and image scaling move a pixel slightly off its palette colour. */
function findNearestColorName(pixel: number[]) {
  const distances = NAMED_COLORS.map(([, hexColor]) => {
    const channels = [...Buffer.from(hexColor.slice(1), 'hex')];
    return Math.hypot(...channels.map((channel, index) => channel - pixel[index]));
  });
  return NAMED_COLORS[distances.indexOf(Math.min(...distances))][0];
}

export async function expectColor(element: Locator, point: Point, colorName: string) {
  await expect
    .poll(async () => findNearestColorName(await readScreenPixel(element, point)))
    .toBe(colorName);
}

export async function openNewForm(page: Page, typeLabel: string) {
  await startSignedIn(page);
  await getButton(page, 'Add record').click();
  await getButton(page, typeLabel).click();
}

/** Ends on the detail of a saved game that has `sketch`. */
export async function openSavedGame(page: Page, sketch: Sketch) {
  await startSignedIn(page, {
    records: [buildGame({ place: 'Court 7', drawingId: 'sketch' })],
    sketches: new Map([['sketch', sketch]]),
  });
  await page.getByRole('button', { name: /Court 7/ }).click();
}

export async function openPad(page: Page, buttonName = 'Draw') {
  await getButton(page, buttonName).click();
  await expectColor(getCanvas(page), [0.05, 0.5], 'surround');
}

export async function editSavedSketch(page: Page, sketch: Sketch) {
  await openSavedGame(page, sketch);
  await getButton(page, 'Edit').click();
  await openPad(page, 'Edit drawing');
}
