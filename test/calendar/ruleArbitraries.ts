import { WEEKDAY_CODES } from '@fridgeside/shared/calendar/rule';
import fc from 'fast-check';

const weekday = fc.constantFrom(...WEEKDAY_CODES);
const ordinalWeekday = fc
  .tuple(fc.constantFrom(1, 2, 3, 4, 5, -1, -2), weekday)
  .map((parts) => parts.join(''));
const monthDay = fc.oneof(fc.integer({ min: 1, max: 31 }), fc.constantFrom(29, 30, 31, -1, -2, -30));

function buildListPart(name, item, minLength = 1) {
  return fc.uniqueArray(item, { minLength, maxLength: 4 }).map((items) => `${name}=${items.join(',')}`);
}

function makeOptional(part) {
  return fc.oneof(fc.constant(''), part);
}

function joinParts(...parts) {
  return fc.tuple(...parts).map((values) => values.filter(Boolean).join(';'));
}

const byDay = buildListPart('BYDAY', weekday);
const byMonth = buildListPart('BYMONTH', fc.integer({ min: 1, max: 12 }));
const byMonthDay = buildListPart('BYMONTHDAY', monthDay);
const bySetPos = buildListPart('BYSETPOS', fc.constantFrom(1, 2, -1, -2));
const daysOfMonth = fc.oneof(
  fc.constant(''),
  buildListPart('BYDAY', ordinalWeekday),
  joinParts(byDay, makeOptional(bySetPos)),
  joinParts(byMonthDay, makeOptional(bySetPos)),
  joinParts(byDay, byMonthDay),
);

/** A rule without COUNT or UNTIL, from every combination of parts that the engine supports. */
export const patternArbitrary = joinParts(
  fc.oneof(
    joinParts(fc.constant('FREQ=DAILY'), makeOptional(fc.oneof(byDay, byMonthDay))),
    joinParts(fc.constant('FREQ=WEEKLY'), makeOptional(joinParts(byDay, makeOptional(bySetPos)))),
    joinParts(fc.constant('FREQ=MONTHLY'), daysOfMonth),
    joinParts(fc.constant('FREQ=YEARLY'), daysOfMonth),
  ),
  makeOptional(byMonth),
  makeOptional(fc.integer({ min: 2, max: 5 }).map((interval) => `INTERVAL=${interval}`)),
  makeOptional(weekday.map((code) => `WKST=${code}`)),
);
