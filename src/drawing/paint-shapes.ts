import {
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkPaint,
  type SkPathBuilder,
} from '@shopify/react-native-skia';

import type { Vector } from './canvas-geometry';

export interface PaintTarget {
  canvas: SkCanvas;
  antiAlias: boolean;
}

/** The caller disposes the paint. */
export function createFillPaint(target: PaintTarget, color: string): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(target.antiAlias);
  paint.setColor(Skia.Color(color));
  return paint;
}

/** The caller disposes the paint. */
export function createLinePaint(target: PaintTarget, color: string, width: number): SkPaint {
  'worklet';
  const paint = createFillPaint(target, color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function paintDisc(
  target: PaintTarget,
  center: Vector,
  radius: number,
  color: string,
): void {
  'worklet';
  const paint = createFillPaint(target, color);
  target.canvas.drawCircle(center.x, center.y, radius, paint);
  paint.dispose();
}

export function paintPath(
  target: PaintTarget,
  paint: SkPaint,
  tracePath: (builder: SkPathBuilder) => void,
): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  tracePath(builder);
  const path = builder.detach();
  target.canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}
