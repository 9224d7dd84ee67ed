export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Parses a non-negative integer, allowing surrounding spaces and full-width digits. */
export function parseInteger(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}

/** The comparison key of a person or place: case and spacing are ignored. */
export function normalizeName(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, '');
}

/** Splits "A & B", "A, B", "A / B" or "A and B" into names. */
export function splitNames(text: string): string[] {
  return text
    .split(/[,;&/+、，]|\sand\s/i)
    .map((name) => name.trim())
    .filter((name) => name !== '');
}
