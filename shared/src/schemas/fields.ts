import * as z from 'zod/mini';
import { isValidDate } from '../dates/days';
import { formatInstant, isValidTimeZone } from '../dates/zones';
import { RECORD_LIMITS } from '../limits';
import { findTextError, type TextRule } from '../text';

// A year inside MIN_DATE and MAX_DATE, so that zone shifts and day arithmetic keep four-digit years.
const MIN_EPOCH_MS = Date.parse('1001-01-01');
const MAX_EPOCH_MS = Date.parse('9999-01-01');
const TEXT_MESSAGE = 'This must be text.';
const DATE_MESSAGE = 'Choose a valid date.';
const INSTANT_MESSAGE = 'Choose a valid date and time.';
const COLOUR_MESSAGE = 'Choose a colour.';
const TIME_ZONE_MESSAGE = 'Choose a time zone from the list.';

function isInSupportedRange(dateOrInstant: string): boolean {
  const epochMs = Date.parse(dateOrInstant);
  return epochMs >= MIN_EPOCH_MS && epochMs < MAX_EPOCH_MS;
}

/** Intl accepts any letter case, but formatters are cached by name. A regular name stays, as Intl would rename aliases. */
function normalizeTimeZoneCase(timeZone: string): string {
  const isIrregular = /(^|[^A-Za-z])[a-z]|[a-z][A-Z]|[A-Z]{2}[a-z]/.test(timeZone);
  if (!isIrregular || !isValidTimeZone(timeZone)) return timeZone;
  return new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
}

/** Adapts a function that returns a message, or null for a valid value, to a zod check. */
export function createCheck<Value>(findError: (value: Value) => string | null): z.core.$ZodCheck<Value> {
  return z.superRefine<Value>((value, context) => {
    const message = findError(value);
    if (message !== null) context.addIssue({ code: 'custom', message, input: value });
  });
}

export function createTextSchema(rule: TextRule): z.ZodMiniType<string, string> {
  return z.string(rule.requiredMessage ?? TEXT_MESSAGE).check(
    z.trim(),
    createCheck((text: string) => findTextError(text, rule)),
  );
}

/** Optional text whose empty value is null. */
export function createNullableTextSchema(maxLength: number): z.ZodMiniType<string | null, string | null> {
  return z.nullable(createTextSchema({ maxLength })).check(z.overwrite((text) => text || null));
}

export function createIntegerSchema(min: number, max: number): z.ZodMiniType<number, number> {
  const message = `Use a whole number from ${min} to ${max}.`;
  return z.int(message).check(z.gte(min, message), z.lte(max, message));
}

export function createUniqueListSchema<Item>(
  itemSchema: z.ZodMiniType<Item, Item>,
  maxLength: number,
): z.ZodMiniType<Item[], Item[]> {
  return z.array(itemSchema, 'This must be a list.').check(
    z.overwrite((items: Item[]) => [...new Set(items)]),
    z.maxLength(maxLength, `Choose ${maxLength} or fewer.`),
  );
}

export const idSchema = z.guid('This is not a valid id.').check(z.toLowerCase());
export const memberIdsSchema = createUniqueListSchema(idSchema, RECORD_LIMITS.members);
export const booleanSchema = z.boolean('This must be true or false.');

/** Any date up to MAX_DATE, for bounds such as "never ends". */
export const boundaryDateSchema = z.string(DATE_MESSAGE).check(z.refine(isValidDate, DATE_MESSAGE));
export const dateSchema = boundaryDateSchema.check(z.refine(isInSupportedRange, DATE_MESSAGE));

export const instantSchema = z.pipe(
  z
    .union(
      [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute })],
      INSTANT_MESSAGE,
    )
    .check(z.refine(isInSupportedRange, INSTANT_MESSAGE)),
  z.transform((text: string) => formatInstant(Date.parse(text))),
);

export const dateOrInstantSchema = z.union([dateSchema, instantSchema], INSTANT_MESSAGE);

export const colourSchema = z
  .string(COLOUR_MESSAGE)
  .check(z.trim(), z.regex(/^#[0-9a-f]{6}$/i, COLOUR_MESSAGE));

export const timeZoneSchema = z
  .string(TIME_ZONE_MESSAGE)
  .check(z.trim(), z.refine(isValidTimeZone, TIME_ZONE_MESSAGE), z.overwrite(normalizeTimeZoneCase));
