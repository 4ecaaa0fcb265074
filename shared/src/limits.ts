/** Maximum lengths in grapheme clusters, so that an emoji counts as one character. */
export const TEXT_LIMITS = {
  householdName: 60,
  memberName: 30,
  deviceName: 80,
  eventTitle: 100,
  eventNotes: 10_000,
  address: 500,
  choreTitle: 60,
  groceryText: 60,
  dinner: 80,
  contactName: 100,
  phone: 40,
  contactNote: 2000,
} as const;

/** Maximum numbers of live records per household. */
export const RECORD_LIMITS = {
  members: 100,
  events: 50_000,
  exceptions: 100_000,
  chores: 5000,
  completions: 1_000_000,
  groceries: 20_000,
  purchases: 500,
  meals: 40_000,
  contacts: 10_000,
} as const;

export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_SORT_KEY_LENGTH = 512;
export const MAX_RRULE_LENGTH = 1000;
export const MAX_REMINDER_MINUTES = 28 * 24 * 60;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_HOURS = 48;

/** Devices hold a repeating chore's completions for this many days. */
export const COMPLETION_HISTORY_DAYS = 90;
