import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ApiError } from '@fridgeside/server/errors';
import { listSeriesEvents } from '@fridgeside/server/ical/parsedSeries';
import { serializeEvent } from '@fridgeside/server/ical/serializeEvent';
import { serializeZone } from '@fridgeside/server/ical/serializeZone';
import { findTimingError } from '@fridgeside/shared/calendar/timing';
import { addDays, isValidDate } from '@fridgeside/shared/dates/days';
import { formatInstant, resolveZonedDateTime } from '@fridgeside/shared/dates/zones';
import { newEventSchema } from '@fridgeside/shared/schemas/events';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { startFileServer } from '../server/helpers';
import { createFamily } from '../support/accounts';
import { buildCalendar, buildEntry } from '../support/calendarFiles';
import {
  expandCalendar,
  expandEvents,
  getAgenda,
  HOME_ZONE,
  importText,
  parseText,
  sendCalendar,
} from './helpers';

const SEED = 5545;
const ZONES = [
  'Europe/London',
  'Australia/Lord_Howe',
  'Asia/Kolkata',
  'Asia/Jerusalem',
  'America/Santiago',
  'UTC',
];
// Days of 2027, from 0, on and just before which New York and London change their clocks.
const CLOCK_CHANGE_DAYS = [71, 72, 85, 86, 302, 303, 309, 310];
const RULES = [
  'FREQ=DAILY;INTERVAL=3',
  'FREQ=DAILY;COUNT=40',
  'BYDAY=MO,TH;FREQ=WEEKLY;COUNT=9',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;WKST=SU',
  'FREQ=WEEKLY;UNTIL=20271107T120000Z',
  'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
  'FREQ=MONTHLY;INTERVAL=2;BYDAY=2WE',
  'FREQ=YEARLY',
];

const server = await startFileServer();

const eventArbitrary = fc
  .record({
    title: fc.constantFrom('Swim', 'a,b;c\\n', 'חלב 🌮'.repeat(15), 'x\nEND:VEVENT'),
    allDay: fc.boolean(),
    startDay: fc.oneof(fc.nat(365), fc.constantFrom(...CLOCK_CHANGE_DAYS)),
    time: fc.constantFrom('01:30', '02:30', '09:15', '16:00', '22:45'),
    length: fc.nat(60),
    rrule: fc.option(fc.constantFrom(...RULES)),
    endDay: fc.option(fc.nat(300), { freq: 2 }),
    timeZone: fc.option(fc.constantFrom(...ZONES), { freq: 2 }),
    skippedDays: fc.uniqueArray(fc.nat(14), { maxLength: 3 }),
  })
  .map(({ startDay, time, length, endDay, skippedDays, ...fields }) => {
    const date = addDays('2027-01-01', startDay);
    const startMs = resolveZonedDateTime({ date, time }, fields.timeZone ?? HOME_ZONE);
    return {
      ...fields,
      start: fields.allDay ? date : formatInstant(startMs),
      end: fields.allDay ? addDays(date, length % 4) : formatInstant(startMs + length * 1_800_000),
      recurrenceEnd: fields.rrule && endDay !== null ? addDays(date, endDay) : null,
      skippedDates: skippedDays.map((day) => addDays(date, day)),
    };
  });

function assertRoundTrip(fields) {
  const event = { ...fields, id: 'id', updatedAt: '2027-01-01T00:00:00.000Z' };
  const exceptions = event.skippedDates.map((date) => ({ eventId: event.id, date }));
  assert.deepEqual(
    expandCalendar(parseText(buildCalendar(serializeEvent(event, event.skippedDates, HOME_ZONE)))),
    expandEvents({ events: [event], exceptions, timeZone: HOME_ZONE }),
  );
}

test('a serialized event parses back to the same occurrences', () => {
  fc.assert(fc.property(eventArbitrary, assertRoundTrip), { seed: SEED, numRuns: 500 });
});

test('a series that starts in the second pass of a repeated hour parses back to the same occurrences', () => {
  const timing = { allDay: false, start: '2027-11-07T06:30:00.000Z', end: '2027-11-07T07:30:00.000Z' };
  assertRoundTrip({ title: 'Shift', ...timing, rrule: 'FREQ=DAILY;COUNT=3', skippedDates: [] });
});

test('an exported BYWEEKNO rule names its weekday', () => {
  const timing = { allDay: true, start: '2027-01-12', end: '2027-01-12', rrule: 'FREQ=YEARLY;BYWEEKNO=2' };
  const event = { ...timing, title: 'Bins', updatedAt: '2027-01-01T00:00:00.000Z' };
  assert.match(serializeEvent(event, [], HOME_ZONE), /BYWEEKNO=2;BYDAY=TU/);
});

test('export followed by import gives another household the same agenda', async () => {
  const property = fc.asyncProperty(
    fc.array(eventArbitrary, { minLength: 12, maxLength: 12 }),
    async (events) => {
      const [{ owner: exporter }, { owner: importer }] = await Promise.all([
        createFamily(server),
        createFamily(server),
      ]);
      for (const event of events) {
        const { id } = await exporter.callApi('PUT', `/events/${randomUUID()}`, event);
        for (const date of event.skippedDates)
          await exporter.callApi('PUT', `/events/${id}/exceptions/${date}`);
      }
      await importText(
        importer,
        (await exporter.http.get(`/households/${exporter.householdId}/calendar.ics`)).text,
      );
      const expectedAgenda = await getAgenda(exporter, '2027-01-01', '2028-12-31');
      assert.notEqual(expectedAgenda.length, 0);
      assert.deepEqual(await getAgenda(importer, '2027-01-01', '2028-12-31'), expectedAgenda);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 3, endOnFailure: true });
});

for (const timeZone of [HOME_ZONE, 'America/Sao_Paulo', ...ZONES]) {
  test(`ical.js reads the exported VTIMEZONE of ${timeZone} as Intl does`, () => {
    const zone = new ICAL.Timezone(ICAL.Component.fromString(serializeZone(timeZone, 2005)));
    for (let date = '2050-01-01'; date > '2005-01-01'; date = addDays(date, -11)) {
      const time = ICAL.Time.fromDateTimeString(`${date}T12:00:00`);
      const epochMs = Date.parse(`${date}T12:00:00Z`) - zone.utcOffset(time) * 1000;
      assert.equal(epochMs, resolveZonedDateTime({ date, time: '12:00' }, timeZone), date);
    }
  });
}

const INTACT_TEXT = buildCalendar(
  serializeZone('Europe/Berlin', 2027).replace('Europe/Berlin', 'Club'),
  buildEntry(
    'Swim',
    'DTSTART;TZID=Club:20270302T160000',
    'DURATION:P1DT1H',
    'RRULE:FREQ=WEEKLY;INTERVAL=1;BYDAY=TU;UNTIL=20270601T000000Z',
    'EXDATE:20270309T150000Z,20270323',
    'RDATE;VALUE=PERIOD:20270305T100000Z/PT3H',
  ),
  buildEntry('Swim', 'RECURRENCE-ID;RANGE=THISANDFUTURE:20270316T150000Z', 'DTSTART:20270316T170000Z'),
  buildEntry(
    'Bins',
    'DTSTART;VALUE=DATE:20270301',
    'DTEND:20270302',
    'RRULE:FREQ=MONTHLY;COUNT=5;BYDAY=-1FR',
  ),
  buildEntry(
    'Call',
    'RECURRENCE-ID:20270301T100000Z',
    'DTSTART;TZID=Asia/Tokyo:20270301T100000',
    'CLASS:PRIVATE',
  ),
);
const INSERTIONS = [
  '',
  ...'09:;=,"/-\\\0\r\n é',
  '9999',
  '0000',
  '1000',
  '9'.repeat(20),
  '\nBEGIN:VEVENT\n',
  '\nEND:VCALENDAR\n',
];

const damagedTextArbitrary = fc
  .array(fc.noBias(fc.tuple(fc.nat(INTACT_TEXT.length), fc.nat(4), fc.constantFrom(...INSERTIONS))), {
    minLength: 1,
    maxLength: 8,
  })
  .map((edits) =>
    edits.reduce(
      (text, [index, removedCount, insertion]) =>
        text.slice(0, index) + insertion + text.slice(index + removedCount),
      INTACT_TEXT,
    ),
  );

function parseOrRefuse(text) {
  try {
    return parseText(text);
  } catch (error) {
    if (error instanceof ApiError) return { series: [] };
    throw error;
  }
}

test('a damaged file is refused or yields only events that the API would accept', () => {
  const property = fc.property(damagedTextArbitrary, (text) => {
    const { series } = parseOrRefuse(text);
    for (const event of series.flatMap(listSeriesEvents)) {
      assert.equal(findTimingError(newEventSchema.parse(event)), null);
    }
    assert.ok(series.flatMap(({ skippedDates }) => skippedDates).every(isValidDate));
  });
  fc.assert(property, { seed: SEED, numRuns: 600, endOnFailure: true });
});

test('the import route answers a damaged file without a server error', async () => {
  const { owner } = await createFamily(server);
  for (const text of fc.sample(damagedTextArbitrary, { seed: SEED, numRuns: 5 })) {
    assert.ok([200, 400].includes((await sendCalendar(owner, '/imports/ics', text)).status), text);
  }
  assert.notEqual((await getAgenda(owner)).length, 0);
});
