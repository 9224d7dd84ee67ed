import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Sketch, Stroke } from '../core/drawings';
import { paintArrow } from './paint-arrow';
import { paintCourt } from './paint-court';
import { paintFreehand } from './paint-freehand';
import { paintMark } from './paint-mark';
import type { PaintTarget } from './paint-shapes';
import { SURFACE_COLORS } from './palette';
import { isArrow, isMark } from './strokes';

// The painting functions are worklets because the pad calls them on the UI thread. Worklets are
// not hoisted, so each one is declared before its callers.

/** `target.canvas` must be scaled to canvas units. */
export function paintStrokes(target: PaintTarget, strokes: Stroke[]): void {
  'worklet';
  for (const stroke of strokes) {
    if (stroke.points.length === 0) continue;
    if (isMark(stroke)) paintMark(target, stroke);
    else if (isArrow(stroke)) paintArrow(target, stroke);
    else paintFreehand(target, stroke);
  }
}

function paintInkImage(canvas: SkCanvas, image: SkImage): void {
  'worklet';
  const scale = 1 / image.width();
  canvas.save();
  canvas.scale(scale, scale);
  canvas.drawImage(image, 0, 0);
  canvas.restore();
}

/** Paints `sketch` at `width`. `inkImage` holds rasterized strokes that precede `sketch.strokes`. */
export function paintSketch(
  target: PaintTarget,
  sketch: Sketch,
  width: number,
  inkImage?: SkImage,
): void {
  'worklet';
  const { canvas } = target;
  const hasEraser = sketch.strokes.some((stroke) => stroke.tool === 'eraser');
  canvas.save();
  canvas.scale(width, width);
  if (sketch.background === 'court') paintCourt(target);
  else canvas.drawColor(Skia.Color(SURFACE_COLORS.paper));
  // With the ink on its own layer, the eraser cannot clear the background.
  if (hasEraser) canvas.saveLayer();
  if (inkImage) paintInkImage(canvas, inkImage);
  paintStrokes(target, sketch.strokes);
  if (hasEraser) canvas.restore();
  canvas.restore();
}
