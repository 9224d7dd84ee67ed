import { formatCount, joinMetadata } from './format';
import type { Match, Outcome } from './records';

export type OutcomeCounts = Record<Outcome, number>;

/** A match without an outcome is not counted. */
export function countOutcomes(matches: readonly Match[]): OutcomeCounts {
  const counts = { win: 0, loss: 0, draw: 0 };
  for (const { outcome } of matches) if (outcome) counts[outcome] += 1;
  return counts;
}

export function sumOutcomes({ win, loss, draw }: OutcomeCounts): number {
  return win + loss + draw;
}

/** "3 wins · 1 loss", omitting zero counts. */
export function formatOutcomes({ win, loss, draw }: OutcomeCounts): string {
  return joinMetadata([
    win > 0 && formatCount(win, 'win'),
    loss > 0 && formatCount(loss, 'loss', 'losses'),
    draw > 0 && formatCount(draw, 'draw'),
  ]);
}
