import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { findNearestStartDay } from '@fridgeside/shared/calendar/seriesExtent';
import { getMonthWeeksRange, parseDay } from '@fridgeside/shared/dates/days';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import { buildEvent, HOME_ZONE, listRows, listStarts, PROCESS_ZONES, setProcessZone, ZONES } from './helpers';

for (const processZone of PROCESS_ZONES) {
  test(`an all-day event has one date in every household zone, in a process in ${processZone}`, (context) => {
    setProcessZone(context, processZone);
    for (const timeZone of ZONES) {
      const event = buildEvent('2027-03-19', '2027-03-19');
      const counts = ['2027-03-18', '2027-03-19', '2027-03-20'].map(
        (date) => listStarts(event, date, date, timeZone).length,
      );
      assert.deepEqual(counts, [0, 1, 0]);
    }
  });

  test(`today is the household's date in a process in ${processZone}`, (context) => {
    setProcessZone(context, processZone);
    assert.equal(getZonedDate(Date.parse('2027-03-16T20:30-04:00'), HOME_ZONE), '2027-03-16');
  });
}

test('an overnight event is on both days, and says when it ends on the second', () => {
  const events = [buildEvent('2027-03-12T19:00-05:00', '2027-03-13T07:00-05:00')];
  assert.deepEqual(listRows({ events }), ['03-12 from 19:00 Piano', '03-13 until 07:00 Piano']);
});

test('a timed event fills the days between its first and its last', () => {
  const events = [buildEvent('2027-03-05T19:00-05:00', '2027-03-07T07:00-05:00')];
  assert.deepEqual(listRows({ events }, '2027-03-06', '2027-03-06'), ['03-06 All day Piano']);
});

test('a day lists all-day events first, then by start, and an end at midnight stays off the next day', () => {
  const events = [
    buildEvent('2027-03-10T23:30-05:00', '2027-03-11T00:00-05:00'),
    buildEvent('2027-03-10T09:00-05:00', '2027-03-10T09:00-05:00'),
    buildEvent('2027-03-10', '2027-03-10'),
  ];
  assert.deepEqual(listRows({ events }), [
    '03-10 All day Piano',
    '03-10 09:00 Piano',
    '03-10 23:30 – 00:00 Piano',
  ]);
});

test('a series keeps its wall-clock time across a clock change', () => {
  const event = buildEvent('2027-03-02T16:00-05:00', '2027-03-02T17:00-05:00', { rrule: 'FREQ=WEEKLY' });
  assert.deepEqual(listStarts(event, '2027-03-09', '2027-03-16'), [
    '2027-03-09T21:00:00.000Z',
    '2027-03-16T20:00:00.000Z',
  ]);
});

test('a time in the gap moves forward on that day only', () => {
  const events = [buildEvent('2027-03-01T02:30-05:00', '2027-03-01T02:45-05:00', { rrule: 'FREQ=DAILY' })];
  assert.deepEqual(listRows({ events }, '2027-03-14', '2027-03-15'), [
    '03-14 03:30 – 03:45 Piano',
    '03-15 02:30 – 02:45 Piano',
  ]);
});

test('a repeated time occurs once, at its first instant', () => {
  const event = buildEvent('2027-11-01T01:30-04:00', '2027-11-01T01:45-04:00', { rrule: 'FREQ=DAILY' });
  assert.deepEqual(listStarts(event, '2027-11-07', '2027-11-07'), ['2027-11-07T05:30:00.000Z']);
});

test('recurrenceEnd includes an evening occurrence that is on the next day in UTC', () => {
  const fields = { rrule: 'FREQ=WEEKLY;BYDAY=TU', recurrenceEnd: '2027-03-16' };
  const events = [buildEvent('2027-03-02T20:30-05:00', '2027-03-02T20:30-05:00', fields)];
  assert.deepEqual(listRows({ events }), ['03-02 20:30 Piano', '03-09 20:30 Piano', '03-16 20:30 Piano']);
});

test('a series with its own zone follows that zone and is listed on the household’s days', () => {
  const fields = { rrule: 'FREQ=WEEKLY;BYDAY=TU;COUNT=2', timeZone: 'Asia/Tokyo' };
  const events = [buildEvent('2027-03-09T09:00+09:00', '2027-03-09T09:00+09:00', fields)];
  assert.deepEqual(listRows({ events }), ['03-08 19:00 Piano', '03-15 20:00 Piano']);
});

for (const rrule of [
  'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
  'FREQ=DAILY;BYMONTH=4;BYMONTHDAY=31;COUNT=100000',
  'FREQ=DAILY;INTERVAL=7;BYDAY=SU',
  'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=6;COUNT=3',
]) {
  test(`the search ends for ${rrule}, which never occurs`, () => {
    const event = buildEvent('2027-03-02', '2027-03-02', { rrule });
    assert.deepEqual(listStarts(event, '2027-01-01', '2036-12-31'), []);
    assert.deepEqual(listStarts(event, '9990-01-01', '9998-12-31'), []);
    assert.equal(
      findNearestStartDay(getSeries(event, HOME_ZONE), parseDay('2030-01-01'), () => false),
      undefined,
    );
  });
}

test('a month is covered by whole weeks from the chosen weekday', () => {
  assert.deepEqual(
    [0, 1, 6].map((firstWeekday) => getMonthWeeksRange('2027-03-17', firstWeekday)),
    [
      { from: '2027-02-28', to: '2027-04-03' },
      { from: '2027-03-01', to: '2027-04-04' },
      { from: '2027-02-27', to: '2027-04-02' },
    ],
  );
});
