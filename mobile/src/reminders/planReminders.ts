import { listDayPlans } from '@fridgeside/shared/calendar/dayPlans';
import type { Occurrence } from '@fridgeside/shared/calendar/occurrences';
import { addDays, formatDay, parseDay } from '@fridgeside/shared/dates/days';
import { getZonedDate, resolveZonedDateTime } from '@fridgeside/shared/dates/zones';
import { MAX_REMINDER_MINUTES } from '@fridgeside/shared/limits';
import type { HouseholdEvent } from '@fridgeside/shared/records';
import { millisecondsInDay, millisecondsInMinute, minutesInDay } from 'date-fns/constants';
import type { ReminderEvent } from '../api/notifier';
import { formatDate } from '../lib/dateFormats';
import {
  formatEventLocation,
  formatOccurrenceTime,
  getOccurrenceKey,
  type ClockOptions,
} from '../lib/occurrenceText';
import type { HouseholdData } from '../store/householdData';

// iOS keeps 64 pending notifications per app.
export const MAX_PENDING_REMINDERS = 60;
export const ALL_DAY_REMINDER_TIME = '09:00';
// The longer horizon is expanded only when the shorter one leaves room.
const HORIZON_DAY_COUNTS = [14, 366];

interface PlanOptions {
  userId: string;
  nowMs: number;
  uses24HourClock: boolean;
}

interface DueOccurrence {
  occurrence: Occurrence;
  remindAtMs: number;
}

/** An event reminds the adults whom it names, or every adult when it names none. */
function remindsUser(event: HouseholdEvent, userId: string, { members }: HouseholdData): boolean {
  if (event.reminderMinutes === null) return false;
  if (event.visibility === 'private') return event.createdBy === userId;
  const namedUserIds = event.memberIds.flatMap((memberId) => members.get(memberId)?.userId ?? []);
  return namedUserIds.length === 0 || namedUserIds.includes(userId);
}

function getReminderTime({ event, startMs, firstDay }: Occurrence, timeZone: string): number {
  const anchorMs = event.allDay
    ? resolveZonedDateTime({ date: formatDay(firstDay), time: ALL_DAY_REMINDER_TIME }, timeZone)
    : startMs;
  return anchorMs - (event.reminderMinutes ?? 0) * millisecondsInMinute;
}

function listDueOccurrences(
  data: HouseholdData,
  timeZone: string,
  { userId, nowMs }: PlanOptions,
  dayCount: number,
): DueOccurrence[] {
  const events = [...data.events.values()].filter((event) => remindsUser(event, userId, data));
  const source = { events, exceptions: data.exceptions.values(), timeZone, contacts: [], holidays: [] };
  const today = getZonedDate(nowMs, timeZone);
  const lastStartDate = addDays(today, dayCount + MAX_REMINDER_MINUTES / minutesInDay + 1);
  return listDayPlans(source, today, lastStartDate)
    .flatMap(({ date, occurrences }) => occurrences.filter(({ firstDay }) => firstDay === parseDay(date)))
    .map((occurrence) => ({ occurrence, remindAtMs: getReminderTime(occurrence, timeZone) }))
    .filter(({ remindAtMs }) => remindAtMs > nowMs && remindAtMs <= nowMs + dayCount * millisecondsInDay)
    .sort((left, right) => left.remindAtMs - right.remindAtMs);
}

function buildReminder(
  { occurrence, remindAtMs }: DueOccurrence,
  data: HouseholdData,
  clock: ClockOptions,
): ReminderEvent {
  const { event } = occurrence;
  const date = formatDay(occurrence.firstDay);
  const details = [
    date === getZonedDate(remindAtMs, clock.timeZone) ? '' : formatDate(date, 'short'),
    formatOccurrenceTime(occurrence, date, clock),
    event.memberIds.flatMap((memberId) => data.members.get(memberId)?.name ?? []).join(', '),
    formatEventLocation(event, data.contacts.get(event.placeId ?? '')),
  ];
  return {
    id: getOccurrenceKey(occurrence),
    title: event.title,
    body: details.filter(Boolean).join(' · '),
    remindAt: new Date(remindAtMs),
  };
}

/** Lists the user's next reminders, earliest first. */
export function planReminders(data: HouseholdData, options: PlanOptions): ReminderEvent[] {
  if (!data.household) return [];
  const { timeZone } = data.household;
  let dueOccurrences: DueOccurrence[] = [];
  for (const dayCount of HORIZON_DAY_COUNTS) {
    dueOccurrences = listDueOccurrences(data, timeZone, options, dayCount);
    if (dueOccurrences.length >= MAX_PENDING_REMINDERS) break;
  }
  const clock = { timeZone, uses24HourClock: options.uses24HourClock };
  return dueOccurrences.slice(0, MAX_PENDING_REMINDERS).map((due) => buildReminder(due, data, clock));
}
