import {
  buildGame,
  buildLesson,
  buildMatch,
  buildTournament,
} from '../../../../test/support/builders';
import { formatRecordText } from '../record-text';

test('lists the facts, matches and notes of a tournament', () => {
  const tournament = buildTournament({
    finalResult: 'Runner-up',
    matches: [
      buildMatch({ round: 'Final', opponents: 'Top seeds', score: '4-6', outcome: 'loss' }),
    ],
    content: 'Served well.\nRushed the net.',
    rememberNext: '무릎 굽히고',
  });
  expect(formatRecordText(tournament).split('\n\n')).toEqual([
    'Tournament · Club open\nDate: Fri 1 Jan 2027\nStart time: 18:00\nDuration: 1 h\nFinal result: Runner-up',
    'Matches\nFinal · vs Top seeds · 4-6 · Loss',
    'Game review\nServed well.\nRushed the net.',
    'Remember next time\n무릎 굽히고',
  ]);
});

test('omits blank fields', () => {
  const lesson = buildLesson({ startTime: '', durationMin: 0, feeling: ' ', coaching: 'Slice' });
  expect(formatRecordText(lesson)).toBe('Lesson\nDate: Fri 1 Jan 2027\n\nCoaching\nSlice');
});

test('names the place of a game once', () => {
  expect(formatRecordText(buildGame({ place: 'Riverside' })).match(/Riverside/g)).toHaveLength(1);
});
