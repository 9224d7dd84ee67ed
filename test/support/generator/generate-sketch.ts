import type { Point, Sketch, Stroke, StrokeTool } from '../../../src/core/drawings';
import { INK_COLORS, STROKE_WIDTHS } from '../../../src/drawing/palette';
import type { Random } from './random';

const POINT_COUNTS = { shot: 2, run: 2, ourSide: 1, theirSide: 1, ball: 1, eraser: 10 };
const TOOLS = Object.keys(POINT_COUNTS) as StrokeTool[];

const roundCoordinate = (value: number) => Math.round(value * 1000) / 1000;

/** Samples a random quadratic Bézier curve. */
function generatePoints(random: Random, pointCount: number): Point[] {
  function createAxis() {
    const nextCoordinate = () => 0.1 + 0.8 * random.nextFraction();
    const [start, control, end] = [nextCoordinate(), nextCoordinate(), nextCoordinate()];
    return (t: number) => (1 - t) ** 2 * start + 2 * t * (1 - t) * control + t ** 2 * end;
  }
  const [getX, getY] = [createAxis(), createAxis()];
  return Array.from({ length: pointCount }, (_, index) => {
    const t = index / Math.max(1, pointCount - 1);
    return [roundCoordinate(getX(t)), roundCoordinate(getY(t))];
  });
}

function generateStroke(random: Random): Stroke {
  const tool = random.nextBoolean(0.6) ? random.pickItem(TOOLS) : undefined;
  return {
    color: random.pickItem(Object.values(INK_COLORS)),
    width: random.pickItem(Object.values(STROKE_WIDTHS)),
    points: generatePoints(random, tool ? POINT_COUNTS[tool] : random.nextInteger(20, 60)),
    ...(tool && { tool }),
  };
}

export function generateSketch(random: Random): Sketch {
  return {
    background: random.nextBoolean(0.85) ? 'court' : 'blank',
    strokes: Array.from({ length: random.nextInteger(5, 20) }, () => generateStroke(random)),
  };
}
