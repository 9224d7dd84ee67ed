import { parse, type Parser, type ParseResult } from 'papaparse';

import { UserFacingError } from '../core/errors';
import { isBlank } from '../core/text';
import { yieldProgress, type TaskOptions } from './batches';
import { formatRowPosition, type SheetRow } from './sheet';

export const DELIMITERS = [',', ';', '\t'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

const CHUNK_LENGTH = 128 * 1024;

/**
 * Outside quoted cells, converts line endings to LF and removes the spaces around a quoted cell.
 * Papa Parse accepts one line ending per file, and reads the quotes in `a, "b, c"` as text.
 */
function normalizeSyntax(text: string, delimiter: Delimiter): string {
  const boundary = String.raw`[${delimiter}\r\n]`;
  const quotedCell = `(?<=^|${boundary}) *("[^"]*(?:""[^"]*)*") *(?=${boundary}|$)`;
  const pattern = new RegExp(String.raw`${quotedCell}|\r\n?`, 'g');
  return text.replace(pattern, (_, cell: string | undefined) => cell ?? '\n');
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.join().match(/\r\n?|\n/g)?.length ?? 0;
}

/** Returns the non-empty rows at the start of `text`, ignoring syntax errors. */
export function sampleRows(text: string, delimiter: Delimiter, rowCount: number): string[][] {
  const sample = normalizeSyntax(text.slice(0, CHUNK_LENGTH), delimiter);
  const { data } = parse<string[]>(sample, { delimiter, newline: '\n', skipEmptyLines: 'greedy' });
  return data.slice(0, rowCount);
}

/** Calls `visitRow` for each non-empty row. An error thrown by `visitRow` stops the parse. */
export function visitRows(
  text: string,
  delimiter: Delimiter,
  visitRow: (row: SheetRow) => void,
  options: TaskOptions,
): Promise<void> {
  let lineNumber = 1;
  let rowNumber = 1;

  async function visitChunk({ data, errors, meta }: ParseResult<string[]>): Promise<void> {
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
    await yieldProgress(meta.cursor / Math.max(text.length, 1), options);
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk(result: ParseResult<string[]>, parser: Parser) {
        parser.pause();
        visitChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    };
    parse<string[]>(normalizeSyntax(text, delimiter), config);
  });
}
