import { addDays, type LocalDate } from './dates';
import { selectDateRange, type Journal } from './journal';

const WINDOW_WEEK_COUNT = 4;

export interface WeeklyStats {
  gameCount: number;
  gamesPerWeek: number;
  minutesPerWeek: number;
}

/** Averages over the games of `today` and the 27 days before it. */
export function computeWeeklyStats(journal: Journal, today: LocalDate): WeeklyStats {
  const firstDate = addDays(today, 1 - WINDOW_WEEK_COUNT * 7);
  const games = selectDateRange(journal, firstDate, today).filter(({ kind }) => kind === 'game');
  const totalMinutes = games.reduce((sum, game) => sum + game.durationMin, 0);
  return {
    gameCount: games.length,
    gamesPerWeek: Math.round((games.length * 10) / WINDOW_WEEK_COUNT) / 10,
    minutesPerWeek: Math.round(totalMinutes / WINDOW_WEEK_COUNT),
  };
}
