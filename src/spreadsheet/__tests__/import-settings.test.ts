import { importCsv, inspectCsv } from '../../../test/support/spreadsheet/import-csv';
import { matchColumns } from '../column-mapping';
import { reassignColumn } from '../import-settings';

const buildDateCsv = (cells) => ['Date;Type', ...cells.map((cell) => `${cell};Game`)].join('\n');
const buildDurationCsv = (header, cells) =>
  [`Date,Type,${header}`, ...cells.map((cell) => `2026-04-03,Game,${cell}`)].join('\n');

describe('date order', () => {
  test.each([
    [['3/4/2026', '25/4/2026'], '2026-04-03'],
    [['3/4/2026', '4/25/2026'], '2026-03-04'],
    [['3/4/26', '4/25/26'], '2026-03-04'],
    [['3.4.2026'], '2026-04-03'],
    [['3.4.2026', '4.25.2026'], '2026-03-04'],
    [['4/4/2026'], '2026-04-04'],
  ])('the column %j starts on %s', async (cells, expected) => {
    const { newRecords } = await importCsv(buildDateCsv(cells));
    expect(newRecords[0].date).toBe(expected);
  });

  test.each([
    ['both orders fit', ['3/4/2026', '5/6/2026']],
    ['only an impossible date suggests an order', ['3/4/2026', '31/4/2026']],
    ['rows contradict each other', ['3/4/2026', '25/4/2026', '4/25/2026']],
    ['a two-digit year could come first', ['26.04.03', '26.04.25']],
  ])('asks when %s', async (_, cells) => {
    const { settings, questions } = await inspectCsv(buildDateCsv(cells));
    expect(settings).toBeUndefined();
    expect(questions.dateOrder.exampleCell).toBe(cells[0]);
  });

  test('applies the answer to the whole column', async () => {
    const csv = buildDateCsv(['3/4/2026', '5/6/2026']);
    const { newRecords } = await importCsv(csv, { dateOrder: 'monthFirst' });
    expect(newRecords.map((record) => record.date)).toEqual(['2026-03-04', '2026-05-06']);
  });
});

describe('duration unit', () => {
  test.each([
    ['Hours', ['2', '1.5'], [120, 90]],
    ['Minutes', ['2', '10'], [2, 10]],
    ['Duration', ['10', '90'], [10, 90]],
  ])('reads the column %s of %j', async (header, cells, expected) => {
    const { newRecords } = await importCsv(buildDurationCsv(header, cells));
    expect(newRecords.map((record) => record.durationMin)).toEqual(expected);
  });

  test('asks when every number could be hours', async () => {
    const { settings, questions } = await inspectCsv(buildDurationCsv('Duration', ['2', '1']));
    expect(settings).toBeUndefined();
    expect(questions.durationCell).toBe('2');
  });
});

describe('record type', () => {
  test('asks when the sheet has no type column', async () => {
    const { settings, questions } = await inspectCsv('Date,Notes\n2026-04-03,Serve');
    expect(settings).toBeUndefined();
    expect(questions.unknownTypes).toEqual([{ keyword: '', cell: '' }]);
  });

  test('applies one answer to every spelling of an unknown type', async () => {
    const csv = 'Date,Type\n2026-04-03,Clinic\n2026-04-04,CLINIC';
    const { newRecords } = await importCsv(csv, {
      typesByKeyword: new Map([['clinic', 'lesson']]),
    });
    expect(newRecords.map((record) => record.kind)).toEqual(['regular', 'regular']);
  });
});

describe('columns', () => {
  test('prefers the more specific of two headers for one field', () => {
    expect(matchColumns(['Day', 'Date', 'Court', 'Location'])).toEqual([
      undefined,
      'date',
      undefined,
      'place',
    ]);
  });

  test('reassigning a field frees its previous column', () => {
    const choices = { mapping: ['date', 'notes', undefined], typesByKeyword: new Map() };
    expect(reassignColumn(choices, 2, 'notes').mapping).toEqual(['date', undefined, 'notes']);
  });

  test('reassigning the date discards the answer about its order', () => {
    const choices = {
      mapping: ['date', undefined],
      dateOrder: 'dayFirst',
      typesByKeyword: new Map(),
    };
    expect(reassignColumn(choices, 1, 'date').dateOrder).toBeUndefined();
  });
});
