import { isWorkletFunction } from 'react-native-worklets';

import { toPoint } from '../../src/drawing/canvas-geometry';
import { recordSketch } from '../../src/drawing/record-sketch';
import { extendStroke } from '../../src/drawing/strokes';

// Browsers and Jest run worklets on the JS thread. That hides two errors that crash a phone's UI
// thread: calling a function with no 'worklet' directive, and capturing a value declared later.
function findInvalidCaptures(name, value) {
  if (typeof value !== 'function') return value === undefined ? [name] : [];
  if (!isWorkletFunction(value)) return [name];
  return Object.entries(value.__closure).flatMap((entry) => findInvalidCaptures(...entry));
}

test.each(Object.entries({ recordSketch, extendStroke, toPoint }))(
  '%s depends only on worklets and initialized values',
  (name, worklet) => {
    expect(findInvalidCaptures(name, worklet)).toEqual([]);
  },
);
