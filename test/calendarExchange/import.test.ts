import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { test } from 'node:test';
import { parseInWorker } from '@fridgeside/server/ical/parseInWorker';
import { MAX_CALENDAR_FILE_BYTES } from '@fridgeside/shared/limits';
import { addRecord, startFileServer } from '../server/helpers';
import { createFamily, getSnapshot } from '../support/accounts';
import { buildCalendar, buildDailyEntries, buildEntry, buildSchoolCalendar } from '../support/calendarFiles';
import { getAgenda, HOME_ZONE, importText, listDays, sendCalendar } from './helpers';

const server = await startFileServer();

const buildSwim = (...lines) => buildEntry('Swim', 'DTSTART:20270302', 'RRULE:FREQ=WEEKLY;COUNT=3', ...lines);
const buildGala = (...lines) =>
  buildEntry('Gala', 'UID:Swim', 'RECURRENCE-ID:20270309', 'DTSTART:20270310', ...lines);

async function createFamilyWithImport(entries, query) {
  const family = await createFamily(server);
  await importText(family.owner, buildCalendar(entries), query);
  const { events, cursor } = await getSnapshot(family.owner);
  return { ...family, cursor, seriesPath: `/events/${events.find(({ rrule }) => rrule).id}` };
}

/** Announces a body of byteCount bytes, sends none of it, and returns the status. */
async function sendHeadersOnly(token, byteCount) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'text/calendar',
    'content-length': byteCount,
  };
  const request = createRequest(`${server.url}/imports/ics`, { method: 'POST', headers });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  return response.statusCode;
}

test('the good entries of a school file arrive, and the broken one is named', async () => {
  const { owner, partner, memberIds } = await createFamily(server);
  const result = await importText(
    owner,
    buildSchoolCalendar(),
    `visibility=family&memberIds=${memberIds.mia}`,
  );
  assert.equal(result.imported, 40);
  assert.deepEqual(result.skipped, [{ title: 'Sports day', reason: 'Its start date cannot be read.' }]);
  const { events } = await getSnapshot(partner);
  assert.deepEqual(
    events.map((event) => event.memberIds),
    Array(40).fill([memberIds.mia]),
  );
});

test('importing an unchanged file rewrites no row', async () => {
  const { owner, cursor } = await createFamilyWithImport([buildSwim(), buildGala()]);
  await importText(owner, buildCalendar(buildGala(), buildSwim()));
  const { events, exceptions, removed } = await getSnapshot(owner, cursor);
  assert.deepEqual([events, exceptions, removed], [[], [], []]);
});

test('importing again drops an override and adds an exclusion as the file does', async () => {
  const { owner } = await createFamilyWithImport([buildSwim(), buildGala('CLASS:PRIVATE')]);
  await importText(owner, buildCalendar(buildSwim('EXDATE:20270316')));
  assert.deepEqual(await listDays(owner), ['02 Swim', '09 Swim']);
});

test('a file with only an override moves that occurrence of an earlier import', async () => {
  const { owner } = await createFamilyWithImport([buildSwim('EXDATE:20270316')]);
  await importText(owner, buildCalendar(buildGala()));
  assert.deepEqual(await listDays(owner), ['02 Swim', '10 Gala']);
});

test('importing again keeps an edited field and updates the others', async () => {
  const { owner, partner, seriesPath } = await createFamilyWithImport([buildSwim('LOCATION:Old pool')]);
  await partner.callApi('PUT', seriesPath, { title: 'Mia swims' });
  await importText(owner, buildCalendar(buildSwim('LOCATION:New pool')));
  const { events } = await getSnapshot(owner);
  assert.deepEqual(
    events.map(({ title, locationText }) => [title, locationText]),
    [['Mia swims', 'New pool']],
  );
});

// prettier-ignore
const EDIT_CASES = [
  ['a deleted series', 'DELETE', '', undefined, []],
  ['a skipped occurrence', 'PUT', '/exceptions/2027-03-09', undefined, ['02 Swim', '16 Swim']],
  ['an edited occurrence', 'POST', '/split', { date: '2027-03-09', scope: 'one', event: { title: 'Mine' } }, ['02 Swim', '09 Mine', '16 Swim']],
  ['a split series', 'POST', '/split', { date: '2027-03-09', scope: 'following', event: { title: 'Mine' } }, ['02 Swim', '09 Mine', '16 Mine']],
];
for (const [name, method, subpath, body, expectedDays] of EDIT_CASES) {
  test(`importing again with a new override respects ${name}`, async () => {
    const { owner, seriesPath } = await createFamilyWithImport([buildSwim()]);
    await owner.callApi(method, seriesPath + subpath, body);
    await importText(owner, buildCalendar(buildSwim(), buildGala()));
    assert.deepEqual(await listDays(owner), expectedDays);
  });
}

test('a newly moved occurrence keeps the title, members and reminder that people gave its series', async () => {
  const { owner, seriesPath, memberIds } = await createFamilyWithImport([buildSwim()]);
  const edits = { title: 'Mia swims', memberIds: [memberIds.mia], reminderMinutes: 30 };
  await owner.callApi('PUT', seriesPath, edits);
  const text = buildCalendar(buildSwim(), buildEntry('Swim', 'RECURRENCE-ID:20270309', 'DTSTART:20270310'));
  await importText(owner, text);
  await importText(owner, text);
  const part = (await getSnapshot(owner)).events.find(({ seriesId }) => seriesId);
  assert.deepEqual(part, { ...part, ...edits });
});

test('importing again says why a deleted event does not return', async () => {
  const { owner, seriesPath } = await createFamilyWithImport([buildSwim()]);
  await owner.callApi('DELETE', seriesPath);
  assert.match((await importText(owner, buildCalendar(buildSwim()))).warnings.join(), /stay deleted/);
});

test('importing again as family says why a private event is not shared', async () => {
  const { owner } = await createFamilyWithImport([buildSwim()], '');
  assert.match((await importText(owner, buildCalendar(buildSwim()))).warnings.join(), /stay private/);
});

const LONG_TEXT = buildCalendar(buildDailyEntries(60, 0, `DESCRIPTION:${'x'.repeat(8000)}`));

function setContentQuota({ householdId }, byteCount) {
  return server.database.query('UPDATE households SET max_content_bytes = $2 WHERE id = $1', [
    householdId,
    byteCount,
  ]);
}

test('a file that would fill the household is refused before any of it is saved', async () => {
  const { owner } = await createFamily(server);
  await setContentQuota(owner, 300_000);
  await sendCalendar(owner, '/imports/ics', LONG_TEXT).expect(413);
  assert.deepEqual((await getSnapshot(owner)).events, []);
});

test('a nearly full household can import the same file again', async () => {
  const { owner } = await createFamily(server);
  await importText(owner, LONG_TEXT);
  await setContentQuota(owner, 600_000);
  assert.equal((await importText(owner, LONG_TEXT)).imported, 60);
});

test('a cancellation removes an imported series with its overrides', async () => {
  const { owner } = await createFamilyWithImport([buildSwim(), buildGala()]);
  await importText(owner, buildCalendar(buildSwim('STATUS:CANCELLED')));
  assert.deepEqual(await listDays(owner), []);
});

test('an import is private by default, and importing again as family does not widen it', async () => {
  const { owner, partner } = await createFamilyWithImport([buildSwim()], '');
  await importText(owner, buildCalendar(buildSwim(), buildGala()));
  assert.deepEqual([await listDays(partner), await listDays(owner)], [[], ['02 Swim', '10 Gala', '16 Swim']]);
});

test('an entry that turns private takes its split parts with it', async () => {
  const { owner, partner, seriesPath } = await createFamilyWithImport([buildSwim(), buildGala()]);
  await owner.callApi('POST', `${seriesPath}/split`, { date: '2027-03-16', scope: 'one', event: {} });
  await importText(owner, buildCalendar(buildSwim('CLASS:PRIVATE'), buildGala()));
  assert.deepEqual(await listDays(partner), []);
});

test('a series that the file marks private hides the overrides that had turned family with it', async () => {
  const { owner, partner, seriesPath } = await createFamilyWithImport([buildSwim(), buildGala()], '');
  await owner.callApi('PUT', seriesPath, { visibility: 'family' });
  await importText(owner, buildCalendar(buildSwim('CLASS:PRIVATE'), buildGala()));
  assert.deepEqual(await listDays(partner), []);
});

test('a private override stays private when its series is made family', async () => {
  const { owner, partner, seriesPath } = await createFamilyWithImport(
    [buildSwim(), buildGala('CLASS:PRIVATE')],
    '',
  );
  await owner.callApi('PUT', seriesPath, { visibility: 'family' });
  assert.deepEqual(await listDays(partner), ['02 Swim', '16 Swim']);
});

test('importing the household’s own export adds nothing', async () => {
  const { owner, householdId } = await createFamily(server);
  await addRecord(owner, 'events');
  await importText(owner, (await owner.http.get(`/households/${householdId}/calendar.ics`)).text);
  assert.equal((await getAgenda(owner)).length, 1);
});

for (const [name, text] of [
  ['zip file', `PK\x03\x04\n${buildCalendar()}`],
  ['web page', '<!doctype html><h1>Sign in</h1>'],
]) {
  test(`a ${name} is refused by name`, async () => {
    const { owner } = await createFamily(server);
    const { body } = await sendCalendar(owner, '/imports/ics', text).expect(400);
    assert.match(body.error.message, new RegExp(name));
  });
}

test('a file of exactly the size limit is imported', async () => {
  const { owner } = await createFamily(server);
  const padding = 'A'.repeat(MAX_CALENDAR_FILE_BYTES - buildCalendar(buildSwim('ATTACH:')).length);
  assert.equal((await importText(owner, buildCalendar(buildSwim(`ATTACH:${padding}`)))).imported, 1);
});

test('a larger file is refused without waiting for its body', async () => {
  const { owner } = await createFamily(server);
  assert.equal(await sendHeadersOnly(owner.token, MAX_CALENDAR_FILE_BYTES + 1), 413);
});

test('an unknown token is refused without waiting for the body', async () => {
  assert.equal(await sendHeadersOnly('unknown', 1000), 401);
});

test('a parse that passes its timeout is refused', async () => {
  const request = { bytes: Buffer.from(buildCalendar()), timeZone: HOME_ZONE };
  await assert.rejects(parseInWorker(request, 1), { status: 413, code: 'too_complex' });
});

test('the preview of a file too large for a phone offers a date from which it fits', async () => {
  const { owner } = await createFamily(server);
  const text = buildCalendar(
    buildDailyEntries(500, -1000, `DESCRIPTION:${'x'.repeat(8000)}`),
    buildDailyEntries(3, 1),
  );
  const { body: preview } = await sendCalendar(owner, '/imports/ics/preview', text).expect(200);
  assert.deepEqual([preview.eventCount, preview.fitsDevice], [503, false]);
  assert.deepEqual([preview.recent.eventCount, preview.recent.fitsDevice], [3, true]);
  await importText(owner, text, `from=${preview.recent.from}`);
  assert.equal((await getSnapshot(owner)).events.length, 3);
});
