import { MONTH_NAMES } from '../core/format';

const FORMULA_PATTERN = /^[=+\-@＝＋－＠]/;
const BOOLEAN_PATTERN = /^(true|false)$/i;
const MONTH = MONTH_NAMES.flatMap((name) => [name, name.slice(0, 3)]).join('|');
const NUMERIC_TOKEN_PATTERN = new RegExp(String.raw`${MONTH}|[ap]m|[\d\s.,:/%$€£¥₩()+e-]+`, 'gi');
const MAX_NUMERIC_LENGTH = 40;
const SEVERAL_SETS_PATTERN = /^\d+-\d+\S* \d+-/;

/** True when a spreadsheet would evaluate `text`, or convert it as it does "6-4" and "6 pm". */
function isConvertible(text: string): boolean {
  // Leading apostrophes are ignored, which makes the escaping reversible.
  const value = text.replace(/^'+/, '').trim();
  if (FORMULA_PATTERN.test(value) || BOOLEAN_PATTERN.test(value)) return true;
  if (value.length > MAX_NUMERIC_LENGTH || SEVERAL_SETS_PATTERN.test(value)) return false;
  return /\d/.test(value) && value.replace(NUMERIC_TOKEN_PATTERN, '') === '';
}

export function escapeText(text: string): string {
  return isConvertible(text) ? `'${text}` : text;
}

export function unescapeText(cell: string): string {
  return cell.startsWith("'") && isConvertible(cell) ? cell.slice(1) : cell;
}
