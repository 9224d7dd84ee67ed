import { Skia, StrokeCap, type SkCanvas } from '@shopify/react-native-skia';

import { toVector } from './canvas-geometry';
import {
  BASELINE_Y,
  COURT_LINES,
  DOUBLES_SIDELINE_X,
  GROUND_WIDTH,
  NET_POST_X,
} from './court-geometry';
import { createFillPaint, createLinePaint, paintDisc } from './paint-shapes';
import { NET_COLOR, SURFACE_COLORS } from './palette';

// In metres, and wider than regulation so that they stay visible in a thumbnail.
const LINE_WIDTH = 0.12;
const NET_POST_RADIUS = 0.18;

function paintPlayingArea(canvas: SkCanvas): void {
  'worklet';
  const paint = createFillPaint(SURFACE_COLORS.court);
  canvas.drawRect(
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

function paintLines(canvas: SkCanvas): void {
  'worklet';
  const paint = createLinePaint(SURFACE_COLORS.courtLine, LINE_WIDTH);
  paint.setStrokeCap(StrokeCap.Square);
  for (const [x1, y1, x2, y2] of COURT_LINES) canvas.drawLine(x1, y1, x2, y2, paint);
  paint.dispose();
}

function paintNet(canvas: SkCanvas): void {
  'worklet';
  const paint = createLinePaint(NET_COLOR, LINE_WIDTH);
  canvas.drawLine(-NET_POST_X, 0, NET_POST_X, 0, paint);
  paint.dispose();
  paintDisc(canvas, { x: -NET_POST_X, y: 0 }, NET_POST_RADIUS, NET_COLOR);
  paintDisc(canvas, { x: NET_POST_X, y: 0 }, NET_POST_RADIUS, NET_COLOR);
}

/** `canvas` must be scaled to canvas units. */
export function paintCourt(canvas: SkCanvas): void {
  'worklet';
  const center = toVector([0.5, 0.5]);
  canvas.drawColor(Skia.Color(SURFACE_COLORS.surround));
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.scale(1 / GROUND_WIDTH, 1 / GROUND_WIDTH);
  paintPlayingArea(canvas);
  paintLines(canvas);
  paintNet(canvas);
  canvas.restore();
}
