import { buildMatch, type DemoEntry } from './demo-entry';

const LADDER_SINGLES = {
  kind: 'game',
  weekday: 2,
  startTime: '20:00',
  place: 'Northgate Indoor Courts',
} as const;

export const SINGLES_GAMES: DemoEntry[] = [
  {
    ...LADDER_SINGLES,
    weeksAgo: 21,
    durationMin: 60,
    content: 'Jun gets everything back. I went for too much by the fourth ball.',
    rememberNext: 'Against Jun, expect ten shots and enjoy them.',
    matches: [buildMatch('loss', '2-6 3-6', 'Jun')],
  },
  {
    ...LADDER_SINGLES,
    weeksAgo: 17,
    durationMin: 75,
    content: 'Kept it high to the backhand and waited.',
    rememberNext: '',
    matches: [buildMatch('win', '6-3 6-4', 'Tom')],
  },
  {
    ...LADDER_SINGLES,
    weeksAgo: 13,
    durationMin: 90,
    content: 'Led 5-3 in the first set and started protecting the lead.',
    rememberNext: 'Play 5-3 the way I played 2-2.',
    matches: [buildMatch('loss', '5-7 4-6', 'Hana')],
  },
  {
    ...LADDER_SINGLES,
    weeksAgo: 8,
    durationMin: 75,
    content: 'Only two double faults. The slice pulled him off the court.',
    rememberNext: 'Slice wide, then hit to the open court.',
    matches: [buildMatch('win', '6-4 6-2', 'Daniel')],
  },
  {
    ...LADDER_SINGLES,
    weeksAgo: 3,
    durationMin: 90,
    content: 'Saved two set points with first serves.',
    rememberNext: 'Breathe out, bounce twice, pick a target.',
    matches: [buildMatch('win', '7-6(5) 6-4', 'Hana')],
  },
  {
    ...LADDER_SINGLES,
    weeksAgo: 0,
    durationMin: 105,
    content:
      'Closest yet. Drop shots brought Jun in, and he missed most of his volleys. I ran out of legs in the tie-break.',
    rememberNext: 'Bring Jun to the net: short slice, then pass.',
    matches: [buildMatch('loss', '6-4 4-6 [8-10]', 'Jun')],
  },
];
