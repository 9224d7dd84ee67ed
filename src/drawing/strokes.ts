import type { Point, Stroke } from '../core/drawings';
import { getDistance } from './canvas-geometry';

/** In canvas units. Closer samples are finger tremor and would use up the point limit. */
const MIN_POINT_DISTANCE = 0.005;
/** In canvas units. A shorter drag is a tap, which gives an arrow no direction. */
const MIN_ARROW_LENGTH = 0.03;

export function isArrow(stroke: Stroke): boolean {
  'worklet';
  return stroke.tool === 'shot' || stroke.tool === 'run';
}

export function isMark(stroke: Stroke): boolean {
  'worklet';
  return stroke.tool === 'ourSide' || stroke.tool === 'theirSide' || stroke.tool === 'ball';
}

/** Returns `stroke`, which must have a point, after the pointer has moved to `point`. */
export function extendStroke(stroke: Stroke, point: Point): Stroke {
  'worklet';
  const { points } = stroke;
  if (isMark(stroke)) return { ...stroke, points: [point] };
  if (isArrow(stroke)) return { ...stroke, points: [points[0]!, point] };
  if (getDistance(points[points.length - 1]!, point) < MIN_POINT_DISTANCE) return stroke;
  return { ...stroke, points: [...points, point] };
}

export function isCompleteStroke(stroke: Stroke): boolean {
  const [start, end] = stroke.points;
  if (!start) return false;
  return !isArrow(stroke) || (end !== undefined && getDistance(start, end) >= MIN_ARROW_LENGTH);
}

export function countPoints(strokes: Stroke[]): number {
  return strokes.reduce((count, stroke) => count + stroke.points.length, 0);
}
