import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Sketch, Stroke } from '../core/drawings';
import { paintArrow } from './paint-arrow';
import { paintCourt } from './paint-court';
import { paintFreehand } from './paint-freehand';
import { paintMark } from './paint-mark';
import { SURFACE_COLORS } from './palette';
import { isArrow, isMark } from './strokes';

// The painting functions are worklets because the pad calls them on the UI thread. Worklets are
// not hoisted, so each one is declared before its callers.

/** `canvas` must be scaled to canvas units. */
export function paintStrokes(canvas: SkCanvas, strokes: Stroke[]): void {
  'worklet';
  for (const stroke of strokes) {
    if (stroke.points.length === 0) continue;
    if (isMark(stroke)) paintMark(canvas, stroke);
    else if (isArrow(stroke)) paintArrow(canvas, stroke);
    else paintFreehand(canvas, stroke);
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
  canvas: SkCanvas,
  sketch: Sketch,
  width: number,
  inkImage?: SkImage,
): void {
  'worklet';
  canvas.save();
  canvas.scale(width, width);
  if (sketch.background === 'court') paintCourt(canvas);
  else canvas.drawColor(Skia.Color(SURFACE_COLORS.paper));
  // The ink has its own layer so that the eraser cannot clear the background.
  canvas.saveLayer();
  if (inkImage) paintInkImage(canvas, inkImage);
  paintStrokes(canvas, sketch.strokes);
  canvas.restore();
  canvas.restore();
}
