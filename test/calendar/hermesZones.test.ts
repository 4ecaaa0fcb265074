import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';

const FullDateTimeFormat = Intl.DateTimeFormat;
const ZONE_MISSING_ON_OLD_DEVICES = 'Europe/Kyiv';
let forcedHourCycle;

// Hermes rejects longOffset and has formatToParts on Android only. A phone's clock setting can force the hour cycle.
Intl.DateTimeFormat = function (locale, options) {
  if (options?.timeZoneName?.endsWith('Offset')) throw new RangeError('Invalid timeZoneName');
  if (options?.timeZone === ZONE_MISSING_ON_OLD_DEVICES) throw new RangeError('Invalid timezone name');
  const formatter = new FullDateTimeFormat(locale, { ...options, hourCycle: forcedHourCycle });
  return { format: formatter.format };
};

// These modules probe Intl when they load.
const { tzOffset } = await import('@date-fns/tz/tzOffset');
const { getZonedDateTime, isValidTimeZone } = await import('@fridgeside/shared/dates/zones');
const { buildEvent, listStarts, ZONES } = await import('./helpers');

test('the date library cannot read an offset without longOffset', () => {
  assert.equal(tzOffset('Europe/Paris', new Date(0)), NaN);
});

// Formatters are cached by zone, so each hour cycle gets its own zones.
for (const [index, hourCycle] of ['h12', 'h23', 'h24'].entries()) {
  test(`wall clocks are right without longOffset, on the ${hourCycle} hour cycle`, () => {
    forcedHourCycle = hourCycle;
    const zones = ZONES.filter((_, zoneIndex) => zoneIndex % 3 === index);
    const instants = fc.date({
      min: new Date('1980-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });
    const property = fc.property(fc.constantFrom(...zones), instants, (timeZone, instant) => {
      const { date, time } = getZonedDateTime(instant.getTime(), timeZone);
      const formatter = new FullDateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' });
      assert.equal(`${date} ${time}`, formatter.format(instant));
    });
    fc.assert(property, { seed: index, numRuns: 500 });
  });
}

test('a series crosses both clock changes without longOffset', () => {
  const event = buildEvent('2027-03-01T02:00-05:00', '2027-03-01T02:00-05:00', { rrule: 'FREQ=DAILY' });
  assert.deepEqual(listStarts(event, '2027-03-14', '2027-03-15'), [
    '2027-03-14T07:00:00.000Z',
    '2027-03-15T06:00:00.000Z',
  ]);
  assert.deepEqual(listStarts(event, '2027-11-06', '2027-11-07'), [
    '2027-11-06T06:00:00.000Z',
    '2027-11-07T07:00:00.000Z',
  ]);
});

test('a renamed zone works on a device that knows only its former name', () => {
  assert.deepEqual(getZonedDateTime(Date.parse('2027-07-01T09:00:00Z'), ZONE_MISSING_ON_OLD_DEVICES), {
    date: '2027-07-01',
    time: '12:00',
  });
});

test('an unknown zone is an error and never NaN', () => {
  assert.equal(isValidTimeZone('Mars/Olympus'), false);
  assert.throws(() => getZonedDateTime(0, 'Mars/Olympus'), RangeError);
});
