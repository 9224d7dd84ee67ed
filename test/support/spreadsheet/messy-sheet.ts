import dayjs from 'dayjs';

const DATE_FORMATS = [
  'YYYY-MM-DD',
  'YYYY. M. D.',
  'D.M.YYYY',
  'D MMM YYYY',
  'MMMM D, YYYY',
  'D/M/YYYY',
];
const TYPES = ['Game', 'lesson', ' GAME ', 'Make-up', 'Tournament'];
const TIMES = ['6:30 pm', '18:30:00', '18:30'];
const DURATIONS = ['90 min', '1h30', '1:30', '90'];
const MAX_DAY_COUNT = 3650;

/**
 * One row a day backwards from `lastDate`, each at 18:30 for 90 minutes with the cue "Cue N",
 * in mixed spellings, under a title, with a BOM, semicolons, empty rows and an unknown column.
 */
export function buildMessySheet(rowCount: number, lastDate: string): string {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const pickSpelling = (spellings: string[]) => spellings[index % spellings.length];
    const date = dayjs(lastDate).subtract(index % MAX_DAY_COUNT, 'day');
    const cells = [
      pickSpelling(TYPES),
      date.format(pickSpelling(DATE_FORMATS)),
      pickSpelling(['Riverside', '올림픽공원', '']),
      pickSpelling(TIMES),
      pickSpelling(DURATIONS),
      pickSpelling(['Sunny', 'Windy']),
      pickSpelling([
        '"Stayed low; then ""lob""\nand close in"',
        '무릎 굽히고 짧게 🎾, deep returns',
      ]),
      `Cue ${index + 1}`,
    ];
    return cells.join(';') + (index % 20 === 19 ? '\r\n;;;;;;;\n\n' : '\r\n');
  });
  const header = 'TYPE;date ;Court;Time;Minutes;Weather;notes;Remember';
  return `\uFEFFMy tennis log\r\n\r\n${header}\r\n${lines.join('')}`;
}
