// Metro does not tree-shake: `zod/v3` adds 0.1 MB of bytecode, `zod` or `zod/mini` over 0.5 MB.
import { z } from 'zod/v3';

import { isValidDate, isValidTime } from '../core/dates';
import type { LessonCycle } from '../core/journal';
import {
  getDurationRange,
  MAX_CYCLE_TITLE_LENGTH,
  MAX_MATCH_COUNT,
  MAX_TEXT_LENGTH,
  TEAM_COUNT_RANGE,
  TOTAL_SESSIONS_RANGE,
  type IntegerRange,
} from '../core/limits';
import { OUTCOMES, type Game, type Lesson, type Match, type Tournament } from '../core/records';
import { countCodePoints } from '../core/text';

/** Parsing strips unknown fields, so a field without a schema must fail to compile. */
export type SchemaFields<Value> = { [Key in keyof Required<Value>]: z.ZodType<Value[Key]> };

const createIntegerSchema = ({ min, max }: IntegerRange) => z.number().int().min(min).max(max);
const createTextSchema = (maxLength: number) =>
  z.string().refine((text) => text.length <= maxLength || countCodePoints(text) <= maxLength);

export const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
export const timestampSchema = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/)
  .refine((timestamp) => !Number.isNaN(Date.parse(timestamp)));
const dateSchema = z.string().refine(isValidDate);
const textSchema = createTextSchema(MAX_TEXT_LENGTH);

const identityFields = { id: idSchema, createdAt: timestampSchema, updatedAt: timestampSchema };

export const cycleSchema = z.object({
  ...identityFields,
  title: createTextSchema(MAX_CYCLE_TITLE_LENGTH),
  totalSessions: createIntegerSchema(TOTAL_SESSIONS_RANGE),
  startDate: dateSchema,
  status: z.enum(['active', 'completed']),
  completedAt: timestampSchema.optional(),
} satisfies SchemaFields<LessonCycle>);

const recordFields = {
  ...identityFields,
  date: dateSchema,
  startTime: z.string().refine((time) => time === '' || isValidTime(time)),
  rememberNext: textSchema,
  pinnedAt: timestampSchema.optional(),
  drawingId: z.undefined(),
};

const lessonSchema = z.object({
  ...recordFields,
  kind: z.enum(['regular', 'makeup']),
  durationMin: createIntegerSchema(getDurationRange('lesson')),
  cycleId: idSchema.optional(),
  sessionNumber: createIntegerSchema(TOTAL_SESSIONS_RANGE).optional(),
  missed: z.literal(true).optional(),
  coaching: textSchema,
  feeling: textSchema,
} satisfies SchemaFields<Lesson>);

const matchSchema = z.object({
  partner: textSchema,
  opponents: textSchema,
  score: textSchema,
  outcome: z.enum(OUTCOMES).optional(),
  round: textSchema,
} satisfies SchemaFields<Match>);

const gameSchema = z.object({
  ...recordFields,
  kind: z.literal('game'),
  durationMin: createIntegerSchema(getDurationRange('game')),
  place: textSchema,
  content: textSchema,
  matches: z.array(matchSchema).max(MAX_MATCH_COUNT).optional(),
} satisfies SchemaFields<Game>);

const tournamentSchema = z.object({
  ...gameSchema.shape,
  kind: z.literal('tournament'),
  durationMin: createIntegerSchema(getDurationRange('tournament')),
  name: textSchema,
  organizer: textSchema,
  teamCount: createIntegerSchema(TEAM_COUNT_RANGE).optional(),
  finalResult: textSchema,
} satisfies SchemaFields<Tournament>);

export const recordSchema = z.discriminatedUnion('kind', [
  lessonSchema,
  gameSchema,
  tournamentSchema,
]);
