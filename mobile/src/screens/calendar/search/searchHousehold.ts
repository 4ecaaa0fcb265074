import { getOccurrence, type Occurrence } from '@fridgeside/shared/calendar/occurrences';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { findNearestStartDay } from '@fridgeside/shared/calendar/seriesExtent';
import { listContactTexts } from '@fridgeside/shared/contacts/contactSearch';
import { formatDay, parseDay } from '@fridgeside/shared/dates/days';
import type { Chore, Contact, HouseholdEvent, IsoDate } from '@fridgeside/shared/records';
import { compareStrings, getSearchKey } from '@fridgeside/shared/text';
import { isDaySkipped } from '../../../events/seriesEvents';
import type { HouseholdData } from '../../../store/householdData';

interface SearchSource extends Pick<
  HouseholdData,
  'members' | 'events' | 'exceptions' | 'chores' | 'contacts'
> {
  timeZone: string;
  today: IsoDate;
}

interface SearchMatches {
  contacts: Contact[];
  chores: Chore[];
  /** Each matching event's next occurrence, soonest first. */
  upcoming: Occurrence[];
  /** The last occurrence of each matching event that is over, latest first. */
  past: Occurrence[];
}

// Records are immutable, so each one's text is normalized once and not on every keystroke.
const searchKeysByRecord = new WeakMap<object, string>();

function getCachedKey(record: object, texts: (string | null | undefined)[]): string {
  let key = searchKeysByRecord.get(record);
  if (key === undefined) {
    key = getSearchKey(texts.join(' '));
    searchKeysByRecord.set(record, key);
  }
  return key;
}

function getContactKey(contact: Contact | undefined): string {
  return contact ? getCachedKey(contact, listContactTexts(contact)) : '';
}

function getChoreKey(chore: Chore): string {
  return getCachedKey(chore, [chore.title]);
}

function findNearestOccurrence(
  event: HouseholdEvent,
  { exceptions, timeZone, today }: SearchSource,
): Occurrence | undefined {
  const series = getSeries(event, timeZone);
  const fromDay = series.pattern ? parseDay(today) - series.extraDayCount : series.startDay;
  const day = findNearestStartDay(series, fromDay, (startDay) =>
    isDaySkipped(exceptions, event.id, startDay),
  );
  return day === undefined ? undefined : getOccurrence(event, timeZone, formatDay(day));
}

/** A record matches when every word of the query is in its text or its members' names, whatever the case and accents. */
export function searchHousehold(source: SearchSource, query: string): SearchMatches {
  const terms = getSearchKey(query).split(' ').filter(Boolean);
  if (terms.length === 0) return { contacts: [], chores: [], upcoming: [], past: [] };
  const memberKeys = new Map(Array.from(source.members.values(), ({ id, name }) => [id, getSearchKey(name)]));
  const isMatch = (keys: string[], memberIds: (string | null)[] = []): boolean =>
    terms.every(
      (term) =>
        keys.some((key) => key.includes(term)) ||
        memberIds.some((id) => memberKeys.get(id ?? '')?.includes(term)),
    );
  const isEventMatch = (event: HouseholdEvent): boolean => {
    const ownKey = getCachedKey(event, [event.title, event.locationText, event.notes]);
    return isMatch([ownKey, getContactKey(source.contacts.get(event.placeId ?? ''))], event.memberIds);
  };
  const occurrences = Array.from(source.events.values())
    .filter(isEventMatch)
    .flatMap((event) => findNearestOccurrence(event, source) ?? [])
    .sort((left, right) => left.startMs - right.startMs);
  const todayDay = parseDay(source.today);
  return {
    contacts: Array.from(source.contacts.values())
      .filter((contact) => isMatch([getContactKey(contact)]))
      .sort((left, right) => compareStrings(getContactKey(left), getContactKey(right))),
    chores: Array.from(source.chores.values())
      .filter((chore) => isMatch([getChoreKey(chore)], [chore.assigneeId, ...chore.rotationIds]))
      .sort((left, right) => compareStrings(getChoreKey(left), getChoreKey(right))),
    upcoming: occurrences.filter(({ lastDay }) => lastDay >= todayDay),
    past: occurrences.filter(({ lastDay }) => lastDay < todayDay).reverse(),
  };
}
