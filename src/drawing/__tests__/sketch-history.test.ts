import * as fc from 'fast-check';

import { MAX_DRAWING_POINT_COUNT } from '../../core/limits';
import { canUndo, createHistory, reduceHistory } from '../sketch-history';
import { countPoints } from '../strokes';

const UNDO = { type: 'undo' };
const REDO = { type: 'redo' };
const CLEAR = { type: 'clear' };

function buildStroke(pointCount = 2, tool = undefined) {
  const points = Array.from({ length: pointCount }, (_, index) => [index % 2, 0.5]);
  return { color: '#0E1729', width: 0.01, points, tool };
}

const addStroke = (stroke) => ({ type: 'addStroke', stroke });

function applyActions(actions, initialStrokes = []) {
  return actions.reduce(
    reduceHistory,
    createHistory({ background: 'court', strokes: initialStrokes }),
  );
}

const [first, second, third] = [1, 2, 3].map((pointCount) => buildStroke(pointCount));

test('a new history has nothing to undo', () => {
  expect(canUndo(createHistory())).toBe(false);
});

test('undo removes the last stroke', () => {
  const { sketch } = applyActions([addStroke(first), addStroke(second), UNDO]);
  expect(sketch.strokes).toEqual([first]);
});

test('undo restores cleared strokes', () => {
  expect(applyActions([CLEAR, UNDO], [first, second]).sketch.strokes).toEqual([first, second]);
});

test('undo continues into the strokes of the initial sketch', () => {
  const { sketch } = applyActions([addStroke(third), UNDO, UNDO], [first, second]);
  expect(sketch.strokes).toEqual([first]);
});

test('undo keeps the background', () => {
  const { sketch } = applyActions([
    addStroke(first),
    { type: 'setBackground', background: 'blank' },
    UNDO,
  ]);
  expect(sketch).toEqual({ background: 'blank', strokes: [] });
});

test('a new stroke empties the redo stack', () => {
  const { sketch } = applyActions([addStroke(first), UNDO, addStroke(second), REDO]);
  expect(sketch.strokes).toEqual([second]);
});

test('redo reverses undo after any sequence of actions', () => {
  const action = fc.constantFrom(addStroke(second), addStroke(third), UNDO, REDO, CLEAR);
  const property = fc.property(fc.array(action), (actions) => {
    const history = applyActions(actions, [first]);
    fc.pre(canUndo(history));
    expect([UNDO, REDO].reduce(reduceHistory, history).sketch).toEqual(history.sketch);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['undo', UNDO],
  ['redo', REDO],
  ['clear', CLEAR],
  ['an eraser stroke', addStroke(buildStroke(2, 'eraser'))],
  ['a tap with the shot tool', addStroke(buildStroke(1, 'shot'))],
  ['the current background', { type: 'setBackground', background: 'court' }],
])('%s leaves an empty history unchanged', (_name, action) => {
  const history = createHistory();
  expect(reduceHistory(history, action)).toBe(history);
});

describe('one point below the limit', () => {
  const longStroke = buildStroke(MAX_DRAWING_POINT_COUNT - 1);

  test('a pen stroke is truncated at the limit', () => {
    const { sketch } = applyActions([addStroke(third)], [longStroke]);
    expect(countPoints(sketch.strokes)).toBe(MAX_DRAWING_POINT_COUNT);
  });

  test('an arrow is rejected rather than truncated', () => {
    const { sketch } = applyActions([addStroke(buildStroke(2, 'run'))], [longStroke]);
    expect(sketch.strokes).toHaveLength(1);
  });

  test('clear makes room again', () => {
    expect(applyActions([CLEAR, addStroke(third)], [longStroke]).sketch.strokes).toEqual([third]);
  });
});
