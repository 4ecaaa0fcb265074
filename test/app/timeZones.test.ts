import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSupportedZoneName, listTimeZoneOptions } from '../../mobile/src/lib/timeZones';

test('an alias that a device reports is listed first, with its country', () => {
  const [firstOption] = listTimeZoneOptions('Asia/Calcutta');
  assert.equal(firstOption.value, 'Asia/Calcutta');
  assert.match(firstOption.detail, /India/);
});

test('a zone that the list lacks is still listed when selected', () => {
  assert.equal(listTimeZoneOptions('Etc/GMT+5')[0].value, 'Etc/GMT+5');
});

test('no zone is listed twice', () => {
  const zones = listTimeZoneOptions('Europe/London').map(({ value }) => value);
  assert.equal(new Set(zones).size, zones.length);
});

test('every zone that the engine lists can be found by its name', () => {
  const keywords = listTimeZoneOptions('UTC').flatMap((option) => option.keywords.split(' '));
  assert.deepEqual(
    Intl.supportedValuesOf('timeZone').filter((zone) => !keywords.includes(zone)),
    [],
  );
});

test('an engine that lacks a renamed zone gets its former name', (context) => {
  context.mock.method(Intl, 'DateTimeFormat', function (_locale, { timeZone }) {
    if (timeZone === 'Europe/Kyiv') throw new RangeError(`Invalid time zone: ${timeZone}`);
  });
  assert.equal(findSupportedZoneName('Europe/Kyiv'), 'Europe/Kiev');
});
