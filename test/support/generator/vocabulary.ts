export const COACHING_SENTENCES = [
  'Cross-court forehands from the basket, then the same ball on the move.',
  'Turn the shoulders before the bounce and keep the left hand on the throat.',
  'Second serve: toss further over the head and brush up the back of the ball.',
  'Approach down the line, split step, first volley deep through the middle.',
  'Backhand slice with a firm wrist, finishing towards the target.',
  '무릎 굽히고 짧게, then "push" through the ball.',
];

export const FEELING_SENTENCES = [
  'Late on anything with pace until I shortened the backswing.',
  'The contact felt clean whenever I breathed out. 🎾',
  'Heavy legs in the last quarter of an hour.',
  'The new grip is starting to feel normal.',
];

export const MATCH_SENTENCES = [
  'Slow start, with three double faults in the first two service games.',
  'Lobbing the net player on the return turned the second set around.',
  'They stood far back, so the short angle worked every time.',
  'Windy from the clubhouse end and I kept overhitting with it behind me.',
  'Served at the body on the big points and got short replies.',
  'Rushed the tie-break after a close line call.\nTake the full twenty seconds.',
];

export const CUES = [
  'Toss higher and further into the court.',
  'Split step as they swing, not after.',
  'First serve in at three-quarter pace on break points.',
  'Return low at the feet, then close in behind it.',
  'Keep the head still through contact.',
];

export const PLACES = [
  'Riverside Club',
  'Park courts',
  'Hillcrest Indoor',
  'Université',
  '올림픽공원',
];
export const PARTNERS = ['Mina', 'Tom', 'Zoë', 'Ravi'];
export const OPPONENTS = ['Alex', 'Bea', 'Carlos', 'Dana', 'Emre', 'Fumi', 'Gus', 'José', '지훈'];
export const TOURNAMENT_NAMES = ['Club Open', 'City Doubles', 'Spring Cup', 'Winter Ladder Finals'];
export const ORGANIZERS = ['Riverside Club', 'City Tennis League', ''];
export const FINAL_RESULTS = ['Winner', 'Runner-up', 'Semi-final', 'Quarter-final', 'Group stage'];

export const MATCH_RESULTS = [
  { score: '6-4 6-2', outcome: 'win' },
  { score: '6-4 3-6 10-7', outcome: 'win' },
  { score: '7-6(5), 6-2', outcome: 'win' },
  { score: '4-6 5-7', outcome: 'loss' },
  { score: '5-8', outcome: 'loss' },
  { score: '6-3 3-6', outcome: 'draw' },
  { score: '3-2 ret.' },
] as const;
