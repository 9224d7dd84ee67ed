import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '../../theme/tokens';

const SETTLE_TIMING = { duration: DURATION_MS.normal, easing: Easing.out(Easing.cubic) };
const ACTIVATION_DISTANCE = 10;
/** A swipe moves on when its distance, plus its velocity over `PROJECTION_SECONDS`, exceeds this. */
const COMMIT_DISTANCE = 50;
const PROJECTION_SECONDS = 0.1;
/** How far the first and last card can be dragged outwards, in cards. */
const MAX_OVERSCROLL = 0.15;

/** Pages a row of `cardCount` cards whose left edges are `stride` points apart. */
export function useDeckSwipe(cardCount: number, stride: number) {
  const [index, setIndex] = useState(0);
  /** The scroll offset, in cards. */
  const position = useSharedValue(0);
  const startPosition = useSharedValue(0);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
        .onStart(() => {
          startPosition.set(position.get());
        })
        .onUpdate(({ translationX }) => {
          const dragged = startPosition.get() - translationX / stride;
          position.set(clamp(dragged, -MAX_OVERSCROLL, cardCount - 1 + MAX_OVERSCROLL));
        })
        .onEnd(({ translationX, velocityX }) => {
          const distance = translationX + velocityX * PROJECTION_SECONDS;
          const step = Math.abs(distance) > COMMIT_DISTANCE ? -Math.sign(distance) : 0;
          const nextIndex = clamp(index + step, 0, cardCount - 1);
          position.set(withTiming(nextIndex, SETTLE_TIMING));
          scheduleOnRN(setIndex, nextIndex);
        }),
    [cardCount, index, position, startPosition, stride],
  );

  const trackStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * stride }],
  }));

  function showCard(nextIndex: number) {
    position.set(withTiming(nextIndex, SETTLE_TIMING));
    setIndex(nextIndex);
  }

  return { index, gesture, trackStyle, showCard, isSettled: () => position.get() === index };
}
