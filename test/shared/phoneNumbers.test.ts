import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPhoneUrl, parsePhoneNumber } from '@fridgeside/shared/contacts/phoneNumbers';

const EXPECTED_URLS = {
  '(202) 555-0142': 'tel:2025550142',
  ' 202.555.0142 ': 'tel:2025550142',
  '\u202a+1\u00a0(202)\u00a0555\u20110142\u202c': 'tel:+12025550142',
  '+44 (0)20 7946 0018': 'tel:+442079460018',
  '(+44) (0) 20 7946 0018': 'tel:+442079460018',
  '030 / 23125 042': 'tel:03023125042',
  '＋８１ ３－５５５５－０１４２': 'tel:+81355550142',
  '٢٠٢ ٥٥٥ ٠١٤٢': 'tel:2025550142',
  'tel:+1-202-555-0142': 'tel:+12025550142',
  'Mobile: 202 555 0142': 'tel:2025550142',
  '202 555 0142 (work)': 'tel:2025550142',
  '202 555 0142 (after 5pm)': 'tel:2025550142',
  '800 555 0142 WORK': 'tel:8005550142',
  '202-555-0142 x12': 'tel:2025550142,12',
  '202-555-0142, Ext. 12': 'tel:2025550142,12',
  '202-555-0142 (ext 12)': 'tel:2025550142,12',
  '202-555-0142 #12': 'tel:2025550142,12',
  '1-800-EXAMPLE': 'tel:18003926753',
  '*123#': 'tel:*123%23',
  '911': 'tel:911',
};

for (const [text, expectedUrl] of Object.entries(EXPECTED_URLS)) {
  test(`"${text}" is dialled as ${expectedUrl}`, () => {
    assert.equal(buildPhoneUrl('tel', parsePhoneNumber(text).value), expectedUrl);
  });
}

test('a text goes to the number without its extension', () => {
  assert.equal(buildPhoneUrl('sms', parsePhoneNumber('202 555 0142 x12').value), 'sms:2025550142');
});

for (const text of [
  '555-0142 / 555-0177',
  '202 555 0142 or 202 555 0177',
  '555-0142, 555-0177',
  '555 0142 555 0177',
  '+1 202 555 0142 555 0177',
]) {
  test(`"${text}" is refused as two numbers`, () => {
    assert.match(parsePhoneNumber(text).error, /one phone number/);
  });
}

for (const text of ['ask Sam', '12', '202 55O 0142', 'rosa1952@example.com', '2.02555E+09']) {
  test(`"${text}" is refused as unreadable`, () => {
    assert.match(parsePhoneNumber(text).error, /does not look like/);
  });
}
