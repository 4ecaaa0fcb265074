import type { RepeatFields } from '@fridgeside/shared/calendar/repeatFields';
import { resolveTimeFields, type TimeFields } from '@fridgeside/shared/calendar/timeFields';
import { findTimingError } from '@fridgeside/shared/calendar/timing';
import { contactSchema } from '@fridgeside/shared/schemas/contacts';
import { eventSchema } from '@fridgeside/shared/schemas/events';
import * as z from 'zod/mini';
import { hasChangedFields } from '../store/changedFields';
import { hasAnyOccurrence, type EditorValues } from './editorValues';
import { canSaveAsPlace } from './newPlace';

const rangeSchema = z.pick(eventSchema, { start: true, end: true });
const detailsSchema = z.omit(eventSchema, {
  allDay: true,
  start: true,
  end: true,
  rrule: true,
  recurrenceEnd: true,
  timeZone: true,
});

/** Returns a user-facing message when the start and end cannot be saved. */
export function findRangeError(times: TimeFields, timeZone: string): string | undefined {
  const range = resolveTimeFields(times, timeZone);
  return rangeSchema.safeParse(range).error?.issues[0]?.message ?? findTimingError(range)?.message;
}

function findTimesError(values: EditorValues, householdTimeZone: string): string | undefined {
  if (values.unreadableTimes.start) return 'The start is not a time. Enter one such as 4:30.';
  if (values.unreadableTimes.end) return 'The end is not a time. Enter one such as 4:30.';
  return findRangeError(values.times, values.timeZone ?? householdTimeZone);
}

function findRepeatError(
  values: EditorValues,
  initialRepeat: RepeatFields,
  householdTimeZone: string,
): string | undefined {
  const { repeat } = values;
  if (repeat.frequency === 'weekly' && repeat.weekdays?.length === 0) return 'Choose at least one day.';
  // With its repeat unchanged, one occurrence can still move past the end of its series.
  if (!hasChangedFields(initialRepeat, repeat) || hasAnyOccurrence(values, householdTimeZone))
    return undefined;
  return 'The repeat cannot end before this event starts.';
}

function findPlaceNameError({ details, newPlaceName }: EditorValues): string | undefined {
  if (newPlaceName === null || !canSaveAsPlace(details)) return undefined;
  return contactSchema.shape.name.safeParse(newPlaceName).error?.issues[0]?.message;
}

export function createEditorSchema(
  initialRepeat: RepeatFields,
  householdTimeZone: string,
): z.ZodMiniType<EditorValues, EditorValues> {
  return z
    .object({
      details: detailsSchema,
      times: z.custom<TimeFields>(),
      repeat: z.custom<RepeatFields>(),
      timeZone: z.nullable(z.string()),
      newPlaceName: z.nullable(z.string()),
      unreadableTimes: z.object({ start: z.boolean(), end: z.boolean() }),
    })
    .check(
      z.superRefine<EditorValues>((values, context) => {
        const messages = {
          times: findTimesError(values, householdTimeZone),
          repeat: findRepeatError(values, initialRepeat, householdTimeZone),
          newPlaceName: findPlaceNameError(values),
        };
        for (const [field, message] of Object.entries(messages)) {
          if (message) context.addIssue({ code: 'custom', path: [field], message, input: values });
        }
      }),
    );
}
