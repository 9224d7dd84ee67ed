import { unparse } from 'papaparse';

import { importCsv } from '../../../test/support/spreadsheet/import-csv';

const importRow = (cells, choices?) =>
  importCsv(unparse([{ Date: '2026-04-03', Type: 'Game', ...cells }]), choices);

describe('bad rows', () => {
  test.each([
    ['Date: “31/4/2026” is not a date that exists', { Date: '31/4/2026' }],
    ['Date: “Total” is not a full date', { Date: 'Total' }],
    ['Date: “46115” is a day number', { Date: '46115' }],
    ['The date is missing', { Date: '' }],
    ['Type: “Clinic” is not lesson, makeup, game or tournament', { Type: 'Clinic' }],
    ['Time: “evening” is not a time of day', { Time: 'evening' }],
    ['Time: “1:30” needs am or pm', { Time: '1:30' }],
    ['End: “1:00” needs an earlier start time', { Start: '11:00', End: '1:00' }],
    ['Duration: “about 90” is not a clear duration', { Duration: 'about 90' }],
    ['601 minutes, over the limit of 600', { Type: 'Lesson', Minutes: '601' }],
    ['10,081 minutes, over the limit of 10,080', { Minutes: '10081' }],
    ['Notes: 2,001 characters, over the limit of 2,000', { Notes: 'a'.repeat(2001) }],
    ['Score: 2,001 characters', { Score: 'a'.repeat(2001) }],
    [
      'Notes with the added columns: 2,012',
      { Type: 'Lesson', Notes: 'a'.repeat(2000), Place: 'Park' },
    ],
    ['Teams: “1” is not a number from 2 to 512', { Type: 'Tournament', Teams: '1' }],
    ['Outcome: “maybe” is not win, loss or draw', { Outcome: 'maybe' }],
  ])('reports %s', async (message, cells) => {
    expect(await importRow(cells)).toMatchObject({
      newRecords: [],
      problems: [{ lineNumber: 2, message: expect.stringContaining(message) }],
    });
  });

  test('counts titles, empty rows and multi-line cells in the position', async () => {
    const csv = 'Log\n\nDate,Type,Notes\n2026-04-03,Game,"a\nb"\n\n31/4/2026,Game,c';
    expect((await importCsv(csv)).problems).toMatchObject([{ lineNumber: 7, rowNumber: 6 }]);
  });

  test('reports a row that an unquoted comma has shifted', async () => {
    const csv = 'Date,Type,Notes,Remember\n2026-04-03,Game,low, then lob,\n2026-04-04,Game,a,b';
    const { problems } = await importCsv(csv);
    expect(problems).toMatchObject([
      { lineNumber: 2, message: expect.stringContaining('5 cells') },
    ]);
  });
});

describe('good rows', () => {
  test.each([
    [
      'counts an emoji as one character',
      { Notes: '🎾'.repeat(2000) },
      { content: '🎾'.repeat(2000) },
    ],
    [
      'reads n/a and a dash as empty',
      { Time: '-', Duration: 'n/a' },
      { startTime: '', durationMin: 0 },
    ],
    ['derives the duration from an end time', { Start: '6 pm', End: '19:30' }, { durationMin: 90 }],
    ['takes the time from the date cell', { Date: '2026-04-03 18:30' }, { startTime: '18:30' }],
    ['names an unnamed tournament', { Type: 'Tournament' }, { name: 'Tournament' }],
    [
      'keeps the place of a lesson in its notes',
      { Type: 'Lesson', Notes: 'Serve', Court: 'Riverside' },
      { coaching: 'Serve\nPlace: Riverside' },
    ],
    [
      'reads the result of a game as its outcome',
      { Score: '6-4', Result: 'W' },
      { content: '', matches: [{ score: '6-4', outcome: 'win' }] },
    ],
    ['keeps an apostrophe that escapes nothing', { Notes: "'tweener" }, { content: "'tweener" }],
  ])('%s', async (_, cells, expected) => {
    expect((await importRow(cells)).newRecords).toMatchObject([expected]);
  });

  test('appends the columns assigned to the notes', async () => {
    const mapping = ['date', 'type', 'extraNote', 'extraNote'];
    const { newRecords } = await importRow({ Weather: 'Windy', Balls: 'New' }, { mapping });
    expect(newRecords[0].content).toBe('Balls: New\nWeather: Windy');
  });
});
