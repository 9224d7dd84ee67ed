import { useRef, useState } from 'react';

import type { Sketch, Stroke } from '../../core/drawings';
import {
  createHistory,
  getRemainingPointCount,
  reduceHistory,
  type SketchAction,
} from '../../drawing/sketch-history';
import { useToast } from '../../ui/ToastProvider';

export function useSketchHistory(
  initialSketch: Sketch | undefined,
  onChange: (sketch: Sketch) => void,
) {
  const showToast = useToast();
  const [initialHistory] = useState(() => createHistory(initialSketch));
  const [history, setHistory] = useState(initialHistory);
  // Two strokes can arrive from the UI thread between renders.
  const latestHistory = useRef(initialHistory);

  function dispatchAction(action: SketchAction) {
    const nextHistory = reduceHistory(latestHistory.current, action);
    if (nextHistory === latestHistory.current) return;
    latestHistory.current = nextHistory;
    setHistory(nextHistory);
    onChange(nextHistory.sketch);
  }

  function addStroke(stroke: Stroke) {
    if (stroke.points.length > getRemainingPointCount(latestHistory.current.sketch)) {
      showToast({
        status: 'warning',
        message: 'This drawing is full. Undo or clear to make room.',
      });
    }
    dispatchAction({ type: 'addStroke', stroke });
  }

  const hasEditedStrokes = history.sketch.strokes !== initialHistory.sketch.strokes;
  return { history, hasEditedStrokes, dispatchAction, addStroke };
}
