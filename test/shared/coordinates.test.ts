import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCoordinates, parseCoordinates } from '@fridgeside/shared/contacts/coordinates';
import fc from 'fast-check';

const EQUIVALENT_INPUTS = [
  '51.5, -0.12',
  '51.5,-0.12',
  ' (+51.5\t\u22120.12)\n',
  '\u200e51.5; -0.12',
  '51,5 -0,12',
  '51,5, -0,12',
  '51.5°, -0.12°',
  '51.5° N, 0.12° W',
  '51.5n0.12w',
  'N51.5 W0.12',
  '0.12º West 51.5º North',
  `51°30'00.0"N 0°07'12.0"W`,
  '51° 30′ 0″ N, 0° 7′ 12″ W',
  '51°30’0”N 0°7’12”W',
  'N 51 30.000 W 000 07.200',
  'Latitude: 51.5, Longitude: -0.12',
  'geo:51.5,-0.12?z=17',
  'geo:0,0?q=51.5,-0.12(Pool)',
  'https://www.google.com/maps/@51.5,-0.12,15z',
  'https://www.google.com/maps/place/Pool/@51.4,-0.2,17z/data=!3m1!4b1!8m2!3d51.5!4d-0.12!16s',
  'https://www.google.com/maps/search/?api=1&query=51.5%2C-0.12',
  'https://www.google.com/maps/search/51.5,+-0.12?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=50,1&destination=51.5,-0.12',
  'maps.google.com/?q=51.5,-0.12',
  'Pool https://maps.apple.com/?q=Pool&ll=51.5,-0.12',
  'https://maps.apple.com/place?coordinate=51.5,-0.12&name=Pool',
  'https://www.openstreetmap.org/?mlat=51.5&mlon=-0.12#map=12/51.4/-0.2',
  'https://www.openstreetmap.org/#map=17/51.5/-0.12',
];

const REFUSED_INPUTS = [
  ['51,5', /more than one way/],
  ['51,5,12', /more than one way/],
  ['151.2, -33.8', /Latitude comes first/],
  ['51.5, 181', /Longitude is from/],
  ['51.5', /Enter latitude and longitude/],
  ['51.5 N, 0.12 S', /Enter latitude and longitude/],
  ['-51.5 N, 0.12 E', /Enter latitude and longitude/],
  [`51°75'N 0°7'W`, /Enter latitude and longitude/],
  ['51 30 N', /Enter latitude and longitude/],
  ['8 Quay Street', /Enter latitude and longitude/],
  ['https://maps.app.goo.gl/abc123', /link does not hold/],
  ['geo:0,0?q=8+Quay+Street', /link does not hold/],
  ['https://www.google.com/maps/search/12,+5+Quay+Street', /link does not hold/],
  ['https://www.google.com/maps?q=12,%205%20Quay%20Street', /link does not hold/],
  ['https://www.google.com/maps/dir/50,1/Pool/@51.4,-0.2,9z', /link does not hold/],
];

for (const input of EQUIVALENT_INPUTS) {
  test(`reads ${JSON.stringify(input)}`, () => {
    assert.deepEqual(parseCoordinates(input), { value: { lat: 51.5, lng: -0.12 } });
  });
}

for (const [input, expectedMessage] of REFUSED_INPUTS) {
  test(`refuses ${JSON.stringify(input)}`, () => {
    assert.match(parseCoordinates(input).error, expectedMessage);
  });
}

test('south is negative and east is positive', () => {
  assert.deepEqual(parseCoordinates('36.85 S 174.76 E').value, { lat: -36.85, lng: 174.76 });
});

test('any formatted coordinates parse to the same values', () => {
  const createDegreesArbitrary = (max) =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
  const property = fc.property(createDegreesArbitrary(90), createDegreesArbitrary(180), (lat, lng) => {
    assert.deepEqual(parseCoordinates(formatCoordinates({ lat, lng })).value, { lat, lng });
  });
  fc.assert(property, { seed: 515, numRuns: 300 });
});
