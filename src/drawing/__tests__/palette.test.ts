import { BALL_COLOR, INK_COLORS, SURFACE_COLORS } from '../palette';

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.entries(INK_COLORS))('%s ink', (_inkName, inkColor) => {
  test.each(Object.entries({ ...SURFACE_COLORS, ball: BALL_COLOR }))(
    'has a contrast of at least 3:1 on %s',
    (_surfaceName, surfaceColor) => {
      const contrastRatio = (getLuminance(surfaceColor) + 0.05) / (getLuminance(inkColor) + 0.05);
      expect(contrastRatio).toBeGreaterThanOrEqual(3);
    },
  );
});
