import * as z from 'zod/mini';
import { TEXT_LIMITS } from '../limits';
import type { ChoreContent } from '../records';
import {
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
  createUniqueListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  memberIdsSchema,
} from './fields';

export const choreSchema = z.object({
  title: createTextSchema({ maxLength: TEXT_LIMITS.choreTitle, requiredMessage: 'Give the chore a title.' }),
  assigneeId: z.nullable(idSchema),
  dueDate: dateSchema,
  repeat: z.enum(['none', 'daily', 'weekly'], 'Choose how often the chore repeats.'),
  weekdays: createUniqueListSchema(createIntegerSchema(0, 6), 7),
  intervalWeeks: createIntegerSchema(1, 52),
  rotationIds: memberIdsSchema,
  pausedUntil: z.nullable(dateSchema),
  emoji: createNullableTextSchema(1),
}) satisfies z.ZodMiniType<ChoreContent>;

export const choreChangesSchema = z.partial(choreSchema);

export const newChoreSchema = z.extend(choreChangesSchema, {
  ...z.pick(choreSchema, { title: true, dueDate: true }).shape,
  id: z.optional(idSchema),
});

export const completionSchema = z.object({
  date: dateSchema,
  doneBy: z.nullish(idSchema),
  doneAt: z.optional(instantSchema),
});
