import type { Timestamp } from './dates';

export const BACKGROUNDS = ['court', 'blank'] as const;
export type Background = (typeof BACKGROUNDS)[number];

export const STROKE_TOOLS = ['eraser', 'shot', 'run', 'ourSide', 'theirSide', 'ball'] as const;
export type StrokeTool = (typeof STROKE_TOOLS)[number];

/** Fractions of the canvas width and height, 0 to 1, rounded to 3 decimals. */
export type Point = [x: number, y: number];

export interface Stroke {
  /** `#RRGGBB` */
  color: string;
  /** A fraction of the canvas width. */
  width: number;
  points: Point[];
  /** Omitted for the freehand pen. */
  tool?: StrokeTool;
}

/** The editable content of a drawing. */
export interface Sketch {
  background: Background;
  strokes: Stroke[];
}

/** The stored form of a `Sketch`. */
export interface SerializedSketch {
  background: Background;
  strokesJson: string;
}

export interface Drawing extends SerializedSketch {
  id: string;
  /** Relative to the document directory, which iOS moves on update. */
  pngPath: string;
  updatedAt: Timestamp;
}

export type Base64Png = string;

export function getPngPath(drawingId: string): string {
  return `drawings/${drawingId}.png`;
}

export function serializeSketch({ background, strokes }: Sketch): SerializedSketch {
  return { background, strokesJson: JSON.stringify(strokes) };
}

export function parseSketch({ background, strokesJson }: SerializedSketch): Sketch {
  return { background, strokes: JSON.parse(strokesJson) as Stroke[] };
}
