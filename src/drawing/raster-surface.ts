import { Skia, type SkSurface } from '@shopify/react-native-skia';

import { getCanvasHeight } from './canvas-geometry';

/** A CPU surface: unlike a GPU texture, its snapshots can be used from any thread. */
export function createRasterSurface(pixelWidth: number): SkSurface {
  const surface = Skia.Surface.Make(pixelWidth, Math.ceil(getCanvasHeight(pixelWidth)));
  if (!surface) throw new Error(`Could not allocate a surface with pixelWidth ${pixelWidth}`);
  return surface;
}
