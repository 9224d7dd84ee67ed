import { NET_COLOR, SURFACE_COLORS } from '../../src/drawing/palette';
import { readColor, renderImage } from './drawing-pixels';

const { court, courtLine, surround } = SURFACE_COLORS;
const image = renderImage('court');

test.each([
  ['the baseline', 2, 11.885, courtLine],
  ['the doubles sideline', 5.485, 9, courtLine],
  ['the singles sideline', 4.115, 9, courtLine],
  ['the service line', 2, 6.4, courtLine],
  ['the centre service line', 0, 3, courtLine],
  ['the centre mark', 0, 11.7, courtLine],
  ['the net', 6, 0, NET_COLOR],
  ['no service line in the doubles alley', 4.8, 6.4, court],
  ['no centre line in the backcourt', 0, 9, court],
  ['room behind the baseline', 0, 14, surround],
])('every quadrant of the court has %s', (_name, x, y, expectedColor) => {
  for (const signX of [-1, 1]) {
    expect(readColor(image, [signX * x, y])).toBe(expectedColor);
    expect(readColor(image, [signX * x, -y])).toBe(expectedColor);
  }
});

test('the PNG has the aspect ratio that stored points assume', () => {
  expect(image.width() / image.height()).toBe(2 / 3);
});
