import { Skia } from '@shopify/react-native-skia';

import { createInkRasterizer } from '../../src/drawing/ink-rasterizer';
import { buildStroke } from './drawing-pixels';

const pen = buildStroke('pen', [-4, -4], [4, 4]);
const eraser = buildStroke('eraser', [-4, 4], [4, -4]);
const shot = buildStroke('shot', [0, 10], [0, -10]);

/** Rasterizes each stroke list in turn and returns the last image, encoded. */
function rasterizeInOrder(...strokeLists) {
  const rasterizer = createInkRasterizer(200);
  return strokeLists.map((strokes) => rasterizer.rasterizeStrokes(strokes).encodeToBase64()).at(-1);
}

test.each([
  ['an appended eraser stroke', [pen], [pen, eraser]],
  ['an undone eraser stroke', [pen, eraser], [pen]],
  ['a replaced stroke', [pen, eraser], [pen, shot]],
  ['a clear', [pen, shot], []],
])('after %s the image equals a full repaint', (_name, previousStrokes, strokes) => {
  const image = rasterizeInOrder(previousStrokes, strokes);

  expect(image).toBe(rasterizeInOrder(strokes));
  expect(image).not.toBe(rasterizeInOrder(previousStrokes));
});

test('appending the 200th stroke builds one path', () => {
  const rasterizer = createInkRasterizer(200);
  rasterizer.rasterizeStrokes(Array(199).fill(pen));
  const makePathBuilder = jest.spyOn(Skia.PathBuilder, 'Make');

  rasterizer.rasterizeStrokes(Array(200).fill(pen));

  expect(makePathBuilder).toHaveBeenCalledTimes(1);
});
