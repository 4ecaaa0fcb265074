import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTiming, NO_REPEAT } from '@fridgeside/shared/calendar/repeatFields';
import { getSeries } from '@fridgeside/shared/calendar/series';
import { createAllDayFields } from '@fridgeside/shared/calendar/timeFields';
import { addDays } from '@fridgeside/shared/dates/days';
import fc from 'fast-check';
import { readEditorValues } from '../../mobile/src/events/editorValues';
import { describeSeries } from '../../mobile/src/events/repeatText';
import { buildEvent, dateArbitrary, HOME_ZONE, listStarts } from './helpers';
import { patternArbitrary } from './ruleArbitraries';

function buildRepeatingEvent(date, repeatChoices) {
  const repeat = { ...NO_REPEAT, ...repeatChoices };
  return buildEvent(
    date,
    date,
    buildTiming({ times: createAllDayFields(date, date), repeat, timeZone: null }, HOME_ZONE),
  );
}

for (const [start, expectedDates] of [
  ['2027-01-31', ['2027-02-28', '2027-03-31', '2027-04-30']],
  ['2027-01-30', ['2027-02-28', '2027-03-30', '2027-04-30']],
  ['2027-01-29', ['2027-02-28', '2027-03-29', '2027-04-29']],
]) {
  test(`monthly from ${start} takes the last day of a shorter month`, () => {
    const event = buildRepeatingEvent(start, { frequency: 'monthly' });
    assert.deepEqual(listStarts(event, '2027-02-01', '2027-04-30'), expectedDates);
  });
}

test('yearly from 29 February takes 28 February in a common year', () => {
  const event = buildRepeatingEvent('2020-02-29', { frequency: 'yearly' });
  assert.deepEqual(listStarts(event, '2027-01-01', '2028-12-31'), ['2027-02-28', '2028-02-29']);
});

test('monthly by weekday keeps the second Tuesday', () => {
  const event = buildRepeatingEvent('2027-03-09', { frequency: 'monthly', monthlyAnchor: 'weekday' });
  assert.deepEqual(listStarts(event, '2027-04-01', '2027-06-30'), ['2027-04-13', '2027-05-11', '2027-06-08']);
});

test('monthly by weekday from a fifth Tuesday keeps the last Tuesday', () => {
  const event = buildRepeatingEvent('2027-03-30', { frequency: 'monthly', monthlyAnchor: 'weekday' });
  assert.deepEqual(listStarts(event, '2027-04-01', '2027-04-30'), ['2027-04-27']);
});

test('every 2 weeks starts on the first chosen weekday after the start', () => {
  const event = buildRepeatingEvent('2027-03-05', { frequency: 'weekly', intervalWeeks: 2, weekdays: [2] });
  assert.deepEqual(listStarts(event, '2027-03-01', '2027-03-31'), ['2027-03-09', '2027-03-23']);
});

test('every other weekend keeps Saturday and Sunday together', () => {
  const event = buildRepeatingEvent('2027-03-06', {
    frequency: 'weekly',
    intervalWeeks: 2,
    weekdays: [0, 6],
  });
  assert.deepEqual(listStarts(event, '2027-03-01', '2027-03-31'), [
    '2027-03-06',
    '2027-03-07',
    '2027-03-20',
    '2027-03-21',
  ]);
});

test('a weekly repeat that ends in N weeks has N occurrences of each weekday', () => {
  const weekdaysArbitrary = fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 });
  const property = fc.property(
    dateArbitrary,
    weekdaysArbitrary,
    fc.integer({ min: 1, max: 26 }),
    (date, weekdays, end) => {
      const event = buildRepeatingEvent(date, { frequency: 'weekly', weekdays, end });
      assert.equal(listStarts(event, date, addDays(date, 400)).length, end * weekdays.length);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('the editor’s fields for any occurrence of any rule give the same occurrences from there on', () => {
  const boundArbitrary = fc.constantFrom('', ';COUNT=7', ';UNTIL=20280101');
  const property = fc.property(
    dateArbitrary,
    patternArbitrary,
    boundArbitrary,
    fc.nat(),
    (start, pattern, bound, index) => {
      const event = buildEvent(start, start, { rrule: pattern + bound });
      const dates = listStarts(event, start, addDays(start, 2000));
      fc.pre(dates.length > 0);
      const laterDates = dates.slice(index % dates.length);
      const timing = buildTiming(readEditorValues(event, laterDates[0], HOME_ZONE), HOME_ZONE);
      assert.deepEqual(listStarts({ ...event, ...timing }, start, addDays(start, 2000)), laterDates);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

for (const [rrule, sentence] of [
  ['FREQ=DAILY;COUNT=1', 'Every day. Once, on Tue 2 Mar.'],
  ['FREQ=DAILY;INTERVAL=3;BYMONTH=7,8', 'Every 3 days in July and August.'],
  ['FREQ=WEEKLY;UNTIL=20280105', 'Every week on Tuesday. 45 times, last on Tue 4 Jan 2028.'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TU,FR', 'Every 2 weeks on Monday, Tuesday and Friday.'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every week on weekdays.'],
  ['FREQ=MONTHLY;BYMONTHDAY=2,11,23', 'Every month on the 2nd, the 11th and the 23rd.'],
  [
    'FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
    'Every month on the 30th, or the last day of a shorter month.',
  ],
  ['FREQ=YEARLY;BYWEEKNO=2,-1;BYDAY=TU', 'Every year on Tuesday in week 2 and the last week.'],
  ['FREQ=YEARLY;BYYEARDAY=100', 'Every year on the 100th day of the year.'],
  ['FREQ=MONTHLY;BYDAY=2TU,-1FR', 'Every month on the second Tuesday and the last Friday.'],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13', 'Every month on the 13th, if that is Friday.'],
  ['FREQ=MONTHLY;BYDAY=SA,SU;BYSETPOS=-2', 'Every month on the second to last Saturday or Sunday.'],
  ['FREQ=YEARLY', 'Every year on the 2nd of March.'],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1', 'Every year on the last day of February.'],
]) {
  test(`${rrule} is described in words`, () => {
    const series = getSeries(buildEvent('2027-03-02', '2027-03-02', { rrule }), HOME_ZONE);
    assert.equal(describeSeries(series, '2027-03-01'), sentence);
  });
}
