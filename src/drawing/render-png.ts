import { ImageFormat } from '@shopify/react-native-skia';

import type { Base64Png, Sketch } from '../core/drawings';
import { paintSketch } from './paint-sketch';
import { createRasterSurface } from './raster-surface';

/** About one pixel per device pixel in a record's detail on a 3x screen. */
const PNG_WIDTH = 960;

export function renderSketchPng(sketch: Sketch): Base64Png {
  const surface = createRasterSurface(PNG_WIDTH);
  // Every backup carries every PNG, and anti-aliased edges would make it four times as large.
  paintSketch({ canvas: surface.getCanvas(), antiAlias: false }, sketch, PNG_WIDTH);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64(ImageFormat.PNG);
  image.dispose();
  surface.dispose();
  return png;
}
