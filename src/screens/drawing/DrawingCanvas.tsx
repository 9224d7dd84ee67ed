import { Canvas, Picture } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import type { Sketch, Stroke } from '../../core/drawings';
import { recordSketch } from '../../drawing/record-sketch';
import type { StrokeStyle } from '../../drawing/tool-settings';
import { SketchFrame } from './SketchFrame';
import { useInkLayer } from './use-ink-layer';
import { useStrokeGesture } from './use-stroke-gesture';

interface DrawingCanvasProps {
  sketch: Sketch;
  width: number;
  strokeStyle: StrokeStyle;
  onStroke(stroke: Stroke): void;
}

export function DrawingCanvas({ sketch, width, strokeStyle, onStroke }: DrawingCanvasProps) {
  const { background } = sketch;
  const { inkLayer, submitStroke } = useInkLayer(sketch.strokes, width, onStroke);
  const { gesture, activeStroke } = useStrokeGesture(width, strokeStyle, submitStroke);

  const picture = useDerivedValue(() => {
    const { image, pendingStrokes } = inkLayer.get();
    const strokes = pendingStrokes.concat(activeStroke.get() ?? []);
    return recordSketch({ background, strokes }, width, image);
  });

  return (
    <GestureDetector gesture={gesture}>
      <SketchFrame accessible role="img" aria-label="Drawing canvas" style={{ width }}>
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Canvas>
      </SketchFrame>
    </GestureDetector>
  );
}
