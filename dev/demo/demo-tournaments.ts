import { buildMatch, type DemoEntry } from './demo-entry';
import { SERVE_AND_POACH } from './demo-sketches';

const SUNDAY_TOURNAMENT = { kind: 'tournament', weekday: 0, startTime: '09:00' } as const;

export const TOURNAMENTS: DemoEntry[] = [
  {
    ...SUNDAY_TOURNAMENT,
    weeksAgo: 16,
    name: 'Hillside Open Doubles',
    organizer: 'Hillside Park Tennis',
    teamCount: 16,
    finalResult: 'Quarter-finals',
    place: 'Hillside Park',
    durationMin: 210,
    content:
      'Settled after a shaky first match, then sat for two hours and began the quarter-final cold.',
    rememberNext: 'Warm up again before every match, however short the wait.',
    matches: [
      buildMatch('win', '6-4', 'Owen, Mei', 'Priya', 'Round of 16'),
      buildMatch('loss', '2-6', 'Sofia, Ravi', 'Priya', 'Quarter-final'),
    ],
  },
  {
    ...SUNDAY_TOURNAMENT,
    weeksAgo: 9,
    name: 'Northgate Singles Cup',
    organizer: 'Northgate Indoor Courts',
    teamCount: 8,
    finalResult: 'Semi-finals',
    place: 'Northgate Indoor Courts',
    durationMin: 180,
    content: 'The serve held up on a fast court. Ravi attacked every short return.',
    rememberNext: 'Return deep through the middle and give away no angle.',
    matches: [
      buildMatch('win', '8-5', 'Owen', '', 'Quarter-final'),
      buildMatch('loss', '4-8', 'Ravi', '', 'Semi-final'),
    ],
  },
  {
    ...SUNDAY_TOURNAMENT,
    weeksAgo: 3,
    name: 'Riverside Club Doubles',
    organizer: 'Riverside Tennis Club',
    teamCount: 12,
    finalResult: 'Runner-up',
    place: 'Riverside Tennis Club',
    durationMin: 330,
    content:
      'Our best day as a pair. The wide serve with Priya crossing won us the semi-final. In the final we stopped talking between points and lost four games in a row.',
    rememberNext: 'Talk before every point, most of all when we are behind.',
    matches: [
      buildMatch('win', '6-2', 'Tom, Grace', 'Priya', 'Quarter-final'),
      buildMatch('win', '7-5', 'Sofia, Ravi', 'Priya', 'Semi-final'),
      buildMatch('loss', '4-6 5-7', 'Marco, Elena', 'Priya', 'Final'),
    ],
    sketch: SERVE_AND_POACH,
  },
];
