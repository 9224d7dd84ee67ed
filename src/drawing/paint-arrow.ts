import { Skia } from '@shopify/react-native-skia';

import type { Stroke } from '../core/drawings';
import { toVector } from './canvas-geometry';
import { createFillPaint, createLinePaint, paintPath, type PaintTarget } from './paint-shapes';

// The shaft and head are painted with the tip at the origin and the tail on the positive x axis.

/** Where the shaft meets the head, as a fraction of the head's length. */
const NOTCH_RATIO = 0.75;

function paintShaft(target: PaintTarget, stroke: Stroke, startX: number, endX: number): void {
  'worklet';
  const paint = createLinePaint(target, stroke.color, stroke.width);
  if (stroke.tool === 'run') {
    const dashEffect = Skia.PathEffect.MakeDash([0.008 + stroke.width, 0.008 + 1.6 * stroke.width]);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  target.canvas.drawLine(startX, 0, endX, 0, paint);
  paint.dispose();
}

function paintHead(target: PaintTarget, color: string, length: number): void {
  'worklet';
  const halfWidth = 0.45 * length;
  const paint = createFillPaint(target, color);
  paintPath(target, paint, (builder) => {
    builder.moveTo(0, 0);
    builder.lineTo(length, -halfWidth);
    builder.lineTo(NOTCH_RATIO * length, 0);
    builder.lineTo(length, halfWidth);
    builder.close();
  });
  paint.dispose();
}

/** Paints a straight arrow from the first point of `stroke` to its last. */
export function paintArrow(target: PaintTarget, stroke: Stroke): void {
  'worklet';
  const tail = toVector(stroke.points[0]!);
  const tip = toVector(stroke.points[stroke.points.length - 1]!);
  const length = Math.hypot(tail.x - tip.x, tail.y - tip.y);
  const headLength = Math.min(0.022 + 2.8 * stroke.width, length);
  target.canvas.save();
  target.canvas.translate(tip.x, tip.y);
  target.canvas.rotate((Math.atan2(tail.y - tip.y, tail.x - tip.x) * 180) / Math.PI, 0, 0);
  paintShaft(target, stroke, NOTCH_RATIO * headLength, length);
  paintHead(target, stroke.color, headLength);
  target.canvas.restore();
}
