import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatClockTime } from '../../mobile/src/lib/dateFormats';
import { parseTypedTime } from '../../mobile/src/lib/typedTime';

for (const [text, assumedPeriod, expectedTime] of [
  ['4', 'PM', '16:00'],
  ['430', 'PM', '16:30'],
  ['12', 'AM', '00:00'],
  [' 4.30 a.m. ', 'PM', '04:30'],
  ['04:30', 'PM', '04:30'],
  ['1630', 'AM', '16:30'],
  ['4,30', null, '04:30'],
  ['4pm', null, '16:00'],
  ['１６：３０', null, '16:30'],
  ['', null, null],
  ['24:00', null, null],
  ['4:3', null, null],
  ['4:60', null, null],
  ['16 am', 'AM', null],
]) {
  test(`"${text}" with assumed period ${assumedPeriod} is ${expectedTime}`, () => {
    assert.equal(parseTypedTime(text, assumedPeriod), expectedTime);
  });
}

test('every time that the app shows can be typed back', () => {
  for (let minute = 0; minute < 24 * 60; minute++) {
    const time = new Date(minute * 60_000).toISOString().slice(11, 16);
    assert.equal(parseTypedTime(formatClockTime(time, true), null), time);
    assert.equal(parseTypedTime(formatClockTime(time, false), 'PM'), time);
  }
});
