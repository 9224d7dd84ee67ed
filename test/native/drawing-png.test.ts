import { BALL_COLOR, INK_COLORS, MARK_HALO_COLOR, SURFACE_COLORS } from '../../src/drawing/palette';
import { renderSketchPng } from '../../src/drawing/render-png';
import { buildStroke, INK, readColor, renderImage } from './drawing-pixels';

const { court, courtLine, paper } = SURFACE_COLORS;

describe('the pen', () => {
  test('leaves ink along its path and nowhere beside it', () => {
    const image = renderImage('court', [buildStroke('pen', [2, 2], [2, 5], [2, 9])]);

    expect([2, 5, 9].map((y) => readColor(image, [2, y]))).toEqual([INK, INK, INK]);
    expect([1.7, 2.3].map((x) => readColor(image, [x, 5]))).toEqual([court, court]);
  });

  test('leaves a dot from one tap', () => {
    const image = renderImage('blank', [buildStroke('pen', [2, 3])]);

    expect([1.7, 2, 2.3].map((x) => readColor(image, [x, 3]))).toEqual([paper, INK, paper]);
  });
});

describe('the eraser', () => {
  const penStroke = buildStroke('pen', [2, 4], [2, 9]);
  const eraserStroke = buildStroke('eraser', [-4, 6.4], [4, 6.4]);

  test('removes only the ink that it crosses', () => {
    const image = renderImage('court', [penStroke, eraserStroke]);

    expect([4.5, 6, 6.4].map((y) => readColor(image, [2, y]))).toEqual([INK, court, courtLine]);
  });

  test.each(['court', 'blank'])('leaves every pixel of the %s background intact', (background) => {
    const strokes = [buildStroke('pen', [-3, 6.4], [3, 6.4]), eraserStroke];

    expect(renderSketchPng({ background, strokes })).toBe(
      renderSketchPng({ background, strokes: [] }),
    );
  });

  test('does not affect later ink', () => {
    expect(readColor(renderImage('court', [eraserStroke, penStroke]), [2, 6.4])).toBe(INK);
  });
});

describe('an arrow', () => {
  const renderArrow = (tool) => renderImage('blank', [buildStroke(tool, [-5, 0], [5, 0])]);

  test.each([
    ['shot', 'solid', [INK]],
    ['run', 'dashed', [INK, paper]],
  ])('for a %s is %s', (tool, _style, expectedColors) => {
    const image = renderArrow(tool);
    const colors = Array.from({ length: 40 }, (_, index) => readColor(image, [-index / 10, 0]));

    expect(new Set(colors)).toEqual(new Set(expectedColors));
  });

  test.each(['shot', 'run'])('for a %s has its head at the last point', (tool) => {
    const image = renderArrow(tool);

    expect([-4.3, 4.3].map((x) => readColor(image, [x, 0.22]))).toEqual([paper, INK]);
  });
});

test.each([
  ['ourSide', [INK, INK]],
  ['theirSide', [INK, MARK_HALO_COLOR]],
  ['ball', [BALL_COLOR, INK]],
])('the %s mark differs from the others in the same ink', (tool, expectedColors) => {
  const image = renderImage('court', [buildStroke(tool, [2, 3])]);

  expect([2, 2.41].map((x) => readColor(image, [x, 3]))).toEqual(expectedColors);
});

test('a stroke with no points paints nothing', () => {
  expect(renderSketchPng({ background: 'court', strokes: [buildStroke('shot')] })).toBe(
    renderSketchPng({ background: 'court', strokes: [] }),
  );
});

test('20 strokes across the whole court take less than 60 KB', () => {
  const strokes = Array.from({ length: 20 }, (_, row) => {
    const positions = Array.from({ length: 40 }, (_, column) => [
      column / 3 - 6.5,
      1.2 * row - 12 + Math.sin(column / 6 + row),
    ]);
    return { ...buildStroke('pen', ...positions), color: Object.values(INK_COLORS)[row % 4] };
  });

  const png = renderSketchPng({ background: 'court', strokes });

  expect(Buffer.byteLength(png, 'base64')).toBeLessThan(60_000);
});
