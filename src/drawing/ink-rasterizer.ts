import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { Stroke } from '../core/drawings';
import { paintStrokes } from './paint-sketch';
import { createRasterSurface } from './raster-surface';

export interface InkRasterizer {
  /** Returns `strokes` on a transparent image, which the caller disposes. */
  rasterizeStrokes(strokes: Stroke[]): SkImage;
  dispose(): void;
}

/** Keeps its pixels between calls, so appending a stroke paints only that stroke. */
export function createInkRasterizer(pixelWidth: number): InkRasterizer {
  const surface = createRasterSurface(pixelWidth);
  const canvas = surface.getCanvas();
  canvas.scale(pixelWidth, pixelWidth);
  let paintedStrokes: Stroke[] = [];

  return {
    rasterizeStrokes(strokes) {
      const isAppend = paintedStrokes.every((stroke, index) => stroke === strokes[index]);
      if (!isAppend) canvas.clear(Skia.Color('transparent'));
      paintStrokes(
        { canvas, antiAlias: true },
        isAppend ? strokes.slice(paintedStrokes.length) : strokes,
      );
      paintedStrokes = strokes;
      return surface.makeImageSnapshot();
    },
    dispose: () => surface.dispose(),
  };
}
