import type { Sketch, Stroke } from '../../src/core/drawings';
import { getCourtPoint } from '../../src/drawing/court-geometry';
import { INK_COLORS } from '../../src/drawing/palette';
import {
  DEFAULT_TOOL_SETTINGS,
  getStrokeStyle,
  type InkName,
  type Tool,
} from '../../src/drawing/tool-settings';

/** Metres from the centre of the net; y grows toward our baseline. */
type Position = [x: number, y: number];

function buildStroke(tool: Tool, ...positions: Position[]): Stroke {
  const points = positions.map(([x, y]) => getCourtPoint(x, y));
  return { ...getStrokeStyle({ ...DEFAULT_TOOL_SETTINGS, tool }), points };
}

function applyInk(ink: InkName, stroke: Stroke): Stroke {
  return { ...stroke, color: INK_COLORS[ink] };
}

/** A loop that overshoots its start, as one drawn by hand does. */
function buildLoop(ink: InkName, [x, y]: Position, radiusX: number, radiusY: number): Stroke {
  const positions = Array.from({ length: 28 }, (_, index): Position => {
    const angle = index / 4 - 2;
    const scale = 0.92 + index / 150;
    return [x + scale * radiusX * Math.cos(angle), y + scale * radiusY * Math.sin(angle)];
  });
  return applyInk(ink, buildStroke('pen', ...positions));
}

export const SERVE_AND_POACH: Sketch = {
  background: 'court',
  strokes: [
    buildStroke('ourSide', [2.8, 12.7]),
    buildStroke('ourSide', [-3.4, 4.4]),
    buildStroke('theirSide', [-5.8, -10.6]),
    buildStroke('theirSide', [2, -5.6]),
    buildStroke('shot', [2.4, 11.6], [-3.4, -4.6]),
    buildStroke('ball', [-3.65, -5.3]),
    buildStroke('run', [-2.6, 3.8], [0.6, 1.8]),
    applyInk('purple', buildStroke('shot', [1.1, 1.2], [4.9, -3.4])),
  ],
};

export const LOB_AND_SWITCH: Sketch = {
  background: 'court',
  strokes: [
    buildStroke('theirSide', [-3.6, -11.2]),
    buildStroke('theirSide', [2.2, -3.2]),
    buildStroke('ourSide', [-2.2, 2.8]),
    buildStroke('ourSide', [3, 12.6]),
    applyInk('red', buildStroke('pen', [-4.1, -10.2], [-8.4, -0.6], [-4, 9])),
    buildStroke('ball', [-3.6, 9.8]),
    buildStroke('run', [2, 12.6], [-3.2, 12.6]),
    buildStroke('run', [-1.4, 3.4], [2.4, 5.8]),
  ],
};

export const APPROACH_DOWN_THE_LINE: Sketch = {
  background: 'court',
  strokes: [
    buildStroke('ourSide', [-0.4, 12.7]),
    buildStroke('theirSide', [-1.4, -12.7]),
    buildStroke('run', [0.1, 11.8], [2.6, 6.8]),
    buildStroke('ball', [2.9, 5.6]),
    buildStroke('shot', [2.9, 4.8], [2.9, -10]),
    buildLoop('purple', [2.8, -10], 1.4, 1.5),
    buildStroke('run', [2.2, 5.2], [0.8, 2]),
  ],
};

export const CROSSCOURT_TARGETS: Sketch = {
  background: 'court',
  strokes: [
    buildStroke('ourSide', [3.4, 12.8]),
    buildStroke('theirSide', [-3.2, -12.9]),
    buildLoop('purple', [-2.3, -9.3], 1.6, 1.9),
    buildStroke('shot', [3.1, 11.6], [-2.3, -9.3]),
    buildStroke('run', [2.4, 13], [-0.2, 13]),
  ],
};

export const SERVE_TOSS: Sketch = {
  background: 'blank',
  strokes: [
    buildStroke('pen', [-7, 11.5], [0, 11.3], [7, 11.5]),
    buildLoop('navy', [-1.7, -1.6], 1.1, 1.2),
    buildStroke('pen', [-1.5, -0.3], [-0.6, 2.6], [-0.5, 5.4]),
    buildStroke('pen', [-0.5, 5.4], [1.4, 8], [1.4, 8.2], [0.2, 11.2]),
    buildStroke('pen', [-0.5, 5.4], [-0.5, 8.3], [-0.6, 8.5], [-2.6, 11.2]),
    buildStroke('pen', [-1.2, 0.6], [0.3, -1.2], [1.1, -4.2]),
    buildStroke('pen', [-1.2, 0.7], [-3.8, 1.9], [-4, 1.8], [-4.7, -2]),
    buildLoop('blue', [-4.9, -3.6], 1.05, 1.55),
    buildStroke('run', [1.4, -5], [2.7, -9.2]),
    buildStroke('ball', [3.1, -10.6]),
    buildLoop('purple', [3.1, -10.6], 1.2, 1.15),
    applyInk('red', buildStroke('pen', [-3.2, -11.3], [-1.8, -9.8])),
    applyInk('red', buildStroke('pen', [-1.8, -11.3], [-3.2, -9.8])),
  ],
};
