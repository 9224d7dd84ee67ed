import { buildMatch, type DemoEntry } from './demo-entry';
import { LOB_AND_SWITCH } from './demo-sketches';

const CLUB_DOUBLES = {
  kind: 'game',
  weekday: 0,
  startTime: '10:00',
  place: 'Riverside Tennis Club',
} as const;

export const DOUBLES_GAMES: DemoEntry[] = [
  {
    ...CLUB_DOUBLES,
    weeksAgo: 22,
    durationMin: 90,
    content: 'Stayed back all morning while they took the net.',
    rememberNext: 'Somebody has to go forward. Make it me.',
    matches: [buildMatch('loss', '3-6 2-6', 'Marco, Elena', 'Priya')],
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 20,
    durationMin: 120,
    content: 'Club social, swapping partners after each set.',
    rememberNext: '',
    matches: [
      buildMatch('win', '6-4', 'Tom, Grace', 'Daniel'),
      buildMatch('loss', '4-6', 'Daniel, Grace', 'Tom'),
    ],
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 18,
    durationMin: 90,
    content: 'Long crosscourt rallies, and Priya put away whatever floated.',
    rememberNext: 'Down the middle solves the riddle.',
    matches: [buildMatch('win', '6-3 6-4', 'Tom, Grace', 'Priya')],
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 14,
    durationMin: 90,
    content: 'First match with the new grip. Nine double faults.',
    rememberNext: 'Losing with the right grip is still practice.',
    matches: [buildMatch('loss', '2-6 4-6', 'Marco, Elena', 'Daniel')],
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 12,
    durationMin: 105,
    content: 'Served at the body on the big points and got short returns.',
    rememberNext: 'At 30-all, serve at the body.',
    matches: [buildMatch('win', '7-5 6-4', 'Hana, Tom', 'Priya')],
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 10,
    durationMin: 90,
    content: 'Rain stopped us at one set all.',
    rememberNext: '',
    matches: [buildMatch('draw', '6-4 4-6', 'Hana, Grace', 'Daniel')],
    place: 'Hillside Park',
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 7,
    durationMin: 120,
    content: 'Elena lobbed Priya all morning and we both chased it every time.',
    rememberNext: 'Lob over my partner: I take it, she crosses. Call "switch".',
    matches: [buildMatch('loss', '6-4 3-6 [7-10]', 'Marco, Elena', 'Priya')],
    sketch: LOB_AND_SWITCH,
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 5,
    durationMin: 90,
    content: 'Came in behind every second-serve return.',
    rememberNext: 'Return, then two steps in.',
    matches: [buildMatch('win', '6-2 6-4', 'Tom, Grace', 'Priya')],
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 2,
    durationMin: 90,
    content: 'Windy. The lob worked from one end only.',
    rememberNext: 'Into the wind, hit through. With the wind, add spin.',
    matches: [buildMatch('win', '6-4 7-5', 'Hana, Tom', 'Daniel')],
    place: 'Hillside Park',
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 1,
    durationMin: 75,
    content: 'No sets today, only volley games and a basket of serves.',
    rememberNext: '',
  },
  {
    ...CLUB_DOUBLES,
    weeksAgo: 0,
    durationMin: 120,
    content:
      'Beat them at last. Priya stood a step deeper against the lob, and we returned low to Marco as he came in.',
    rememberNext: 'Marco hates the low backhand volley. Return at his feet.',
    matches: [buildMatch('win', '4-6 6-3 [10-7]', 'Marco, Elena', 'Priya')],
  },
];
