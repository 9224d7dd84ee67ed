import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import { getCourtPoint } from '../../src/drawing/court-geometry';
import { INK_COLORS, STROKE_WIDTHS } from '../../src/drawing/palette';
import { renderSketchPng } from '../../src/drawing/render-png';

// Positions are [x, y] in metres from the centre of the net.

export const INK = INK_COLORS.red;

export function buildStroke(tool, ...positions) {
  const width = tool === 'eraser' ? 0.1 : STROKE_WIDTHS.medium;
  return {
    color: INK,
    width,
    tool: tool === 'pen' ? undefined : tool,
    points: positions.map(([x, y]) => getCourtPoint(x, y)),
  };
}

/** Exports the sketch and decodes the PNG. */
export function renderImage(background, strokes = []) {
  const png = renderSketchPng({ background, strokes });
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(png));
}

/** Returns `#RRGGBB`, or `#RRGGBBAA` for a pixel that is not opaque. */
export function readColor(image, position) {
  const [x, y] = getCourtPoint(...position);
  const channels = image.readPixels(Math.floor(x * image.width()), Math.floor(y * image.height()), {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  return `#${Buffer.from(channels).toString('hex').toUpperCase().replace(/FF$/, '')}`;
}
