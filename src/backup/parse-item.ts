import { z } from 'zod/v3';

import { BACKGROUNDS, STROKE_TOOLS, type Point, type Stroke } from '../core/drawings';
import { MAX_DRAWING_POINT_COUNT } from '../core/limits';
import { BackupError } from './backup-errors';
import type { BackupDrawing, BackupItem } from './backup-format';
import {
  cycleSchema,
  idSchema,
  recordSchema,
  timestampSchema,
  type SchemaFields,
} from './journal-schema';

const BASE64_PNG_SIGNATURE = 'iVBORw0KGg';

/** Returns undefined for invalid JSON. The `SyntaxError` is dropped because it quotes `text`. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const isFraction = (value: unknown) => typeof value === 'number' && value >= 0 && value <= 1;
const isPoint = (value: unknown) =>
  Array.isArray(value) && value.length === 2 && value.every(isFraction);

const strokeSchema = z.object({
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  width: z.number().refine(isFraction),
  // A journal has hundreds of thousands of points, too many for a tuple schema each.
  points: z.custom<Point[]>(
    (points) => Array.isArray(points) && points.length > 0 && points.every(isPoint),
  ),
  tool: z.enum(STROKE_TOOLS).optional(),
} satisfies SchemaFields<Stroke>);
const strokesSchema = z.array(strokeSchema);

function isValidStrokesJson(strokesJson: string): boolean {
  const strokes = strokesSchema.safeParse(parseJson(strokesJson)).data;
  const pointCount = strokes?.reduce((total, stroke) => total + stroke.points.length, 0);
  return pointCount !== undefined && pointCount <= MAX_DRAWING_POINT_COUNT;
}

function isBase64Png(text: string): boolean {
  return text.startsWith(BASE64_PNG_SIGNATURE) && !/[^A-Za-z0-9+/=]/.test(text);
}

const drawingSchema = z.object({
  recordId: idSchema,
  background: z.enum(BACKGROUNDS),
  strokesJson: z.string().refine(isValidStrokesJson),
  updatedAt: timestampSchema,
  png: z.string().refine(isBase64Png),
} satisfies SchemaFields<BackupDrawing>);

const itemSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('cycle'), value: cycleSchema }),
  z.object({ type: z.literal('record'), value: recordSchema }),
  z.object({ type: z.literal('drawing'), value: drawingSchema }),
]);

export function parseItem(line: string): BackupItem {
  const item = itemSchema.safeParse(parseJson(line)).data;
  if (!item) throw new BackupError('invalidContent');
  return item;
}
