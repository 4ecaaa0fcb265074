import * as z from 'zod/mini';
import { findRuleError, normalizeRule } from '../calendar/rule';
import { MAX_REMINDER_MINUTES, TEXT_LIMITS } from '../limits';
import type { EventContent } from '../records';
import {
  booleanSchema,
  boundaryDateSchema,
  createCheck,
  createIntegerSchema,
  createNullableTextSchema,
  createTextSchema,
  dateOrInstantSchema,
  dateSchema,
  idSchema,
  memberIdsSchema,
  timeZoneSchema,
} from './fields';

export const visibilitySchema = z.enum(['family', 'private'], 'Choose family or private.');

const rruleSchema = z
  .string('The repeat rule cannot be read.')
  .check(z.overwrite(normalizeRule), createCheck(findRuleError));

/** Validates each field alone. findTimingError checks the rules that span fields. */
export const eventSchema = z.object({
  title: createTextSchema({ maxLength: TEXT_LIMITS.eventTitle, requiredMessage: 'Give the event a title.' }),
  allDay: booleanSchema,
  start: dateOrInstantSchema,
  end: dateOrInstantSchema,
  rrule: z.nullable(rruleSchema),
  recurrenceEnd: z.nullable(boundaryDateSchema),
  timeZone: z.nullable(timeZoneSchema),
  memberIds: memberIdsSchema,
  placeId: z.nullable(idSchema),
  locationText: createNullableTextSchema(TEXT_LIMITS.address),
  visibility: visibilitySchema,
  notes: createTextSchema({ maxLength: TEXT_LIMITS.eventNotes }),
  reminderMinutes: z.nullable(createIntegerSchema(0, MAX_REMINDER_MINUTES)),
}) satisfies z.ZodMiniType<EventContent>;

export const eventChangesSchema = z.partial(eventSchema);

export const newEventSchema = z.extend(
  eventChangesSchema,
  z.pick(eventSchema, { title: true, start: true, end: true }).shape,
);

export const eventSplitSchema = z.object({
  date: dateSchema,
  scope: z.enum(['one', 'following'], 'Choose this event or this and the following ones.'),
  event: z.object({ ...eventChangesSchema.shape, id: z.optional(idSchema) }, 'Describe the changed event.'),
});

export type EventSplit = z.output<typeof eventSplitSchema>;
