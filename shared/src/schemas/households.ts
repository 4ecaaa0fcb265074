import * as z from 'zod/mini';
import { INVITE_CODE_LENGTH, TEXT_LIMITS } from '../limits';
import { normalizeCode } from '../text';
import { deviceNameSchema } from './accounts';
import { booleanSchema, colourSchema, createTextSchema, idSchema, timeZoneSchema } from './fields';

const COUNTRY_MESSAGE = 'Choose a country from the list.';
const INVITE_CODE_MESSAGE = `Enter the ${INVITE_CODE_LENGTH}-character code.`;
const PIN_HASH_MESSAGE = 'The PIN could not be read. Set it again.';

const memberNameSchema = createTextSchema({
  maxLength: TEXT_LIMITS.memberName,
  requiredMessage: 'Enter a name.',
});

const householdNameSchema = createTextSchema({
  maxLength: TEXT_LIMITS.householdName,
  requiredMessage: 'Give your household a name.',
});

const countryCodeSchema = z
  .string(COUNTRY_MESSAGE)
  .check(z.trim(), z.toUpperCase(), z.regex(/^[A-Z]{2}$/, COUNTRY_MESSAGE));

export const holidayQuerySchema = z.object({ countryCode: countryCodeSchema });

export const inviteCodeSchema = z
  .string(INVITE_CODE_MESSAGE)
  .check(
    z.overwrite(normalizeCode),
    z.regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), INVITE_CODE_MESSAGE),
  );

export const profileSchema = z.object({ displayName: memberNameSchema, colour: colourSchema });

export const newHouseholdSchema = z.object({
  name: householdNameSchema,
  ...profileSchema.shape,
  timeZone: timeZoneSchema,
  countryCode: z.nullish(countryCodeSchema),
});

export const householdSettingsSchema = z.pick(newHouseholdSchema, { name: true, timeZone: true });

export const householdChangesSchema = z.partial(
  z.object({
    name: householdNameSchema,
    timeZone: timeZoneSchema,
    countryCode: z.nullable(countryCodeSchema),
    ownerId: idSchema,
  }),
);

export const memberSchema = z.object({ name: memberNameSchema, colour: colourSchema });
export const memberChangesSchema = z.partial(memberSchema);
export const newMemberSchema = z.extend(memberSchema, { id: z.optional(idSchema) });

const pinHashSchema = z
  .string(PIN_HASH_MESSAGE)
  .check(z.regex(/^[0-9a-f]{2,128}:[0-9a-f]{64}$/i, PIN_HASH_MESSAGE));

export const kioskChangesSchema = z.partial(z.object({ pinHash: pinHashSchema, lockdown: booleanSchema }));

export const kioskStartSchema = z.extend(kioskChangesSchema, {
  pinHash: pinHashSchema,
  deviceName: z.optional(deviceNameSchema),
});

export type MemberProfile = z.output<typeof profileSchema>;
export type MemberContent = z.output<typeof memberSchema>;
export type NewHousehold = z.output<typeof newHouseholdSchema>;
export type HouseholdChanges = z.output<typeof householdChangesSchema>;
export type KioskChanges = z.output<typeof kioskChangesSchema>;
export type KioskStart = z.output<typeof kioskStartSchema>;
