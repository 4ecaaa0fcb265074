import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purgeExpiredData } from '@fridgeside/server/jobs/purge';
import { refreshDueSubscriptions } from '@fridgeside/server/jobs/refreshSubscriptions';
import { createFetchError } from '@fridgeside/server/services/calendars/calendarFetcher';
import { SUBSCRIPTION_BUDGET_BYTES } from '@fridgeside/shared/limits';
import { startFileServer } from '../server/helpers';
import { createFamily, createKiosk, getSnapshot } from '../support/accounts';
import {
  buildCalendar,
  buildDailyEntries,
  buildEntry,
  buildSchoolCalendar,
  formatRelativeDate,
} from '../support/calendarFiles';

const server = await startFileServer();

const buildUpcomingEntry = (title, ...lines) =>
  buildEntry(title, `DTSTART:${formatRelativeDate(5)}T150000Z`, ...lines);
const TEAM_CALENDAR = buildCalendar('X-WR-CALNAME:Tigers', buildUpcomingEntry('Match'));

/** The partner subscribes, so that the creator can be removed. */
async function createSubscribedFamily({ text = TEAM_CALENDAR, visibility = 'family' } = {}) {
  const family = await createFamily(server);
  const site = server.addCalendarSite(text);
  const { id } = await family.partner.callApi('POST', '/subscriptions', {
    url: ` ${site.url.replace('https', 'webcal')} `,
    memberIds: [family.memberIds.mia],
    visibility,
  });
  return { ...family, site, path: `/subscriptions/${id}` };
}

async function listTitles(actor) {
  return (await getSnapshot(actor)).events.map(({ title }) => title).sort();
}

function runRefreshJob() {
  return refreshDueSubscriptions(server.context, new AbortController().signal);
}

async function runRefreshJobAnHourLater({ url }) {
  await server.database.query(
    `UPDATE subscription_sources SET attempted_at = now() - interval '1 hour' WHERE url = $1`,
    [url],
  );
  await runRefreshJob();
}

test('subscribed events reach the family with their members, and are read-only', async () => {
  const { owner, memberIds } = await createSubscribedFamily();
  const { subscriptions, events } = await getSnapshot(owner);
  assert.deepEqual([subscriptions[0].name, events[0].memberIds], ['Tigers', [memberIds.mia]]);
  await owner.http.put(`/events/${events[0].id}`).send({ title: 'Mine' }).expect(403);
});

test('an address that is not https or webcal is refused', async () => {
  const { owner } = await createFamily(server);
  const { body } = await owner.http
    .post('/subscriptions')
    .send({ url: 'http://calendar.example/a.ics' })
    .expect(400);
  assert.deepEqual([body.error.code, body.error.field], ['invalid_input', 'url']);
});

test('the address reaches its creator, and no snapshot, export or log', async () => {
  const { owner, partner, site, path, householdId } = await createSubscribedFamily();
  site.body = () => Promise.reject(new Error(`connect failed for ${site.url}`));
  await runRefreshJobAnHourLater(site);
  assert.deepEqual(await partner.callApi('GET', `${path}/source`), { url: site.url, skipped: [] });
  const outputs = [
    await getSnapshot(owner),
    await owner.callApi('GET', `/households/${householdId}/export`),
    server.logLines,
  ];
  assert.doesNotMatch(JSON.stringify(outputs), /calendar\.example/);
});

test('a private subscription reaches neither another adult nor the kiosk', async () => {
  const family = await createSubscribedFamily({ visibility: 'private' });
  for (const viewer of [family.owner, await createKiosk(server, family)]) {
    const { subscriptions, events } = await getSnapshot(viewer);
    assert.deepEqual([subscriptions, events], [[], []]);
  }
  await family.owner.http.delete(family.path).expect(404);
});

test('making a subscription private removes it and its events from other devices', async () => {
  const { owner, partner, path } = await createSubscribedFamily();
  const { cursor } = await getSnapshot(owner);
  await owner.http.patch(path).send({ visibility: 'private' }).expect(403);
  await partner.callApi('PATCH', path, { visibility: 'private' });
  assert.deepEqual((await getSnapshot(owner, cursor)).removed.map(({ kind }) => kind).sort(), [
    'events',
    'subscriptions',
  ]);
});

test('an entry marked private stays so when its subscription turns family', async () => {
  const text = buildCalendar(buildUpcomingEntry('Match'), buildUpcomingEntry('Therapy', 'CLASS:PRIVATE'));
  const { owner, partner, path } = await createSubscribedFamily({ text, visibility: 'private' });
  await partner.callApi('PATCH', path, { visibility: 'family' });
  assert.deepEqual([await listTitles(owner), await listTitles(partner)], [['Match'], ['Match', 'Therapy']]);
});

test('the job replaces the events, once within the hour', async () => {
  const { owner, site } = await createSubscribedFamily();
  site.body = buildCalendar(buildUpcomingEntry('Final'));
  await runRefreshJobAnHourLater(site);
  await runRefreshJob();
  assert.deepEqual([await listTitles(owner), site.requestCount], [['Final'], 2]);
});

test('a refresh that changes only UIDs rewrites no event', async () => {
  const { owner, site } = await createSubscribedFamily();
  const { cursor } = await getSnapshot(owner);
  site.body = TEAM_CALENDAR.replace('UID:Match', 'UID:another');
  await runRefreshJobAnHourLater(site);
  const { events, removed, subscriptions } = await getSnapshot(owner, cursor);
  assert.deepEqual([events, removed, subscriptions[0].refreshError], [[], [], null]);
});

const FAILURES = [
  ['times out', () => Promise.reject(createFetchError('It took too long.')), /too long/],
  ['answers with a login page', '<html><form>Sign in</form></html>', /sign-in page/],
  ['is cut off', 'BEGIN:VCALENDAR\r\nBEGIN:VEVENT\r\n', /only part/],
];
for (const [name, body, expectedError] of FAILURES) {
  test(`a feed that ${name} keeps its last good copy and that copy’s age`, async () => {
    const { owner, site } = await createSubscribedFamily();
    const before = await getSnapshot(owner);
    site.body = body;
    await runRefreshJobAnHourLater(site);
    const { events, subscriptions } = await getSnapshot(owner);
    assert.deepEqual(
      [events, subscriptions[0].refreshedAt],
      [before.events, before.subscriptions[0].refreshedAt],
    );
    assert.match(subscriptions[0].refreshError, expectedError);
  });
}

test('a large feed keeps the nearest events that fit its budget', async () => {
  const text = buildCalendar(buildDailyEntries(600, -300, `DESCRIPTION:${'x'.repeat(5000)}`));
  const { events, subscriptions } = await getSnapshot((await createSubscribedFamily({ text })).owner);
  assert.ok(JSON.stringify(events.map(Object.values)).length <= SUBSCRIPTION_BUDGET_BYTES);
  assert.equal(events.length + subscriptions[0].omittedCount, 600);
  assert.ok(events.some(({ title }) => title === 'Day 60'));
});

test('a removed adult’s subscription is no longer fetched', async () => {
  const { owner, site, memberIds } = await createSubscribedFamily();
  await owner.callApi('DELETE', `/members/${memberIds.sam}`);
  await runRefreshJobAnHourLater(site);
  assert.equal(site.requestCount, 1);
  assert.match((await getSnapshot(owner)).subscriptions[0].refreshError, /has left/);
});

test('a refresh does not put a removed child back on the events', async () => {
  const { owner, site, memberIds } = await createSubscribedFamily();
  await owner.callApi('DELETE', `/members/${memberIds.mia}`);
  await runRefreshJobAnHourLater(site);
  assert.deepEqual((await getSnapshot(owner)).events[0].memberIds, []);
});

test('deleting the account erases the address', async () => {
  const { partner, site } = await createSubscribedFamily();
  await partner.callApi('DELETE', '/me');
  assert.deepEqual(
    await server.database.query('SELECT url FROM subscription_sources WHERE url = $1', [site.url]),
    [],
  );
});

test('unsubscribing during a refresh leaves no events behind', async () => {
  const { owner, site, path } = await createSubscribedFamily();
  site.body = async () => {
    await owner.callApi('DELETE', path);
    return TEAM_CALENDAR;
  };
  await runRefreshJobAnHourLater(site);
  assert.deepEqual(await listTitles(owner), []);
});

test('the good entries of a school feed arrive, and the broken one is named', async () => {
  const { owner, partner, path } = await createSubscribedFamily({ text: buildSchoolCalendar() });
  assert.equal((await listTitles(owner)).length, 40);
  const { skipped } = await partner.callApi('GET', `${path}/source`);
  assert.deepEqual(skipped, [{ title: 'Sports day', reason: 'Its start date cannot be read.' }]);
});

test('a subscribed event keeps its instant when the household changes zone', async () => {
  const { owner, householdId } = await createSubscribedFamily();
  const [{ start }] = (await getSnapshot(owner)).events;
  await owner.callApi('PATCH', `/households/${householdId}`, { timeZone: 'Asia/Tokyo' });
  assert.equal((await getSnapshot(owner)).events[0].start, start);
});

test('an event that returns to the feed after its row was purged comes back', async () => {
  const { owner, site, householdId } = await createSubscribedFamily();
  site.body = buildCalendar();
  await runRefreshJobAnHourLater(site);
  await server.database.query(
    `UPDATE events SET deleted_at = deleted_at - interval '31 days' WHERE household_id = $1`,
    [householdId],
  );
  await purgeExpiredData(server.context, new AbortController().signal);
  site.body = TEAM_CALENDAR;
  await runRefreshJobAnHourLater(site);
  assert.deepEqual(await listTitles(owner), ['Match']);
});
