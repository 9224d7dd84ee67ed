// A spreadsheet evaluates text that starts with = + - or @, and converts "6-4" or "007" to a date
// or number. Leading apostrophes also match, so that escaping is reversible.
const CONVERTIBLE_TEXT_PATTERN = /^'*\s*(?:[=+\-@＝＋－＠]|\d[\d.,:/%eE-]*\s*$)/;

export function escapeText(text: string): string {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeText(cell: string): string {
  return cell.startsWith("'") && CONVERTIBLE_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}
