import { createPickedFile } from '../../../test/support/spreadsheet/import-csv';
import { MAX_COLUMN_COUNT, MAX_FILE_BYTES, MAX_ROW_COUNT, readSheet } from '../read-sheet';

const readContent = (content, options?) => readSheet(createPickedFile(content), options);
const buildCsv = (rowCount, note = 'a') => `Date,Notes\n${`2026-04-03,${note}\n`.repeat(rowCount)}`;

test.each([
  ['a workbook', Buffer.from('504b03041400060008000000210062ee9d685e01', 'hex')],
  ['Windows-1252 text', Buffer.from(buildCsv(1, 'café'), 'latin1')],
  ['UTF-16 text', Buffer.from(`\uFEFF${buildCsv(1)}`, 'utf16le')],
  ['UTF-16 text without a BOM', Buffer.from(buildCsv(1), 'utf16le')],
])('asks for %s to be saved as CSV UTF-8', async (_, bytes) => {
  await expect(readContent(bytes)).rejects.toThrow('save it as “CSV UTF-8”');
});

test('refuses a file over 50 MB without reading it', async () => {
  const file = { name: 'large.csv', sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };
  await expect(readSheet(file)).rejects.toThrow('limit of 50 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('accepts exactly 50,000 rows', async () => {
  expect((await readContent(buildCsv(MAX_ROW_COUNT))).rows).toHaveLength(MAX_ROW_COUNT);
});

test.each([
  ['limit of 50,000 rows', buildCsv(MAX_ROW_COUNT + 1)],
  ['limit of 200 columns', buildCsv(1, 'a,'.repeat(MAX_COLUMN_COUNT))],
  ['This file is empty', '\n\n'],
  ['no rows below its header', buildCsv(0)],
  ['Line 3 has a stray quotation mark', `${buildCsv(1)}2026-04-04,"open\n2026-04-05,b\n`],
  ['Line 3 has a stray quotation mark', `${buildCsv(1)}2026-04-04,"open\n2026-04-05,"b"\n`],
  ['Line 3 starts a table with other columns', `${buildCsv(1)}Date,Place\n2026-04-04,Park`],
])('refuses a file with "%s"', async (message, csv) => {
  await expect(readContent(csv)).rejects.toThrow(message);
});

test('keeps quoted cells intact across chunk boundaries', async () => {
  const sheet = await readContent(buildCsv(20_000, '"🎾 ""lob"",\nclose"'));
  expect(new Set(sheet.rows.map((row) => row.cells[1]))).toEqual(new Set(['🎾 "lob",\nclose']));
  expect(sheet.rows.at(-1)).toMatchObject({ lineNumber: 40_000, rowNumber: 20_001 });
});

test('stops at the next chunk when aborted', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const reading = readContent(buildCsv(40_000), { onProgress, signal: controller.signal });
  await expect(reading).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('takes the row above the first date as a header with unknown names', async () => {
  const sheet = await readContent('Tennis\nDatum;Ort\n25.4.2026;Halle, Platz 2');
  expect(sheet).toMatchObject({ headers: ['Datum', 'Ort'], titleRowCount: 1 });
});

test('keeps the first row of a sheet without a header', async () => {
  const sheet = await readContent('2026-04-03,Tournament\n2026-04-04,Game');
  expect(sheet.headers).toEqual(['Column 1', 'Column 2']);
  expect(sheet.rows).toHaveLength(2);
});
