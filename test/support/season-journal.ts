import { createJournal } from '../../src/core/journal';
import { buildCycle, buildGame, buildLesson, buildMatch, buildTournament } from './builders';

/** Takes a local wall-clock time, so the year is the same in every time zone. */
const buildCompletedCycle = (title: string, localDateTime: string) =>
  buildCycle({ title, status: 'completed', completedAt: new Date(localDateTime).toISOString() });

/**
 * The year 2025, small enough to total by inspection.
 *
 * | Minutes  | Lesson | Makeup | Game | Tournament | Total | Days      |
 * | January  | 60     |        | 90   |            | 150   | 1         |
 * | March    | 45     | 30     | 120  |            | 195   | 3, 12, 15 |
 * | June     |        |        |      | 300        | 300   | 7         |
 * | December |        |        | 0    |            | 0     | 31        |
 */
export const SEASON_JOURNAL = createJournal(
  [
    buildGame({
      date: '2024-12-31',
      place: 'Park',
      content: 'Her backhand breaks down under height.',
      matches: [buildMatch({ opponents: 'Ana Lee', score: '2-6', outcome: 'loss' })],
    }),
    buildLesson({ date: '2025-01-01', startTime: '09:00', durationMin: 60 }),
    buildGame({
      date: '2025-01-01',
      durationMin: 90,
      place: ' riverside  club',
      matches: [
        buildMatch({ partner: 'mina', opponents: 'ANA  LEE & Bo', score: '6-4', outcome: 'win' }),
        buildMatch({ partner: 'Bo', opponents: 'analee, Mina', score: '3-6', outcome: 'loss' }),
      ],
    }),
    buildLesson({ date: '2025-03-03', durationMin: 45 }),
    buildLesson({ date: '2025-03-10', durationMin: 60, missed: true }),
    buildLesson({ date: '2025-03-12', durationMin: 30, kind: 'makeup' }),
    buildGame({
      date: '2025-03-15',
      durationMin: 120,
      place: 'Riverside Club',
      rememberNext: 'Serve to her backhand.',
      matches: [
        buildMatch({ opponents: 'Ana Lee', score: '6-3 3-6', outcome: 'draw' }),
        buildMatch({ opponents: 'Cy', score: '2-1 ret.' }),
      ],
    }),
    buildTournament({
      date: '2025-06-07',
      durationMin: 300,
      name: 'Summer Cup',
      finalResult: 'Runner-up',
      place: '100% Tennis & Padel, #2',
      matches: [
        buildMatch({ partner: 'Mina', opponents: 'Bo / Di', score: '8-2', outcome: 'win' }),
        buildMatch({ partner: 'Mina', opponents: 'Ed and Flo', score: '8-6', outcome: 'win' }),
        buildMatch({ partner: 'Mina', round: 'Final', score: '5-8', outcome: 'loss' }),
      ],
    }),
    buildGame({ date: '2025-12-31', durationMin: 0 }),
  ],
  [
    buildCompletedCycle('Autumn pack', '2024-12-31T23:59'),
    buildCompletedCycle('Winter pack', '2025-01-01T00:00'),
    buildCompletedCycle('Spring pack', '2025-12-31T23:59'),
    buildCycle({ title: 'Current pack' }),
  ],
);
