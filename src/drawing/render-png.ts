import { ImageFormat } from '@shopify/react-native-skia';

import type { Base64Png, Sketch } from '../core/drawings';
import { paintSketch } from './paint-sketch';
import { createRasterSurface } from './raster-surface';

/** In pixels. Every backup carries every PNG, so this trades sharpness for size. */
export const PNG_WIDTH = 640;

export function renderSketchPng(sketch: Sketch): Base64Png {
  const surface = createRasterSurface(PNG_WIDTH);
  paintSketch(surface.getCanvas(), sketch, PNG_WIDTH);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64(ImageFormat.PNG);
  image.dispose();
  surface.dispose();
  return png;
}
