import type { Point } from '../core/drawings';
import { getCanvasHeight, toPoint } from './canvas-geometry';

// All lengths are in metres. The origin is the centre of the net, and y grows toward our baseline.

/** The ground that the canvas width covers. It leaves 2.5 m behind each baseline. */
export const GROUND_WIDTH = 19.2;

export const BASELINE_Y = 23.77 / 2;
export const SERVICE_LINE_Y = 6.4;
export const DOUBLES_SIDELINE_X = 10.97 / 2;
const SINGLES_SIDELINE_X = 8.23 / 2;
export const NET_POST_X = DOUBLES_SIDELINE_X + 0.914;

// A regulation centre mark, 0.1 m, would be hidden by the baseline on a phone.
const CENTER_MARK_LENGTH = 0.35;

type Segment = [x1: number, y1: number, x2: number, y2: number];

export const COURT_LINES: Segment[] = [
  [0, -SERVICE_LINE_Y, 0, SERVICE_LINE_Y],
  ...[-1, 1].flatMap((sign): Segment[] => [
    [-DOUBLES_SIDELINE_X, sign * BASELINE_Y, DOUBLES_SIDELINE_X, sign * BASELINE_Y],
    [-SINGLES_SIDELINE_X, sign * SERVICE_LINE_Y, SINGLES_SIDELINE_X, sign * SERVICE_LINE_Y],
    [sign * DOUBLES_SIDELINE_X, -BASELINE_Y, sign * DOUBLES_SIDELINE_X, BASELINE_Y],
    [sign * SINGLES_SIDELINE_X, -BASELINE_Y, sign * SINGLES_SIDELINE_X, BASELINE_Y],
    [0, sign * BASELINE_Y, 0, sign * (BASELINE_Y - CENTER_MARK_LENGTH)],
  ]),
];

/** The stored point at the court position (`x`, `y`). */
export function getCourtPoint(x: number, y: number): Point {
  return toPoint(
    { x: x + GROUND_WIDTH / 2, y: y + getCanvasHeight(GROUND_WIDTH) / 2 },
    GROUND_WIDTH,
  );
}
