import type { Match, Outcome } from './records';
import { suggestOutcome } from './score';
import { isBlank } from './text';
import { omitValidFields, validateLength } from './validation';

export interface MatchFormValues extends Omit<Match, 'outcome'> {
  /** `auto` follows the score; any other value is the player's own choice. */
  outcome: Outcome | 'none' | 'auto';
}

export type MatchErrors = Partial<Record<keyof MatchFormValues, string>>;

/** A new match keeps the partner of `previous`. */
export function createMatchValues(previous: MatchFormValues | undefined): MatchFormValues {
  return { partner: previous?.partner ?? '', opponents: '', score: '', round: '', outcome: 'auto' };
}

export function resolveOutcome({ outcome, score }: MatchFormValues): Outcome | undefined {
  if (outcome === 'auto') return suggestOutcome(score);
  return outcome === 'none' ? undefined : outcome;
}

export function toMatchValues(match: Match): MatchFormValues {
  const followsScore = match.outcome === suggestOutcome(match.score);
  return { ...match, outcome: followsScore ? 'auto' : (match.outcome ?? 'none') };
}

function hasContent({ partner, opponents, score, round, outcome }: Match): boolean {
  return outcome !== undefined || !isBlank(partner + opponents + score + round);
}

export function toMatches(matchValues: MatchFormValues[]): Match[] | undefined {
  const matches = matchValues
    .map((values) => ({ ...values, outcome: resolveOutcome(values) }))
    .filter(hasContent);
  return matches.length > 0 ? matches : undefined;
}

/** One entry per match, or undefined when all are valid. */
export function validateMatches(matchValues: MatchFormValues[]): MatchErrors[] | undefined {
  const errors = matchValues.map((values) =>
    omitValidFields({
      partner: validateLength(values.partner),
      opponents: validateLength(values.opponents),
      score: validateLength(values.score),
      round: validateLength(values.round),
    }),
  );
  return errors.some((matchErrors) => Object.keys(matchErrors).length > 0) ? errors : undefined;
}
