import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import type { Stroke } from '../../core/drawings';
import { toPoint } from '../../drawing/canvas-geometry';
import { extendStroke } from '../../drawing/strokes';
import type { StrokeStyle } from '../../drawing/tool-settings';

/**
 * Builds the stroke under the finger on the UI thread. `onFinish` must be a worklet.
 * It reads touch events rather than pan updates, which omit a tap and average two fingers.
 */
export function useStrokeGesture(
  width: number,
  strokeStyle: StrokeStyle,
  onFinish: (stroke: Stroke) => void,
) {
  const activeStroke = useSharedValue<Stroke | undefined>(undefined);
  const pointerId = useSharedValue(0);

  const startStroke = ({ changedTouches: [touch] }: GestureTouchEvent) => {
    'worklet';
    if (!touch || activeStroke.get()) return;
    pointerId.set(touch.id);
    activeStroke.set({ ...strokeStyle, points: [toPoint(touch, width)] });
  };

  /** Undefined when `event` belongs to another finger. */
  const getExtendedStroke = (event: GestureTouchEvent) => {
    'worklet';
    const stroke = activeStroke.get();
    const touch = event.changedTouches.find(({ id }) => id === pointerId.get());
    return stroke && touch && extendStroke(stroke, toPoint(touch, width));
  };

  const moveStroke = (event: GestureTouchEvent) => {
    'worklet';
    const stroke = getExtendedStroke(event);
    if (stroke) activeStroke.set(stroke);
  };

  const finishStroke = (event: GestureTouchEvent) => {
    'worklet';
    const stroke = getExtendedStroke(event);
    if (!stroke) return;
    activeStroke.set(undefined);
    onFinish(stroke);
  };

  // The system cancels a touch that turns out to be its own gesture, such as an edge swipe.
  const discardStroke = () => {
    'worklet';
    activeStroke.set(undefined);
  };

  const gesture = Gesture.Pan()
    .minDistance(0)
    .onTouchesDown(startStroke)
    .onTouchesMove(moveStroke)
    .onTouchesUp(finishStroke)
    .onTouchesCancelled(discardStroke);

  return { gesture, activeStroke };
}
