export const CHART_METRICS = { maxBarHeight: 132, barRadius: 5, cellRadius: 2, gap: 2 };

/** A day played takes the first level whose `maxMinutes` it does not exceed. */
export const HEAT_LEVELS = [
  { label: 'Up to 1 h', maxMinutes: 60, opacity: 0.58 },
  { label: 'Up to 2 h', maxMinutes: 120, opacity: 0.78 },
  { label: 'Longer', maxMinutes: Infinity, opacity: 1 },
];
