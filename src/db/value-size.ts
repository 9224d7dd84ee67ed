// Android accepts a larger value, but cannot read back a row that exceeds its 2 MiB cursor window.
export const MAX_VALUE_BYTES = 1_800_000;

// One UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_PART_LENGTH = MAX_VALUE_BYTES / 3;

export function assertReadableSize(value: string): void {
  if (value.length <= MAX_PART_LENGTH) return;
  const sizeBytes = new TextEncoder().encode(value).length;
  if (sizeBytes > MAX_VALUE_BYTES) {
    throw new RangeError(`sizeBytes=${sizeBytes} exceeds MAX_VALUE_BYTES=${MAX_VALUE_BYTES}`);
  }
}

/** Splits `value` into parts of at most `MAX_VALUE_BYTES`, never inside a surrogate pair. */
export function splitValue(value: string): string[] {
  const parts: string[] = [];
  let start = 0;
  while (start < value.length) {
    let end = start + MAX_PART_LENGTH;
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(value.slice(start, end));
    start = end;
  }
  return parts;
}
