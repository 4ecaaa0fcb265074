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
  subscriptionName: 60,
} as const;

/** Maximum numbers of live records per household. */
export const RECORD_LIMITS = {
  members: 100,
  events: 50_000,
  exceptions: 100_000,
  chores: 5000,
  completions: 250_000,
  groceries: 100_000,
  purchases: 500,
  meals: 40_000,
  contacts: 10_000,
  subscriptions: 20,
} as const;

export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_JSON_VALUE_COUNT = 6000;
export const MAX_SORT_KEY_LENGTH = 512;
export const MAX_RRULE_LENGTH = 1000;
export const MAX_REMINDER_MINUTES = 28 * 24 * 60;

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const INVITE_CODE_LENGTH = 8;
export const INVITE_LIFETIME_HOURS = 48;

/** Devices hold a repeating chore's completions for this many days. */
export const COMPLETION_HISTORY_DAYS = 90;

/** Applies to an imported file and to a subscribed feed. */
export const MAX_CALENDAR_FILE_MEGABYTES = 20;
export const MAX_CALENDAR_FILE_BYTES = MAX_CALENDAR_FILE_MEGABYTES * 1024 * 1024;
export const MAX_CALENDAR_URL_LENGTH = 2000;
export const CALENDAR_PARSE_TIMEOUT_MS = 60_000;
export const CALENDAR_FETCH_TIMEOUT_MS = 20_000;
export const MAX_CALENDAR_REDIRECTS = 5;

/**
 * The share of a device's store that events may fill. A browser holds about 5 million characters;
 * the remainder is for the other records and the write queue.
 */
export const DEVICE_EVENT_BUDGET_BYTES = 3_500_000;
export const SUBSCRIPTION_BUDGET_BYTES = 750_000;
/** A subscription drops events that ended more than this many days ago. */
export const SUBSCRIPTION_HISTORY_DAYS = 365;

export const MAX_AGENDA_YEARS = 10;
export const MAX_AGENDA_OCCURRENCES = 2_000_000;
