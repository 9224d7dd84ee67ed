import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Sketch } from '../../core/drawings';
import { recordSketch } from '../../drawing/record-sketch';
import { SketchFrame } from './SketchFrame';

interface SketchImageProps {
  sketch: Sketch;
  width: number;
  /** The accessible name. */
  label: string;
}

// Memoized because `Canvas` repaints on every render, and a form renders on every keystroke.
export const SketchImage = memo(function SketchImage({ sketch, width, label }: SketchImageProps) {
  const picture = useMemo(() => recordSketch(sketch, width), [sketch, width]);
  return (
    <SketchFrame accessible role="img" aria-label={label} style={{ width }}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Picture picture={picture} />
      </Canvas>
    </SketchFrame>
  );
});
