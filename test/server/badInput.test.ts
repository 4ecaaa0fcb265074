import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import fc from 'fast-check';
import { startFileServer } from './helpers';
import { buildRequest, CALLERS, createRouteFixture, OK, ROUTE_TABLE, sendRequest } from './routeTable';

const PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUNS ?? 60),
  endOnFailure: true,
};

// Each request to these starts a worker thread, so they get fewer runs.
const PARSING_ROUTE = /^POST \/(imports|subscriptions)/;

const EDGE_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\udc00x',
    '\uffff',
    '👨‍👩‍👧‍👦',
    "' OR 1=1 --",
    '\\u0000',
    '__proto__',
    '~'.repeat(512),
    'x'.repeat(3000),
  ],
  ...[
    '2027-02-30',
    '0000-01-01',
    '1001-01-01',
    '9998-12-31',
    '9999-12-31',
    '+275760-09-13',
    '1582-10-10',
    '--02-29',
    'infinity',
  ],
  ...[
    '2027-03-02T24:00:00Z',
    '2016-12-31T23:59:60Z',
    '1001-01-01T00:00:00Z',
    '9998-12-31T23:59:59.9999999Z',
    '2027-03-14T02:30-23:59',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    'Pacific/Kiritimati',
    'etc/gmt+12',
    '+01:00',
    'ZZ',
  ],
  ...[
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;COUNT=9',
    'FREQ=DAILY;COUNT=99999999999',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=DAILY;UNTIL=99991231T235959Z',
  ],
  ...[
    'private',
    'following',
    'weekly',
    'person',
    'true',
    '999999999999999.999999999.------------------------------------',
  ],
];
const OPTIONAL_FIELDS = [
  'id',
  'doneBy',
  'doneAt',
  'sortKey',
  'text',
  'deviceName',
  'ownerId',
  'countryCode',
  'timeZone',
  '__proto__',
];
const HEADER_NAMES = [
  'authorization',
  'x-write-id',
  'x-edited-at',
  'x-household-id',
  'if-match',
  'content-type',
  'content-encoding',
  'x-forwarded-for',
];
const HEADER_VALUES = [
  'gzip',
  'br',
  'Bearer',
  'Bearer x',
  'text/calendar; charset=none',
  'application/json; charset=utf-16',
];

const texts = fc.oneof(
  { arbitrary: fc.constantFrom(...EDGE_TEXTS), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const values = fc.oneof(
  texts,
  texts,
  fc.constantFrom(null, true, -1, 0.5, 2 ** 31, 1e308, 5e-324),
  fc.array(texts),
  fc.jsonValue(),
);
const urlParts = fc.oneof(
  texts.map((text) => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom('%', '%ff', '%ED%A0%80'),
);

const server = await startFileServer();

/** Bodies that differ from a valid one in a field or two, so that they get past the first check. */
function createBodyMutations(body, resource) {
  const fields = fc.oneof(
    ...[Object.keys(body), Object.keys(RECORD_DEFAULTS[resource] ?? {}), OPTIONAL_FIELDS]
      .filter((names) => names.length > 0)
      .map((names) => fc.constantFrom(...names)),
  );
  const changes = fc.array(fc.tuple(fields, values), { minLength: 1, maxLength: 2 }).map(Object.fromEntries);
  const nestedChanges = body.event ? changes.map((event) => ({ event })) : changes;
  return fc.oneof(changes, nestedChanges).map((change) => ({ ...body, ...change }));
}

function createMutations({ method, path, body }) {
  const [pathname, query] = path.split('?');
  const segments = pathname.split('/');
  const headerValues = fc.oneof(
    fc.constantFrom(...HEADER_VALUES),
    texts.map((text) => text.replace(/[^ -~]/g, 'é')),
  );
  const mutations = [
    fc
      .tuple(fc.constantFrom(...HEADER_NAMES), headerValues)
      .map(([name, value]) => ({ headers: { [name]: value } })),
    fc
      .tuple(fc.nat(segments.length - 2), urlParts)
      .map(([index, part]) => ({ path: segments.with(index + 1, part).join('/') })),
  ];
  if (method === 'GET' || query) {
    const validQuery = Object.fromEntries(new URLSearchParams(query));
    const names = fc.constantFrom('since', 'visibility', ...Object.keys(validQuery));
    mutations.push(
      fc.tuple(names, fc.array(urlParts, { maxLength: 2 })).map(([name, parts]) => {
        const otherPairs = Object.entries(validQuery).filter(([otherName]) => otherName !== name);
        const pairs = [...otherPairs, ...parts.map((part) => [name, part])];
        return { path: `${pathname}?${pairs.map((pair) => pair.join('=')).join('&')}` };
      }),
    );
  }
  if (method !== 'GET') mutations.push(fc.record({ body: fc.oneof(fc.jsonValue(), fc.uint8Array()) }));
  if (typeof body !== 'object') return fc.oneof(...mutations);
  return fc.oneof(fc.oneof(...mutations), fc.record({ body: createBodyMutations(body, segments[1]) }));
}

for (const row of ROUTE_TABLE) {
  const [route, statuses] = row;
  test(`${route} answers bad input with a 2xx or a well-formed 4xx`, async () => {
    const fixture = await createRouteFixture(server);
    const caller = fixture.callers[CALLERS[statuses.indexOf(OK)] ?? 'owner'];
    const validRequest = buildRequest(fixture, row);
    const property = fc.asyncProperty(createMutations(validRequest), async (mutation) => {
      const { status, text } = await sendRequest(server, caller, { ...validRequest, ...mutation });
      assert.ok(status < 500, `${status}: ${server.logLines.at(-1)}`);
      if (status >= 400) assert.match(text, /^{"error":{"code":"\w+","message":".+"}}$/);
    });
    const numRuns = Math.ceil(PARAMETERS.numRuns / (PARSING_ROUTE.test(route) ? 4 : 1));
    await fc.assert(property, { ...PARAMETERS, numRuns });
    // Whatever was stored must still be readable.
    await fixture.callers.kiosk.http
      .get(`/households/${fixture.ids.households}/snapshot`)
      .expect(({ status }) => assert.ok(status < 500));
  });
}
