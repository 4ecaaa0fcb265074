import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPartTiming } from '@fridgeside/shared/calendar/occurrences';
import { findRuleError, normalizeRule } from '@fridgeside/shared/calendar/rule';
import { endSeriesBefore } from '@fridgeside/shared/calendar/timing';
import { addDays } from '@fridgeside/shared/dates/days';
import { formatInstant, resolveZonedDateTime } from '@fridgeside/shared/dates/zones';
import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';
import {
  buildEvent,
  dateArbitrary,
  HOME_ZONE,
  listStarts,
  PROCESS_ZONES,
  setProcessZone,
  ZONES,
} from './helpers';
import { patternArbitrary } from './ruleArbitraries';

function formatCompactDate(text) {
  return text.replace(/[-:]/g, '');
}

const seriesArbitrary = fc
  .record({
    pattern: patternArbitrary,
    date: dateArbitrary,
    // Times in a clock change are in occurrences.test.ts, because libraries disagree on them.
    time: fc.constantFrom('04:00', '09:15', '16:00', '22:45'),
    timeZone: fc.constantFrom(...ZONES),
    bound: fc.constantFrom('none', 'count', 'untilDate', 'untilInstant'),
    size: fc.integer({ min: 1, max: 60 }),
  })
  .map(({ pattern, bound, size, ...start }) => {
    const untilDate = formatCompactDate(addDays(start.date, 13 * size));
    const suffixes = {
      none: '',
      count: `;COUNT=${size}`,
      untilDate: `;UNTIL=${untilDate}`,
      untilInstant: `;UNTIL=${untilDate}T160000Z`,
    };
    return { ...start, rrule: pattern + suffixes[bound] };
  });

function listReferenceStarts({ date, time, timeZone, rrule }, from, to) {
  const rruleString = `DTSTART;TZID=${timeZone}:${formatCompactDate(`${date}T${time}:00`)}\nRRULE:${rrule}`;
  return new RRuleTemporal({ rruleString })
    .between(new Date(addDays(from, -1)), new Date(addDays(to, 2)), true)
    .filter((start) => start.toPlainDate().toString() >= from && start.toPlainDate().toString() <= to)
    .map((start) => formatInstant(start.epochMilliseconds));
}

for (const [seed, processZone] of PROCESS_ZONES.entries()) {
  test(`expansion agrees with rrule-temporal in a process in ${processZone}`, (context) => {
    setProcessZone(context, processZone);
    let occurrenceCount = 0;
    const property = fc.property(
      seriesArbitrary,
      fc.integer({ min: -30, max: 900 }),
      (series, windowOffset) => {
        const from = addDays(series.date, windowOffset);
        const to = addDays(from, 400);
        const start = formatInstant(resolveZonedDateTime(series, series.timeZone));
        const starts = listStarts(
          buildEvent(start, start, { rrule: series.rrule }),
          from,
          to,
          series.timeZone,
        );
        occurrenceCount += starts.length;
        assert.deepEqual(starts, listReferenceStarts(series, from, to));
      },
    );
    fc.assert(property, { seed, numRuns: 250 });
    assert.ok(occurrenceCount > 1000, `Only ${occurrenceCount} occurrences were compared`);
  });
}

test('a split at any occurrence leaves the same occurrences in total', () => {
  const property = fc.property(seriesArbitrary, fc.nat(), ({ date, rrule }, index) => {
    const event = buildEvent(date, date, { rrule });
    const listDates = (timing) => listStarts({ ...event, ...timing }, date, addDays(date, 2000));
    const dates = listDates(event);
    fc.pre(dates.length > 0);
    const splitDate = dates[index % dates.length];
    const partTiming = getPartTiming(event, HOME_ZONE, splitDate, 'following');
    assert.deepEqual([...listDates(endSeriesBefore(event, splitDate)), ...listDates(partTiming)], dates);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('any text is either refused as a rule with a message, or expands to ordered days in the window', () => {
  const fragment = fc.constantFrom(
    ';',
    '=',
    ',',
    '-',
    '0',
    '99999999999',
    'MO',
    ';COUNT=',
    ';UNTIL=',
    ';BYSETPOS=366',
    ';BYHOUR=9',
    ' ',
  );
  const damagedRule = fc
    .tuple(seriesArbitrary, fc.nat(80), fc.nat(4), fc.oneof(fragment, fc.string()))
    .map(
      ([{ rrule }, index, removedCount, text]) =>
        rrule.slice(0, index) + text + rrule.slice(index + removedCount),
    );
  const property = fc.property(fc.oneof(damagedRule, fc.string({ unit: 'binary' })), (text) => {
    const rrule = normalizeRule(text);
    const message = findRuleError(rrule);
    if (message !== null) return assert.match(message, /^[A-Z].*\.$/);
    const dates = listStarts(buildEvent('2027-01-31', '2027-01-31', { rrule }), '2027-03-01', '2027-12-31');
    assert.deepEqual(dates, [...new Set(dates)].filter((date) => date >= '2027-03' && date < '2028').sort());
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
