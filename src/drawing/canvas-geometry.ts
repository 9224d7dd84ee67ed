import type { Point } from '../core/drawings';

/** Width divided by height. Stored points depend on it, so it must never change. */
export const CANVAS_ASPECT_RATIO = 2 / 3;

/** A position in canvas units, where the canvas width is 1 on both axes. */
export interface Vector {
  x: number;
  y: number;
}

export function getCanvasHeight(width: number): number {
  'worklet';
  return width / CANVAS_ASPECT_RATIO;
}

/** The width of the largest canvas that fits in `bounds`. */
export function fitCanvasWidth(bounds: { width: number; height: number }): number {
  return Math.floor(Math.min(bounds.width, bounds.height * CANVAS_ASPECT_RATIO));
}

function normalizeCoordinate(offset: number, length: number): number {
  'worklet';
  return Math.round(Math.min(Math.max(offset / length, 0), 1) * 1000) / 1000;
}

/** Converts a touch on a canvas of `width` to a stored point, clamped to the canvas. */
export function toPoint(touch: { x: number; y: number }, width: number): Point {
  'worklet';
  return [
    normalizeCoordinate(touch.x, width),
    normalizeCoordinate(touch.y, getCanvasHeight(width)),
  ];
}

export function toVector(point: Point): Vector {
  'worklet';
  return { x: point[0], y: point[1] / CANVAS_ASPECT_RATIO };
}

/** In canvas units. */
export function getDistance(from: Point, to: Point): number {
  'worklet';
  const offset = toVector([to[0] - from[0], to[1] - from[1]]);
  return Math.hypot(offset.x, offset.y);
}
