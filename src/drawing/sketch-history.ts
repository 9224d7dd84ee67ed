import type { Background, Sketch, Stroke } from '../core/drawings';
import { MAX_DRAWING_POINT_COUNT } from '../core/limits';
import { countPoints, isCompleteStroke } from './strokes';

const EMPTY_SKETCH: Sketch = { background: 'court', strokes: [] };

export interface SketchHistory {
  sketch: Sketch;
  undoStack: Stroke[][];
  redoStack: Stroke[][];
}

export type SketchAction =
  | { type: 'addStroke'; stroke: Stroke }
  | { type: 'setBackground'; background: Background }
  | { type: 'undo' | 'redo' | 'clear' };

export function createHistory(sketch: Sketch = EMPTY_SKETCH): SketchHistory {
  return { sketch, undoStack: [], redoStack: [] };
}

export function canUndo({ sketch, undoStack }: SketchHistory): boolean {
  return undoStack.length > 0 || sketch.strokes.length > 0;
}

export function getRemainingPointCount(sketch: Sketch): number {
  return Math.max(MAX_DRAWING_POINT_COUNT - countPoints(sketch.strokes), 0);
}

function replaceStrokes({ sketch, undoStack }: SketchHistory, strokes: Stroke[]): SketchHistory {
  return {
    sketch: { ...sketch, strokes },
    undoStack: [...undoStack, sketch.strokes],
    redoStack: [],
  };
}

function addStroke(history: SketchHistory, stroke: Stroke): SketchHistory {
  const { sketch } = history;
  // Otherwise erasing on an empty pad would attach a picture with nothing on it.
  if (stroke.tool === 'eraser' && sketch.strokes.length === 0) return history;
  const truncated = { ...stroke, points: stroke.points.slice(0, getRemainingPointCount(sketch)) };
  if (!isCompleteStroke(truncated)) return history;
  return replaceStrokes(history, [...sketch.strokes, truncated]);
}

function undoEdit(history: SketchHistory): SketchHistory {
  if (!canUndo(history)) return history;
  const { sketch, undoStack, redoStack } = history;
  // Strokes of a saved or resumed sketch are not on `undoStack`; they are removed one at a time.
  const strokes = undoStack.at(-1) ?? sketch.strokes.slice(0, -1);
  return {
    sketch: { ...sketch, strokes },
    undoStack: undoStack.slice(0, -1),
    redoStack: [...redoStack, sketch.strokes],
  };
}

function redoEdit(history: SketchHistory): SketchHistory {
  const strokes = history.redoStack.at(-1);
  if (!strokes) return history;
  return { ...replaceStrokes(history, strokes), redoStack: history.redoStack.slice(0, -1) };
}

/** Returns `history` itself when `action` changes nothing. */
export function reduceHistory(history: SketchHistory, action: SketchAction): SketchHistory {
  switch (action.type) {
    case 'addStroke':
      return addStroke(history, action.stroke);
    case 'undo':
      return undoEdit(history);
    case 'redo':
      return redoEdit(history);
    case 'clear':
      return history.sketch.strokes.length === 0 ? history : replaceStrokes(history, []);
    case 'setBackground':
      if (action.background === history.sketch.background) return history;
      return { ...history, sketch: { ...history.sketch, background: action.background } };
  }
}
