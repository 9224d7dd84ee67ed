import type { SkImage } from '@shopify/react-native-skia';
import { useEffect, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import type { Stroke } from '../../core/drawings';
import { createInkRasterizer, type InkRasterizer } from '../../drawing/ink-rasterizer';

interface InkLayer {
  image?: SkImage;
  /** Submitted strokes that `image` does not reflect yet. Painting them prevents a flicker. */
  pendingStrokes: Stroke[];
  /** How many submitted strokes `image` reflects, including rejected and undone ones. */
  acknowledgedCount: number;
}

/**
 * Shares `strokes` with the UI thread as one image, so a frame's cost does not depend on their
 * number. The returned `submitStroke` worklet passes a stroke to `onStroke` on the JS thread.
 */
export function useInkLayer(strokes: Stroke[], width: number, onStroke: (stroke: Stroke) => void) {
  const inkLayer = useSharedValue<InkLayer>({ pendingStrokes: [], acknowledgedCount: 0 });
  const rasterizerRef = useRef<InkRasterizer>(undefined);
  const [receivedCount, setReceivedCount] = useState(0);

  useEffect(() => {
    const rasterizer = createInkRasterizer(PixelRatio.getPixelSizeForLayoutSize(width));
    rasterizerRef.current = rasterizer;
    return rasterizer.dispose;
  }, [width]);

  useEffect(() => {
    const image = rasterizerRef.current?.rasterizeStrokes(strokes);
    scheduleOnUI(() => {
      'worklet';
      const previous = inkLayer.get();
      inkLayer.set({
        image,
        pendingStrokes: previous.pendingStrokes.slice(receivedCount - previous.acknowledgedCount),
        acknowledgedCount: receivedCount,
      });
      previous.image?.dispose();
    });
  }, [inkLayer, receivedCount, strokes, width]);

  const receiveStroke = (stroke: Stroke) => {
    setReceivedCount((count) => count + 1);
    onStroke(stroke);
  };

  const submitStroke = (stroke: Stroke) => {
    'worklet';
    const current = inkLayer.get();
    inkLayer.set({ ...current, pendingStrokes: [...current.pendingStrokes, stroke] });
    scheduleOnRN(receiveStroke, stroke);
  };

  return { inkLayer, submitStroke };
}
