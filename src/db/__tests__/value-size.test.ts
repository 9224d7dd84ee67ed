import { buildGame, buildMatch } from '../../../test/support/builders';
import {
  buildSketch,
  createMemoryDevice,
  readStateAfterRestart,
  saveRecord,
} from '../../../test/support/memory-device';
import { createJournal } from '../../core/journal';
import { MAX_DRAWING_POINT_COUNT, MAX_MATCH_COUNT, MAX_TEXT_LENGTH } from '../../core/limits';
import { assertReadableSize, MAX_VALUE_BYTES, splitValue } from '../value-size';

const ANDROID_CURSOR_WINDOW_BYTES = 2 * 1024 * 1024;

test.each(['한', '🎾', '\u0001'])('a page full of %j stays readable on Android', async (symbol) => {
  const text = symbol.repeat(MAX_TEXT_LENGTH);
  const match = buildMatch({ partner: text, opponents: text, score: text });
  const matches = Array(MAX_MATCH_COUNT).fill(match);
  const games = Array.from({ length: 7 }, (_, index) => buildGame({ id: `ab-${index}`, matches }));
  const device = createMemoryDevice();
  await (await device.openStore()).commit(() => ({ putRecords: games }));

  const sizes = [...device.storage.values.values()].map((value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_CURSOR_WINDOW_BYTES);
  expect((await readStateAfterRestart(device)).journal).toEqual(createJournal(games));
});

test.each(['', 'a'])('parts survive UTF-8 encoding with emoji after the prefix %j', (prefix) => {
  const value = prefix + '🎾'.repeat(MAX_VALUE_BYTES / 2);
  const decodedParts = splitValue(value).map((part) => Buffer.from(part).toString());
  expect(decodedParts.join('') === value).toBe(true);
});

test('the size limit counts UTF-8 bytes', () => {
  expect(() => assertReadableSize('a'.repeat(MAX_VALUE_BYTES))).not.toThrow();
  expect(() => assertReadableSize('한'.repeat(MAX_VALUE_BYTES / 3 + 1))).toThrow(RangeError);
});

describe('a drawing at the point limit', () => {
  async function saveStrokes(strokeCount) {
    const points = Array(MAX_DRAWING_POINT_COUNT / strokeCount).fill([0.123, 0.456]);
    const stroke = { color: '#0E1729', width: 0.011, points, tool: 'eraser' };
    const sketch = { ...buildSketch(), strokes: Array(strokeCount).fill(stroke) };
    const store = await createMemoryDevice().openStore();
    return saveRecord(store, buildGame({ drawingId: 'large' }), sketch);
  }

  test('is saved with 15,000 strokes', () => expect(saveStrokes(15_000)).resolves.toBeUndefined());

  test('is refused with 30,000 strokes, which Android could not read back', () =>
    expect(saveStrokes(30_000)).rejects.toThrow('Could not save drawing'));
});
