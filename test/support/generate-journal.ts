import { addDays, type LocalDate } from '../../src/core/dates';
import type { Sketch } from '../../src/core/drawings';
import { createJournal, type Journal } from '../../src/core/journal';
import { isLesson } from '../../src/core/records';
import { assignCycles } from './generator/assign-cycles';
import { generateRecord } from './generator/generate-record';
import { generateSketch } from './generator/generate-sketch';
import { createRandom } from './generator/random';

const DAYS_PER_RECORD = 2;
const MAX_DAY_COUNT = 3652;
const PINNED_COUNT = 2;

export interface GeneratorOptions {
  seed: number;
  recordCount: number;
  /** Spread evenly, starting with the newest record. */
  drawingCount?: number;
  /** The date of the newest record. */
  today: LocalDate;
}

export interface GeneratedJournal {
  journal: Journal;
  /** By drawing id. */
  sketches: Map<string, Sketch>;
}

/** A deterministic journal of up to ten years. Unless it is empty, exactly one cycle is active. */
export function generateJournal(options: GeneratorOptions): GeneratedJournal {
  const { seed, recordCount, drawingCount = 0, today } = options;
  if (drawingCount > recordCount) {
    throw new RangeError(`drawingCount=${drawingCount} exceeds recordCount=${recordCount}`);
  }
  const random = createRandom(seed);
  const dayCount = Math.min(MAX_DAY_COUNT, recordCount * DAYS_PER_RECORD);
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(today, -index));
  const { records } = createJournal(
    Array.from({ length: recordCount }, (_, index) =>
      generateRecord(random, dates[Math.floor((index * dayCount) / recordCount)]!),
    ),
  );

  const firstDate = records.at(-1)?.date;
  const lessons = records.filter(isLesson).reverse();
  const cycles = firstDate ? assignCycles(random, lessons, firstDate) : [];

  for (const record of records.filter(({ rememberNext }) => rememberNext).slice(0, PINNED_COUNT)) {
    record.pinnedAt = record.createdAt;
  }

  const sketches = new Map<string, Sketch>();
  for (let index = 0; index < drawingCount; index += 1) {
    const record = records[Math.floor((index * recordCount) / drawingCount)]!;
    record.drawingId = random.nextId();
    sketches.set(record.drawingId, generateSketch(random));
  }
  return { journal: { records, cycles }, sketches };
}
