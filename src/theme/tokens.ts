const LIGHT_COLORS = {
  page: '#F5F0E8',
  recessed: '#FAF7F1',
  card: '#FFFDF8',
  raised: '#FFFFFF',
  text: '#0E1729',
  muted: '#5A6B82',
  border: '#0E17291F',
  borderStrong: '#0E172945',
  scrim: '#0A1322',
  action: '#0E1729',
  onAction: '#FFFFFF',
  danger: '#B3232B',
  onDanger: '#FFFFFF',
  success: '#146C43',
  warning: '#8A4B08',
  lesson: '#146C43',
  makeup: '#8A4B08',
  game: '#1D4ED8',
  tournament: '#7E22CE',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  page: '#0E1729',
  recessed: '#0A1322',
  card: '#162033',
  raised: '#1B263A',
  text: '#F1F4F9',
  muted: '#8A9AB3',
  border: '#F1F4F91F',
  borderStrong: '#F1F4F945',
  scrim: '#000000',
  action: '#3DDC84',
  onAction: '#0A1322',
  danger: '#F87171',
  onDanger: '#0A1322',
  success: '#3DDC84',
  warning: '#F2A03D',
  lesson: '#3DDC84',
  makeup: '#F2A03D',
  game: '#93C5FD',
  tournament: '#D8B4FE',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };
export type ColorScheme = keyof typeof COLORS;

/** `hexColor` (`#RRGGBB`) at 12% opacity. */
export function getTint(hexColor: string): string {
  return `${hexColor}1F`;
}

export const SPACING = { none: 0, xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 24, xxl: 32 };
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { input: 12, card: 14, container: 16, sheet: 20, pill: 999 };

export const SIZE = {
  border: 1,
  borderThick: 2,
  dot: 6,
  tabIndicator: 34,
  chip: 36,
  iconTile: 36,
  touchTarget: 44,
  field: 50,
  addButton: 58,
  tabBar: 66,
  mark: 72,
  thumbnail: 72,
  noteField: 78,
  dialogWidth: 440,
  columnWidth: 640,
};

export const ICON_SIZE = { sm: 14, md: 18, lg: 22, xl: 30 };

export const OPACITY = { pressed: 0.75, disabled: 0.4, scrim: 0.55 };

export const DURATION_MS = { normal: 240, slow: 360 };

export const TYPOGRAPHY = {
  display: { fontFamily: 'Inter_800ExtraBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  cue: { fontFamily: 'Inter_600SemiBold', fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  section: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22 },
  note: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  metadata: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
};
export type TextVariant = keyof typeof TYPOGRAPHY;

/** The cap on system text scaling in grids and bars that cannot grow. */
export const COMPACT_FONT_SCALE = 1.3;
