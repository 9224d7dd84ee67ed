import { BlendMode, type SkPathBuilder } from '@shopify/react-native-skia';

import type { Point, Stroke } from '../core/drawings';
import { toVector } from './canvas-geometry';
import { createLinePaint, paintPath, type PaintTarget } from './paint-shapes';

/** Joins the midpoints of consecutive `points` with quadratic curves, which leaves no corners. */
function traceSmoothLine(builder: SkPathBuilder, points: Point[]): void {
  'worklet';
  let control = toVector(points[0]!);
  builder.moveTo(control.x, control.y);
  for (let index = 1; index < points.length; index++) {
    const next = toVector(points[index]!);
    builder.quadTo(control.x, control.y, (control.x + next.x) / 2, (control.y + next.y) / 2);
    control = next;
  }
  // For a single point this segment has zero length, and its round caps form a dot.
  builder.lineTo(control.x, control.y);
}

export function paintFreehand(target: PaintTarget, stroke: Stroke): void {
  'worklet';
  const paint = createLinePaint(target, stroke.color, stroke.width);
  if (stroke.tool === 'eraser') paint.setBlendMode(BlendMode.Clear);
  paintPath(target, paint, (builder) => traceSmoothLine(builder, stroke.points));
  paint.dispose();
}
