import { Skia, StrokeCap } from '@shopify/react-native-skia';

import { toVector } from './canvas-geometry';
import {
  BASELINE_Y,
  COURT_LINES,
  DOUBLES_SIDELINE_X,
  GROUND_WIDTH,
  NET_POST_X,
} from './court-geometry';
import { createFillPaint, createLinePaint, paintDisc, type PaintTarget } from './paint-shapes';
import { NET_COLOR, SURFACE_COLORS } from './palette';

// In metres, and wider than regulation so that they stay visible in a thumbnail.
const LINE_WIDTH = 0.12;
const NET_POST_RADIUS = 0.18;

function paintPlayingArea(target: PaintTarget): void {
  'worklet';
  const paint = createFillPaint(target, SURFACE_COLORS.court);
  target.canvas.drawRect(
    {
      x: -DOUBLES_SIDELINE_X,
      y: -BASELINE_Y,
      width: 2 * DOUBLES_SIDELINE_X,
      height: 2 * BASELINE_Y,
    },
    paint,
  );
  paint.dispose();
}

function paintLines(target: PaintTarget): void {
  'worklet';
  const paint = createLinePaint(target, SURFACE_COLORS.courtLine, LINE_WIDTH);
  paint.setStrokeCap(StrokeCap.Square);
  for (const [x1, y1, x2, y2] of COURT_LINES) target.canvas.drawLine(x1, y1, x2, y2, paint);
  paint.dispose();
}

function paintNet(target: PaintTarget): void {
  'worklet';
  const paint = createLinePaint(target, NET_COLOR, LINE_WIDTH);
  target.canvas.drawLine(-NET_POST_X, 0, NET_POST_X, 0, paint);
  paint.dispose();
  paintDisc(target, { x: -NET_POST_X, y: 0 }, NET_POST_RADIUS, NET_COLOR);
  paintDisc(target, { x: NET_POST_X, y: 0 }, NET_POST_RADIUS, NET_COLOR);
}

/** `target.canvas` must be scaled to canvas units. */
export function paintCourt(target: PaintTarget): void {
  'worklet';
  const center = toVector([0.5, 0.5]);
  target.canvas.drawColor(Skia.Color(SURFACE_COLORS.surround));
  target.canvas.save();
  target.canvas.translate(center.x, center.y);
  target.canvas.scale(1 / GROUND_WIDTH, 1 / GROUND_WIDTH);
  paintPlayingArea(target);
  paintLines(target);
  paintNet(target);
  target.canvas.restore();
}
