import { randomUUID } from 'node:crypto';
import { createFamily, createKiosk, createUser, KIOSK_PIN_HASH } from '../support/accounts';
import { addAdult, addRecord, NEW_HOUSEHOLD, NEW_RECORDS, PROFILE } from './helpers';

export const CALLERS = ['owner', 'adult', 'kiosk', 'removedAdult', 'otherOwner', 'nobody'];

/** Any 2xx status. */
export const OK = 'ok';

// Expected statuses, in the order of CALLERS.
const PUBLIC = [OK, OK, OK, OK, OK, OK];
const ANY_SESSION = [OK, OK, OK, OK, OK, 401];
const ANY_USER = [OK, OK, 403, OK, OK, 401];
// These name a record or a household, so the other household's owner gets 404.
const EVERYONE_HERE = [OK, OK, OK, 404, 404, 401];
const ADULTS_HERE = [OK, OK, 403, 404, 404, 401];
const OWNER_HERE = [OK, 403, 403, 404, 404, 401];
// These act on the caller's own household.
const ANY_MEMBER = [OK, OK, OK, 404, OK, 401];
const ANY_ADULT = [OK, OK, 403, 404, OK, 401];
const ANY_OWNER = [OK, 403, 403, 404, OK, 401];

const KIOSK_SETTINGS = { pinHash: KIOSK_PIN_HASH, lockdown: true };
const EMPTY_CALENDAR = 'BEGIN:VCALENDAR\r\nEND:VCALENDAR\r\n';
const CHILD = { name: 'Ada', colour: '#112233' };

/** Every route, with its expected statuses and a valid body. A string body is sent as text/calendar. */
export const ROUTE_TABLE = [
  ['GET /health', PUBLIC],
  ['POST /auth/code', PUBLIC, () => ({ email: `${randomUUID()}@example.com` })],
  [
    'POST /auth/verify',
    CALLERS.map(() => 400),
    () => ({ email: `${randomUUID()}@example.com`, code: '123456' }),
  ],
  ['POST /auth/sign-out', ANY_SESSION],
  ['GET /me', ANY_USER],
  ['DELETE /me', [409, OK, 403, OK, OK, 401]],
  ['GET /devices', ANY_USER],
  ['DELETE /devices/:id', [OK, 404, 403, 404, 404, 401]],
  ['POST /households', [409, 409, 403, OK, 409, 401], NEW_HOUSEHOLD],
  ['PATCH /households/:householdId', OWNER_HERE, { name: 'Renamed' }],
  ['DELETE /households/:householdId', [409, 403, 403, 404, 404, 401]],
  ['GET /households/:householdId/snapshot', EVERYONE_HERE],
  ['GET /households/:householdId/stream', EVERYONE_HERE],
  ['GET /households/:householdId/export', ADULTS_HERE],
  ['GET /holidays?countryCode=US', ANY_SESSION],
  ['GET /holidays/countries', ANY_USER],
  ['POST /invites', ANY_OWNER],
  ['GET /invites/:code', ANY_USER],
  ['DELETE /invites/:code', ANY_OWNER],
  ['POST /invites/:code/join', [409, 409, 403, OK, 409, 401], PROFILE],
  ['POST /members', ANY_OWNER, CHILD],
  ['PATCH /members/:id', OWNER_HERE, CHILD],
  ['DELETE /members/:id', OWNER_HERE],
  ['POST /kiosk/start', ANY_OWNER, KIOSK_SETTINGS],
  ['PATCH /kiosk', ANY_OWNER, KIOSK_SETTINGS],
  ['PUT /events/:id', ADULTS_HERE, NEW_RECORDS.events],
  ['DELETE /events/:id', ADULTS_HERE],
  ['POST /events/:id/restore', ADULTS_HERE],
  ['POST /events/:id/split', ADULTS_HERE, { date: '2027-03-09', scope: 'one', event: { title: 'Gala' } }],
  ['PUT /events/:id/exceptions/:date', ADULTS_HERE],
  ['DELETE /events/:id/exceptions/:date', ADULTS_HERE],
  ['POST /chores', ANY_ADULT, NEW_RECORDS.chores],
  ['PATCH /chores/:id', ADULTS_HERE, NEW_RECORDS.chores],
  ['DELETE /chores/:id', ADULTS_HERE],
  ['POST /chores/:id/restore', ADULTS_HERE],
  ['POST /chores/:id/completions', EVERYONE_HERE, { date: '2027-03-02' }],
  ['DELETE /chores/:id/completions/:date', EVERYONE_HERE],
  ['POST /groceries', ANY_MEMBER, NEW_RECORDS.groceries],
  ['PATCH /groceries/:id', EVERYONE_HERE, { checked: true }],
  ['DELETE /groceries/:id', ADULTS_HERE],
  ['POST /groceries/:id/restore', ADULTS_HERE],
  ['POST /groceries/clear', ANY_ADULT, ({ ids }) => ({ ids: [ids.groceries] })],
  ['PUT /meals/:date', ANY_ADULT, { dinner: 'Tacos' }],
  ['POST /contacts', ANY_ADULT, NEW_RECORDS.contacts],
  ['PATCH /contacts/:id', ADULTS_HERE, NEW_RECORDS.contacts],
  ['DELETE /contacts/:id', ADULTS_HERE],
  ['POST /contacts/:id/restore', ADULTS_HERE],
  ['GET /households/:householdId/agenda?from=2027-03-01&to=2027-03-31', ADULTS_HERE],
  ['GET /households/:householdId/calendar.ics', ADULTS_HERE],
  ['GET /households/:householdId/feed', ADULTS_HERE],
  ['POST /households/:householdId/feed', ADULTS_HERE],
  ['DELETE /households/:householdId/feed', ADULTS_HERE],
  ['GET /feeds/:token/family.ics', PUBLIC],
  ['POST /imports/ics', ANY_ADULT, EMPTY_CALENDAR],
  ['POST /imports/ics/preview', ANY_ADULT, EMPTY_CALENDAR],
  ['POST /subscriptions', ANY_ADULT, ({ calendarUrl }) => ({ url: calendarUrl })],
  ['PATCH /subscriptions/:id', ADULTS_HERE, { name: 'School' }],
  ['DELETE /subscriptions/:id', ADULTS_HERE],
  ['GET /subscriptions/:id/source', [OK, 404, 403, 404, 404, 401]],
  ['POST /subscriptions/:id/refresh', ADULTS_HERE],
];

/** A household with one of everything. `ids` maps a path's first segment to the value of its parameter. */
export async function createRouteFixture(server) {
  const family = await createFamily(server);
  const { owner, partner: adult } = family;
  const kiosk = await createKiosk(server, family);
  const removedAdult = await addAdult(server, family);
  await owner.callApi('DELETE', `/members/${removedAdult.memberId}`);
  const otherOwner = await createUser(server);
  await otherOwner.callApi('POST', '/households', NEW_HOUSEHOLD);
  const calendarUrl = server.addCalendarSite(EMPTY_CALENDAR).url;
  const feed = await owner.callApi('POST', `/households/${family.householdId}/feed`);
  const ids = {
    feeds: feed.url.split('/').at(-2),
    subscriptions: (await owner.callApi('POST', '/subscriptions', { url: calendarUrl, visibility: 'family' }))
      .id,
    households: family.householdId,
    members: family.memberIds.mia,
    devices: (await owner.callApi('GET', '/devices')).devices.find((device) => device.kiosk).id,
    invites: (await owner.callApi('POST', '/invites')).code,
    events: (await addRecord(owner, 'events', { rrule: 'FREQ=WEEKLY' })).id,
    chores: (await addRecord(owner, 'chores')).id,
    groceries: (await addRecord(owner, 'groceries', { checked: true })).id,
    contacts: (await addRecord(owner, 'contacts')).id,
  };
  return { ids, calendarUrl, callers: { owner, adult, kiosk, removedAdult, otherOwner, nobody: null } };
}

/** The valid request of a table row. */
export function buildRequest(fixture, [route, , body]) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':date', '2027-03-09').replace(/:\w+/, fixture.ids[pattern.split('/')[1]]);
  return { method, path, body: typeof body === 'function' ? body(fixture) : body };
}

/** Resolves to the status and the body's text. A stream is closed as soon as it opens. */
export async function sendRequest(server, caller, { method, path, body, headers = {} }) {
  const isCalendar = typeof body === 'string';
  const response = await fetch(server.url + path, {
    method,
    headers: {
      'content-type': isCalendar ? 'text/calendar' : 'application/json',
      ...(caller && { authorization: `Bearer ${caller.token}` }),
      ...headers,
    },
    body: isCalendar || body instanceof Uint8Array ? body : JSON.stringify(body),
    signal: AbortSignal.timeout(30_000),
  });
  const isStream = response.headers.get('content-type')?.startsWith('text/event-stream');
  return { status: response.status, text: await (isStream ? response.body.cancel() : response.text()) };
}
