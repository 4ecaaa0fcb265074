import {
  findBirthdayError,
  joinBirthday,
  splitBirthday,
  type BirthdayParts,
} from '@fridgeside/shared/contacts/birthdays';
import { containsLink, formatCoordinates, parseCoordinates } from '@fridgeside/shared/contacts/coordinates';
import { parsePhoneNumber } from '@fridgeside/shared/contacts/phoneNumbers';
import type { ContactContent, IsoDate } from '@fridgeside/shared/records';
import { contactSchema } from '@fridgeside/shared/schemas/contacts';
import * as z from 'zod/mini';
import { pickChangedFields } from '../../store/changedFields';

const ADDRESS_LINK_MESSAGE = 'Enter a street address here. A maps link goes under Coordinates.';

export interface ContactValues extends Omit<ContactContent, 'lat' | 'lng' | 'birthday'>, BirthdayParts {
  coordinates: string;
}

export function createContactValues(content: ContactContent): ContactValues {
  const { kind, name, phone, address, note, birthday } = content;
  const coordinates = formatCoordinates(content);
  return {
    kind,
    name,
    phone: phone ?? '',
    address: address ?? '',
    note,
    coordinates,
    ...splitBirthday(birthday),
  };
}

/** The API accepts any text as a phone or an address, so those are checked only if they differ from openedValues. */
export function createContactValuesSchema(
  openedValues: ContactValues,
  today: IsoDate,
): z.ZodMiniType<ContactValues, ContactValues> {
  const fieldsSchema = z.extend(z.omit(contactSchema, { lat: true, lng: true, birthday: true }), {
    coordinates: z.string().check(z.trim()),
    birthMonth: z.nullable(z.number()),
    birthDay: z.string(),
    birthYear: z.string(),
  });
  return fieldsSchema.check(
    z.superRefine((values, context) => {
      function reportError(field: keyof ContactValues, message: string | undefined): void {
        if (message !== undefined)
          context.addIssue({ code: 'custom', path: [field], message, input: values[field] });
      }
      const { phone, address, coordinates } = values;
      const birthdayError = findBirthdayError(values, today);
      if (phone && phone !== openedValues.phone) reportError('phone', parsePhoneNumber(phone).error);
      if (address && address !== openedValues.address && containsLink(address))
        reportError('address', ADDRESS_LINK_MESSAGE);
      if (coordinates) reportError('coordinates', parseCoordinates(coordinates).error);
      if (birthdayError) reportError(birthdayError.field, birthdayError.message);
    }),
  );
}

export function convertToContactContent(values: ContactValues): ContactContent {
  const { kind, name, phone, address, note, coordinates } = values;
  const { lat = null, lng = null } = parseCoordinates(coordinates).value ?? {};
  return {
    kind,
    name,
    phone: phone || null,
    address: address || null,
    lat,
    lng,
    note,
    birthday: joinBirthday(values),
  };
}

/**
 * A change of address or of either coordinate sends both coordinates. Merging field by field
 * could otherwise pair them with another device's latitude, or with an address that they do not match.
 */
export function pickChangedContactFields(
  before: ContactContent,
  after: ContactContent,
): Partial<ContactContent> {
  const changes = pickChangedFields(before, after);
  const hasMoved = 'address' in changes || 'lat' in changes || 'lng' in changes;
  return hasMoved ? { ...changes, lat: after.lat, lng: after.lng } : changes;
}

export function hasStaleCoordinates(before: ContactContent, after: ContactContent): boolean {
  const isAddressReplaced =
    before.address !== null && after.address !== null && after.address !== before.address;
  return isAddressReplaced && after.lat !== null && after.lat === before.lat && after.lng === before.lng;
}
