// A drawing is saved as a PNG, so its colours are the same in both themes.

export const INK_COLORS = { navy: '#0E1729', red: '#C81E2B', blue: '#1D4ED8', purple: '#7E22CE' };

export const SURFACE_COLORS = {
  court: '#A9D3B5',
  surround: '#DCEBDD',
  courtLine: '#FFFFFF',
  paper: '#FFFDF8',
};

export const NET_COLOR = '#4F7562';
export const BALL_COLOR = '#E4F452';
export const MARK_HALO_COLOR = '#FFFFFF';

/** Fractions of the canvas width. */
export const STROKE_WIDTHS = { thin: 0.006, medium: 0.011, thick: 0.02 };
