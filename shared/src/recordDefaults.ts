import type {
  ChoreContent,
  ContactContent,
  EventTiming,
  GroceryContent,
  HouseholdEvent,
  Member,
} from './records';

/** Values of the fields that a create request may omit. */
export const RECORD_DEFAULTS = {
  members: { userId: null, role: 'child', active: true } satisfies Partial<Member>,
  events: {
    allDay: false,
    rrule: null,
    recurrenceEnd: null,
    timeZone: null,
    memberIds: [],
    placeId: null,
    locationText: null,
    visibility: 'family',
    notes: '',
    reminderMinutes: null,
    seriesId: null,
    subscriptionId: null,
  } satisfies Partial<HouseholdEvent>,
  chores: {
    assigneeId: null,
    repeat: 'none',
    weekdays: [],
    intervalWeeks: 1,
    rotationIds: [],
    pausedUntil: null,
    emoji: null,
  } satisfies Partial<ChoreContent>,
  groceries: { checked: false } satisfies Partial<GroceryContent>,
  contacts: {
    phone: null,
    address: null,
    lat: null,
    lng: null,
    note: '',
    birthday: null,
  } satisfies Partial<ContactContent>,
};

export const EVENT_TIMING_FIELDS = [
  'allDay',
  'start',
  'end',
  'rrule',
  'recurrenceEnd',
  'timeZone',
] as const satisfies readonly (keyof EventTiming)[];
