import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import { formatDay } from '@fridgeside/shared/dates/days';
import { searchHousehold } from '../../mobile/src/screens/calendar/search/searchHousehold';
import { DataDraft, EMPTY_DATA } from '../../mobile/src/store/householdData';
import { buildEvent, HOME_ZONE } from './helpers';

function searchLists(lists, query) {
  const draft = new DataDraft(EMPTY_DATA);
  draft.putLists(lists);
  return searchHousehold({ ...draft.data, timeZone: HOME_ZONE, today: '2027-03-10' }, query);
}

function listDates(occurrences) {
  return occurrences.map(({ firstDay }) => formatDay(firstDay));
}

test('a series is listed once, at its next occurrence that is not skipped', () => {
  const event = buildEvent('2020-03-03', '2020-03-03', { rrule: 'FREQ=WEEKLY' });
  const { upcoming } = searchLists(
    { events: [event], exceptions: [{ eventId: event.id, date: '2027-03-16' }] },
    'piano',
  );
  assert.deepEqual(listDates(upcoming), ['2027-03-23']);
});

test('events that are over are listed at their last occurrence, latest first', () => {
  const events = [
    buildEvent('2005-03-01', '2005-03-01', { rrule: 'FREQ=DAILY;COUNT=3' }),
    buildEvent('2027-03-09', '2027-03-09'),
  ];
  assert.deepEqual(listDates(searchLists({ events }, 'piano').past), ['2027-03-09', '2005-03-03']);
});

test('every word must match, in the title, notes, place or members, whatever the case and accents', () => {
  const lists = {
    members: [{ id: 'zoe', name: 'Zoë' }],
    contacts: [{ ...RECORD_DEFAULTS.contacts, id: 'cafe', kind: 'place', name: 'Café Rio' }],
    events: [
      buildEvent('2027-03-12', '2027-03-12', { memberIds: ['zoe'], placeId: 'cafe', notes: 'Nana’s book' }),
    ],
  };
  assert.equal(searchLists(lists, " ZOE cafe nana's pia").upcoming.length, 1);
  assert.equal(searchLists(lists, 'zoe violin').upcoming.length, 0);
});

test('a phone number is found without its punctuation', () => {
  const contacts = [
    { ...RECORD_DEFAULTS.contacts, id: 'priya', kind: 'person', name: 'Priya', phone: '(202) 555-0177' },
  ];
  assert.deepEqual(searchLists({ contacts }, '5550177').contacts, contacts);
});
