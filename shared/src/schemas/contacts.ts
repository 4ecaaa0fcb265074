import * as z from 'zod/mini';
import { convertBirthdayToDate } from '../contacts/birthdays';
import { isValidDate } from '../dates/days';
import { TEXT_LIMITS } from '../limits';
import type { ContactContent } from '../records';
import { createNullableTextSchema, createTextSchema, idSchema } from './fields';

const BIRTHDAY_MESSAGE = 'Choose a valid birthday.';

function createCoordinateSchema(maxDegrees: number): z.ZodMiniType<number | null, number | null> {
  const message = `Use a number from -${maxDegrees} to ${maxDegrees}.`;
  return z.nullable(z.number(message).check(z.gte(-maxDegrees, message), z.lte(maxDegrees, message)));
}

function isValidBirthday(birthday: string): boolean {
  return isValidDate(convertBirthdayToDate(birthday));
}

export const contactSchema = z.object({
  kind: z.enum(['person', 'place'], 'Choose a person or a place.'),
  name: createTextSchema({ maxLength: TEXT_LIMITS.contactName, requiredMessage: 'Enter a name.' }),
  phone: createNullableTextSchema(TEXT_LIMITS.phone),
  address: createNullableTextSchema(TEXT_LIMITS.address),
  lat: createCoordinateSchema(90),
  lng: createCoordinateSchema(180),
  note: createTextSchema({ maxLength: TEXT_LIMITS.contactNote }),
  birthday: z.nullable(z.string(BIRTHDAY_MESSAGE).check(z.refine(isValidBirthday, BIRTHDAY_MESSAGE))),
}) satisfies z.ZodMiniType<ContactContent>;

export const contactChangesSchema = z.partial(contactSchema);

export const newContactSchema = z.extend(contactChangesSchema, {
  ...z.pick(contactSchema, { kind: true, name: true }).shape,
  id: z.optional(idSchema),
});
