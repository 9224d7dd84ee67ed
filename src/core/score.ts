import type { Outcome } from './records';

/** Games or points, the player's side first. */
type ScorePair = [ours: number, theirs: number];

const PAIR = String.raw`\d{1,2} ?[-:/] ?\d{1,2}(?!\d)`;
// A set "7-6", a bracketed pair "(7-5)" or "[10-8]", or the loser's tie-break points "(5)".
const TOKEN_PATTERN = new RegExp(String.raw`${PAIR}| ?[([] ?(?:${PAIR}|\d{1,2}) ?[)\]]`, 'g');
const SEPARATORS_PATTERN = /^[ ,;/.、]*$/;

const MIN_SET_GAMES = 4;
const MATCH_TIE_BREAK_POINTS = 10;
// Past this count a side leads by at most two, so "18:30" is not a score.
const MAX_TARGET_POINTS = 21;

function normalizeScore(score: string): string {
  return (
    score
      // NFKC would turn the tie-break of "7-6⁵" into "7-65".
      .replace(/[¹²³⁰⁴-⁾]/g, '')
      .normalize('NFKC')
      .replace(/[‐-―−ー]/g, '-')
      .replace(/\s+/g, ' ')
  );
}

function getMargin([ours, theirs]: ScorePair): number {
  return Math.abs(ours - theirs);
}

function getSetLead(sets: readonly ScorePair[]): number {
  return sets.reduce((lead, [ours, theirs]) => lead + Math.sign(ours - theirs), 0);
}

/** Returns the sets and any match tie-break, without the tie-breaks that only annotate a set. */
function parseSets(tokens: readonly string[]): ScorePair[] {
  const sets: ScorePair[] = [];
  let expectsTieBreak = false;
  for (const [index, token] of tokens.entries()) {
    const [ours = 0, theirs] = token.match(/\d+/g)?.map(Number) ?? [];
    const isBracketed = /[([]/.test(token);
    const isMatchTieBreak =
      index === tokens.length - 1 &&
      getSetLead(sets) === 0 &&
      token.startsWith(' ') &&
      Math.max(ours, theirs ?? 0) >= MATCH_TIE_BREAK_POINTS;
    const isAnnotation = isBracketed && expectsTieBreak && !isMatchTieBreak;
    if (theirs !== undefined && !isAnnotation) sets.push([ours, theirs]);
    expectsTieBreak = !isBracketed && getMargin([ours, theirs ?? 0]) === 1;
  }
  return sets;
}

function isPossibleSet(set: ScorePair): boolean {
  return Math.max(...set) <= MAX_TARGET_POINTS || getMargin(set) <= 2;
}

/** "1-0" is how a match tie-break is recorded as a set. */
function isFinishedSet([ours, theirs]: ScorePair): boolean {
  return Math.max(ours, theirs) >= MIN_SET_GAMES || ours + theirs === 1;
}

function getOutcome(sets: readonly ScorePair[]): Outcome {
  const lead = getSetLead(sets);
  if (lead === 0) return 'draw';
  return lead > 0 ? 'win' : 'loss';
}

/**
 * Reads `score` with the player's side first. Returns undefined when it contains anything but
 * sets, such as "ret." or "w/o", or when the outcome depends on an unfinished set.
 */
export function suggestOutcome(score: string): Outcome | undefined {
  const text = normalizeScore(score);
  if (!SEPARATORS_PATTERN.test(text.replace(TOKEN_PATTERN, ''))) return undefined;
  const sets = parseSets(text.match(TOKEN_PATTERN) ?? []);
  if (sets.length === 0 || !sets.every(isPossibleSet)) return undefined;

  const outcome = getOutcome(sets);
  const finishedSets = sets.filter(isFinishedSet);
  return finishedSets.length === 0 || getOutcome(finishedSets) === outcome ? outcome : undefined;
}
