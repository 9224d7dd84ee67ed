import { fitCanvasWidth, toPoint } from '../canvas-geometry';
import { extendStroke, isCompleteStroke } from '../strokes';

const START = [0.1, 0.1];
const MIDDLE = [0.5, 0.2];
const END = [0.9, 0.9];

function dragThrough(tool, points) {
  return points.reduce(extendStroke, { color: '#0E1729', width: 0.01, tool, points: [START] });
}

test('toPoint rounds to 3 decimals', () => {
  expect(toPoint({ x: 100, y: 300 }, 300)).toEqual([0.333, 0.667]);
});

test('toPoint clamps a touch outside the canvas', () => {
  expect(toPoint({ x: -20, y: 900 }, 300)).toEqual([0, 1]);
});

test.each([
  [{ width: 300, height: 900 }, 300],
  [{ width: 300, height: 300 }, 200],
])('the canvas that fits in %j is %d wide', (bounds, expectedWidth) => {
  expect(fitCanvasWidth(bounds)).toBe(expectedWidth);
});

test('the pen keeps every point of a drag', () => {
  expect(dragThrough(undefined, [MIDDLE, END]).points).toEqual([START, MIDDLE, END]);
});

test('the pen skips a point next to the previous one', () => {
  expect(dragThrough(undefined, [[0.101, 0.101]]).points).toEqual([START]);
});

test.each(['shot', 'run'])('a %s arrow keeps only its endpoints', (tool) => {
  expect(dragThrough(tool, [MIDDLE, END]).points).toEqual([START, END]);
});

test('an arrow dragged back to its start is incomplete', () => {
  expect(isCompleteStroke(dragThrough('shot', [END, START]))).toBe(false);
});

test.each(['ourSide', 'theirSide', 'ball'])('the %s mark follows the pointer', (tool) => {
  expect(dragThrough(tool, [MIDDLE, END]).points).toEqual([END]);
});
