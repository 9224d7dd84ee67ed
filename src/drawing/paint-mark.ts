import type { SkCanvas } from '@shopify/react-native-skia';

import type { Stroke } from '../core/drawings';
import { toVector } from './canvas-geometry';
import { createLinePaint, paintDisc, paintPath } from './paint-shapes';
import { BALL_COLOR, MARK_HALO_COLOR } from './palette';

// Each mark is painted inside the unit circle. The shapes differ, so colour is never the only cue.

const ORIGIN = { x: 0, y: 0 };

function paintOurSide(canvas: SkCanvas, color: string): void {
  'worklet';
  paintDisc(canvas, ORIGIN, 1, MARK_HALO_COLOR);
  paintDisc(canvas, ORIGIN, 0.84, color);
}

function paintTheirSide(canvas: SkCanvas, color: string): void {
  'worklet';
  paintDisc(canvas, ORIGIN, 0.94, color);
  paintDisc(canvas, ORIGIN, 0.76, MARK_HALO_COLOR);
  const paint = createLinePaint(color, 0.22);
  canvas.drawLine(-0.3, -0.3, 0.3, 0.3, paint);
  canvas.drawLine(-0.3, 0.3, 0.3, -0.3, paint);
  paint.dispose();
}

function paintBall(canvas: SkCanvas, color: string): void {
  'worklet';
  paintDisc(canvas, ORIGIN, 0.62, color);
  paintDisc(canvas, ORIGIN, 0.51, BALL_COLOR);
  const paint = createLinePaint(color, 0.07);
  paintPath(canvas, paint, (builder) => {
    builder.moveTo(-0.12, -0.52);
    builder.quadTo(-0.02, -0.02, -0.53, 0.06);
    builder.moveTo(0.12, 0.52);
    builder.quadTo(0.02, 0.02, 0.53, -0.06);
  });
  paint.dispose();
}

/** Paints the mark for `stroke.tool` at the first point of `stroke`. */
export function paintMark(canvas: SkCanvas, stroke: Stroke): void {
  'worklet';
  const center = toVector(stroke.points[0]!);
  const radius = 0.026 + 1.1 * stroke.width;
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.scale(radius, radius);
  if (stroke.tool === 'ourSide') paintOurSide(canvas, stroke.color);
  else if (stroke.tool === 'theirSide') paintTheirSide(canvas, stroke.color);
  else paintBall(canvas, stroke.color);
  canvas.restore();
}
