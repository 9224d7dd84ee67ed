import type { Stroke } from '../core/drawings';
import { toVector } from './canvas-geometry';
import { createLinePaint, paintDisc, paintPath, type PaintTarget } from './paint-shapes';
import { BALL_COLOR, MARK_HALO_COLOR } from './palette';

// Each mark is painted inside the unit circle. The shapes differ, so colour is never the only cue.

const ORIGIN = { x: 0, y: 0 };

function paintOurSide(target: PaintTarget, color: string): void {
  'worklet';
  paintDisc(target, ORIGIN, 1, MARK_HALO_COLOR);
  paintDisc(target, ORIGIN, 0.84, color);
}

function paintTheirSide(target: PaintTarget, color: string): void {
  'worklet';
  paintDisc(target, ORIGIN, 0.94, color);
  paintDisc(target, ORIGIN, 0.76, MARK_HALO_COLOR);
  const paint = createLinePaint(target, color, 0.22);
  target.canvas.drawLine(-0.3, -0.3, 0.3, 0.3, paint);
  target.canvas.drawLine(-0.3, 0.3, 0.3, -0.3, paint);
  paint.dispose();
}

function paintBall(target: PaintTarget, color: string): void {
  'worklet';
  paintDisc(target, ORIGIN, 0.62, color);
  paintDisc(target, ORIGIN, 0.51, BALL_COLOR);
  const paint = createLinePaint(target, color, 0.07);
  paintPath(target, paint, (builder) => {
    builder.moveTo(-0.12, -0.52);
    builder.quadTo(-0.02, -0.02, -0.53, 0.06);
    builder.moveTo(0.12, 0.52);
    builder.quadTo(0.02, 0.02, 0.53, -0.06);
  });
  paint.dispose();
}

/** Paints the mark for `stroke.tool` at the first point of `stroke`. */
export function paintMark(target: PaintTarget, stroke: Stroke): void {
  'worklet';
  const center = toVector(stroke.points[0]!);
  const radius = 0.026 + 1.1 * stroke.width;
  target.canvas.save();
  target.canvas.translate(center.x, center.y);
  target.canvas.scale(radius, radius);
  if (stroke.tool === 'ourSide') paintOurSide(target, stroke.color);
  else if (stroke.tool === 'theirSide') paintTheirSide(target, stroke.color);
  else paintBall(target, stroke.color);
  target.canvas.restore();
}
