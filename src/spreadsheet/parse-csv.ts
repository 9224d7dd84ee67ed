import { parse } from 'papaparse';

import type { TaskOptions } from '../core/cancellation';
import { UserFacingError } from '../core/errors';
import { isBlank } from '../core/text';
import { yieldProgress } from './batches';
import { formatRowPosition, type SheetRow } from './sheet';

export const DELIMITERS = [',', ';', '\t'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

const CHUNK_LENGTH = 64 * 1024;

/**
 * Splits `text` between rows. Outside quoted cells, it converts line endings to LF and removes the
 * spaces around a quoted cell: Papa Parse accepts one line ending per file, and reads the quotes
 * in `a, "b, c"` as text.
 */
function* generateChunks(text: string, delimiter: Delimiter): Generator<string> {
  const boundary = String.raw`[${delimiter}\r\n]`;
  const quotedCell = `(?<=^|${boundary}) *("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)`;
  let chunk = '';
  let offset = 0;
  for (const match of text.matchAll(new RegExp(String.raw`${quotedCell}|\r\n?|\n`, 'g'))) {
    const [token, cell] = match;
    chunk += text.slice(offset, match.index);
    offset = match.index + token.length;
    if (cell === undefined && chunk.length >= CHUNK_LENGTH) {
      yield chunk;
      chunk = '';
    } else {
      chunk += cell ?? '\n';
    }
  }
  yield chunk + text.slice(offset);
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.join().match(/\r\n?|\n/g)?.length ?? 0;
}

/** Returns the non-empty rows at the start of `text`, ignoring syntax errors. */
export function sampleRows(text: string, delimiter: Delimiter, rowCount: number): string[][] {
  const [chunk = ''] = generateChunks(text, delimiter);
  const { data } = parse<string[]>(chunk, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
  return data.slice(0, rowCount);
}

/** Calls `visitRow` for each non-empty row. An error thrown by `visitRow` stops the parse. */
export async function visitRows(
  text: string,
  delimiter: Delimiter,
  visitRow: (row: SheetRow) => void,
  options: TaskOptions,
): Promise<void> {
  let lineNumber = 1;
  let rowNumber = 1;
  let parsedLength = 0;
  for (const chunk of generateChunks(text, delimiter)) {
    await yieldProgress(parsedLength / text.length, options);
    const { data, errors } = parse<string[]>(chunk, { delimiter, newline: '\n' });
    for (const [index, cells] of data.entries()) {
      const row = { lineNumber, rowNumber, cells };
      // An unbalanced quote absorbs the following rows, so the rest of the file is unreliable.
      if (index === errors[0]?.row) {
        throw new UserFacingError(
          `${formatRowPosition(row)} has a stray quotation mark ("). Remove it and try again.`,
        );
      }
      if (!cells.every(isBlank)) visitRow(row);
      lineNumber += 1 + countLineBreaks(cells);
      rowNumber += 1;
    }
    parsedLength += chunk.length;
  }
}
