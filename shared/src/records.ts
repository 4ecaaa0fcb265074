/** YYYY-MM-DD */
export type IsoDate = string;
/** ISO 8601 in UTC with milliseconds, as Date.prototype.toISOString writes it. */
export type IsoInstant = string;

export type Role = 'owner' | 'adult' | 'child';
export type Visibility = 'family' | 'private';
export type ChoreRepeat = 'none' | 'daily' | 'weekly';
export type ContactKind = 'person' | 'place';

export interface User {
  id: string;
  email: string;
  displayName: string;
  createdAt: IsoInstant;
}

export interface Household {
  id: string;
  name: string;
  timeZone: string;
  /** A user id. */
  ownerId: string;
  countryCode: string | null;
  kioskLockdown: boolean;
  kioskPinSet: boolean;
}

interface HouseholdRecord {
  householdId: string;
  /** When a person last edited the record, which can precede its arrival at the server. */
  updatedAt: IsoInstant;
}

export interface Member extends HouseholdRecord {
  id: string;
  userId: string | null;
  name: string;
  colour: string;
  role: Role;
  active: boolean;
}

/** The fields that decide when an event occurs. They merge as one value. */
export interface EventTiming {
  allDay: boolean;
  /** An IsoDate when allDay, else an IsoInstant. */
  start: string;
  /** The last day when allDay, else an IsoInstant. */
  end: string;
  rrule: string | null;
  /** The last date on which an occurrence can start. */
  recurrenceEnd: IsoDate | null;
  /** The zone in which the series keeps its wall-clock time; null is the household's. */
  timeZone: string | null;
}

export interface EventContent extends EventTiming {
  title: string;
  memberIds: string[];
  placeId: string | null;
  locationText: string | null;
  visibility: Visibility;
  notes: string;
  /** Minutes before the start; null is no reminder. */
  reminderMinutes: number | null;
}

export interface HouseholdEvent extends HouseholdRecord, EventContent {
  id: string;
  /** A user id. */
  createdBy: string;
  /** The series that this event was split from. */
  seriesId: string | null;
  /** Set on the read-only events of a subscribed calendar. */
  subscriptionId: string | null;
}

export interface EventException extends HouseholdRecord {
  eventId: string;
  /** The occurrence's start date in the series' zone. */
  date: IsoDate;
  kind: 'skip';
}

export interface ChoreContent {
  title: string;
  /** A member id; null is "Unassigned". */
  assigneeId: string | null;
  dueDate: IsoDate;
  repeat: ChoreRepeat;
  /** For a weekly chore, 0 (Sunday) to 6. Empty is the weekday of dueDate. */
  weekdays: number[];
  intervalWeeks: number;
  /** Members who take turns, in order. Two or more take precedence over assigneeId. */
  rotationIds: string[];
  /** The first date on which a repeating chore is due again. */
  pausedUntil: IsoDate | null;
  emoji: string | null;
}

export interface Chore extends HouseholdRecord, ChoreContent {
  id: string;
  /** A user id. */
  createdBy: string;
}

export interface ChoreCompletion extends HouseholdRecord {
  choreId: string;
  /** The date on which the occurrence was due. */
  date: IsoDate;
  /** A member id; null for an unassigned chore ticked on a kiosk. */
  doneBy: string | null;
  doneAt: IsoInstant;
}

export interface GroceryContent {
  text: string;
  checked: boolean;
  sortKey: string;
}

export interface GroceryItem extends HouseholdRecord, GroceryContent {
  id: string;
  /** A user id; null for a kiosk. */
  addedBy: string | null;
}

/** A grocery text that the household has checked and cleared. */
export interface Purchase extends HouseholdRecord {
  id: string;
  text: string;
  purchaseCount: number;
}

export interface Meal extends HouseholdRecord {
  date: IsoDate;
  dinner: string;
  /** A user id. */
  updatedBy: string;
}

export interface ContactContent {
  kind: ContactKind;
  name: string;
  phone: string | null;
  address: string | null;
  lat: number | null;
  lng: number | null;
  note: string;
  /** YYYY-MM-DD, or --MM-DD when the year is unknown. */
  birthday: string | null;
}

export interface Contact extends HouseholdRecord, ContactContent {
  id: string;
}

export interface SubscriptionContent {
  name: string;
  memberIds: string[];
  visibility: Visibility;
}

/** An external calendar whose events the server copies. Its URL is a secret and is never synchronized. */
export interface Subscription extends HouseholdRecord, SubscriptionContent {
  id: string;
  /** A user id. */
  createdBy: string;
  /** When the last good copy was fetched. */
  refreshedAt: IsoInstant;
  /** Why the latest refresh failed, user-facing; null if it succeeded. */
  refreshError: string | null;
  /** Entries of the last good copy that were unreadable or did not fit on a device. */
  omittedCount: number;
}

/** Every synchronized record type, under the name of its snapshot list. */
export interface RecordByKind {
  members: Member;
  events: HouseholdEvent;
  exceptions: EventException;
  chores: Chore;
  completions: ChoreCompletion;
  groceries: GroceryItem;
  purchases: Purchase;
  meals: Meal;
  contacts: Contact;
  subscriptions: Subscription;
}

export type RecordKind = keyof RecordByKind;
