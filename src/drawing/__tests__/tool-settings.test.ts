import { INK_COLORS, STROKE_WIDTHS } from '../palette';
import { DEFAULT_TOOL_SETTINGS, getStrokeStyle, selectInk, selectWidth } from '../tool-settings';

test('a pen stroke has the selected ink and width, and no tool', () => {
  const settings = selectWidth(selectInk(DEFAULT_TOOL_SETTINGS, 'red'), 'thick');
  expect(getStrokeStyle(settings)).toStrictEqual({
    color: INK_COLORS.red,
    width: STROKE_WIDTHS.thick,
  });
});

test("selecting the pen's ink leaves another tool's ink unchanged", () => {
  const settings = selectInk(DEFAULT_TOOL_SETTINGS, 'purple');
  expect(getStrokeStyle({ ...settings, tool: 'theirSide' }).color).toBe(INK_COLORS.red);
});

test('selecting an ink while erasing returns to the pen', () => {
  const settings = selectInk({ ...DEFAULT_TOOL_SETTINGS, tool: 'eraser' }, 'blue');
  expect(getStrokeStyle(settings)).toEqual({ color: INK_COLORS.blue, width: STROKE_WIDTHS.medium });
});

test('the thinnest eraser is wider than the thickest pen', () => {
  const settings = selectWidth({ ...DEFAULT_TOOL_SETTINGS, tool: 'eraser' }, 'thin');
  expect(getStrokeStyle(settings).width).toBeGreaterThan(STROKE_WIDTHS.thick);
});
