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

/** The caller disposes the paint. */
export function createFillPaint(color: string): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(color));
  return paint;
}

/** The caller disposes the paint. */
export function createLinePaint(color: string, width: number): SkPaint {
  'worklet';
  const paint = createFillPaint(color);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function paintDisc(canvas: SkCanvas, center: Vector, radius: number, color: string): void {
  'worklet';
  const paint = createFillPaint(color);
  canvas.drawCircle(center.x, center.y, radius, paint);
  paint.dispose();
}

export function paintPath(
  canvas: SkCanvas,
  paint: SkPaint,
  tracePath: (builder: SkPathBuilder) => void,
): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  tracePath(builder);
  const path = builder.detach();
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}
