import { unparse } from 'papaparse';

import { importCsv } from '../../../test/support/spreadsheet/import-csv';

const HEADER = ['Date', 'Type', 'Time', 'Duration', 'Place', 'Notes', 'Remember'];
const GAME = ['2026-04-03', 'Game', '18:30', '90', 'Café court', 'low, then "lob"\nclose in', ''];
const LESSON = ['2026-04-25', 'Lesson', '', '60', '', 'slice; drop shot', '무릎 굽히고 🙋🏽‍♀️'];
const TABLE = [HEADER, GAME, LESSON];

const EXPECTED_RECORDS = [
  {
    kind: 'game',
    date: '2026-04-03',
    startTime: '18:30',
    durationMin: 90,
    place: 'Café court',
    content: 'low, then "lob"\nclose in',
    rememberNext: '',
  },
  {
    kind: 'regular',
    date: '2026-04-25',
    startTime: '',
    durationMin: 60,
    coaching: 'slice; drop shot',
    rememberNext: '무릎 굽히고 🙋🏽‍♀️',
  },
];

const formatCsv = (rows, config = {}) => unparse(rows, { newline: '\n', ...config });
const CSV = formatCsv(TABLE);

const FILES_BY_FORM = {
  'commas and no final line ending': CSV,
  semicolons: formatCsv(TABLE, { delimiter: ';' }),
  tabs: formatCsv(TABLE, { delimiter: '\t' }),
  'a BOM before a quoted header': `\uFEFF${formatCsv(TABLE, { quotes: true })}`,
  'a space before each quoted cell': formatCsv(TABLE, { delimiter: ', ', quotes: true }),
  'CRLF line endings': `${CSV}\n`.replaceAll('\n', '\r\n'),
  'CR line endings': CSV.replaceAll('\n', '\r'),
  'mixed line endings': CSV.replace('\n', '\r\n'),
  'empty rows': formatCsv([[], HEADER, [], GAME, ['  '], LESSON, HEADER.map(() => ''), []]),
  'a title': `Tennis log, spring, 2026\n\n${formatCsv(TABLE, { delimiter: ';' })}`,
  'export details above the header': `Date:,2026-05-01\nType,Export\n${CSV}`,
  'group names above the header': `Time,,,,Notes\n${CSV}`,
  'a sep= line': `sep=;\n${formatCsv(TABLE, { delimiter: ';' })}`,
  'a repeated header': formatCsv([HEADER, GAME, HEADER, LESSON]),
  'upper-case, padded headers': formatCsv([
    HEADER.map((name) => ` ${name.toUpperCase()} `),
    GAME,
    LESSON,
  ]),
  'other usual headers': CSV.replace('Time,Duration,Place', 'Start,Time (min),Location'),
  'reversed columns': formatCsv(TABLE.map((cells) => [...cells].reverse())),
  'an unknown column': formatCsv(TABLE.map((cells) => ['Weather', ...cells])),
  'hundreds of empty columns': formatCsv(TABLE.map((cells) => [...cells, ...Array(500).fill('')])),
  'a delimiter after each data row': formatCsv([HEADER, [...GAME, ''], [...LESSON, '']]),
  'decomposed accents': CSV.normalize('NFD'),
  'no-break spaces': CSV.replaceAll(' ', '\u00A0'),
  'types in another case and width': CSV.replace('Game', 'ＧＡＭＥ').replace('Lesson', ' lesson. '),
};

test.each(Object.entries(FILES_BY_FORM))('reads a sheet with %s', async (_, file) => {
  expect(await importCsv(file)).toMatchObject({ newRecords: EXPECTED_RECORDS, problems: [] });
});
