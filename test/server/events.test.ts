import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { getPartTiming } from '@fridgeside/shared/calendar/occurrences';
import { createFamily, getSnapshot } from '../support/accounts';
import { addRecord, buildStamp, findRecord, NEW_RECORDS, startFileServer } from './helpers';

const server = await startFileServer();
let owner, partner, memberIds, series;

beforeEach(async () => {
  ({ owner, partner, memberIds } = await createFamily(server));
  series = await addRecord(owner, 'events', { rrule: 'FREQ=WEEKLY;BYDAY=TU', notes: 'Bring goggles' });
});

function splitSeries(scope, event = {}, actor = owner) {
  return actor.http.post(`/events/${series.id}/split`).send({ date: '2027-03-16', scope, event });
}

async function listSkippedDates(eventId) {
  const { exceptions } = await getSnapshot(owner);
  return exceptions.filter((exception) => exception.eventId === eventId).map(({ date }) => date);
}

test('a create answers with the stored record, which is a family event by default', async () => {
  assert.equal(series.visibility, 'family');
  assert.deepEqual(await findRecord(partner, 'events', series.id), series);
});

test('the token decides the household and the author', async () => {
  const event = await addRecord(partner, 'events', { householdId: randomUUID(), createdBy: owner.user.id });
  assert.deepEqual([event.householdId, event.createdBy], [partner.householdId, partner.user.id]);
});

test('an instant with an offset is stored in UTC', async () => {
  const { start } = await addRecord(owner, 'events', { start: '2027-03-02T16:00:00-05:00' });
  assert.equal(start, '2027-03-02T21:00:00.000Z');
});

for (const [description, field, fields] of [
  ['no title', 'title', { title: undefined }],
  ['an end before the start', 'end', { end: '2027-03-02T20:59:00Z' }],
  ['30 February', 'start', { start: '2027-02-30T10:00:00Z' }],
  ['an instant without an offset', 'start', { start: '2027-03-02T10:00:00' }],
  ['instants on an all-day event', 'start', { allDay: true }],
  ['a rule that cannot be expanded', 'rrule', { rrule: 'FREQ=SOMETIMES' }],
  ['a NUL character', 'notes', { notes: 'a\0b' }],
]) {
  test(`a create with ${description} is refused at ${field}`, async () => {
    const { body } = await owner.http
      .put(`/events/${randomUUID()}`)
      .send({ ...NEW_RECORDS.events, ...fields })
      .expect(400);
    assert.equal(body.error.field, field);
  });
}

test('an edit changes only the fields that it names', async () => {
  const event = await partner.callApi('PUT', `/events/${series.id}`, { title: 'Diving' });
  assert.deepEqual(event, { ...series, title: 'Diving', updatedAt: event.updatedAt });
});

test('a PUT with If-Match never creates', async () => {
  await owner.http.put(`/events/${randomUUID()}`).set('If-Match', '*').send(NEW_RECORDS.events).expect(404);
});

test('members that are gone or belong to another household are left out', async () => {
  const otherFamily = await createFamily(server);
  await owner.callApi('DELETE', `/members/${memberIds.mia}`);
  const requestedIds = [memberIds.mia, otherFamily.memberIds.leo, randomUUID(), memberIds.leo];
  assert.deepEqual((await addRecord(owner, 'events', { memberIds: requestedIds })).memberIds, [
    memberIds.leo,
  ]);
});

test('a place that is deleted, a person or in another household is left out', async () => {
  const deletedPlace = await addRecord(owner, 'contacts');
  await owner.callApi('DELETE', `/contacts/${deletedPlace.id}`);
  const person = await addRecord(owner, 'contacts', { kind: 'person' });
  const foreignPlace = await addRecord((await createFamily(server)).owner, 'contacts');
  for (const { id } of [deletedPlace, person, foreignPlace]) {
    assert.equal((await addRecord(owner, 'events', { placeId: id })).placeId, null);
  }
});

test('an occurrence is skipped and brought back', async () => {
  await partner.http.put(`/events/${series.id}/exceptions/2027-03-09`).expect(200);
  assert.deepEqual(await listSkippedDates(series.id), ['2027-03-09']);
  await partner.http.delete(`/events/${series.id}/exceptions/2027-03-09`).expect(204);
  assert.deepEqual(await listSkippedDates(series.id), []);
});

test('splitting one occurrence skips it and makes a single event at its wall-clock time', async () => {
  const { title, notes, start, rrule } = (await splitSeries('one', { title: 'Gala' })).body;
  assert.deepEqual([title, notes, start, rrule], ['Gala', 'Bring goggles', '2027-03-16T20:00:00.000Z', null]);
  assert.deepEqual(await listSkippedDates(series.id), ['2027-03-16']);
});

test('splitting the following occurrences ends the series on the day before', async () => {
  assert.equal((await splitSeries('following')).body.rrule, series.rrule);
  assert.equal((await findRecord(owner, 'events', series.id)).recurrenceEnd, '2027-03-15');
});

test('the following part has the remainder of a COUNT', async () => {
  await owner.callApi('PUT', `/events/${series.id}`, { rrule: 'FREQ=WEEKLY;COUNT=5' });
  assert.equal((await splitSeries('following')).body.rrule, 'FREQ=WEEKLY;COUNT=3');
});

test('the following part keeps later occurrences skipped', async () => {
  for (const date of ['2027-03-09', '2027-03-23'])
    await owner.callApi('PUT', `/events/${series.id}/exceptions/${date}`);
  assert.deepEqual(await listSkippedDates((await splitSeries('following')).body.id), ['2027-03-23']);
});

test('an older edit of an occurrence does not undo its deletion', async () => {
  await partner.http.put(`/events/${series.id}/exceptions/2027-03-16`).set(buildStamp(2)).expect(200);
  await splitSeries('one', { title: 'Gala' }).set(buildStamp(1)).expect(404);
  assert.equal((await getSnapshot(owner)).events.length, 1);
});

test('a newer edit of an occurrence outlasts its deletion', async () => {
  await partner.http.put(`/events/${series.id}/exceptions/2027-03-16`).set(buildStamp(1)).expect(200);
  const { body: part } = await splitSeries('one', { title: 'Gala' }).set(buildStamp(2)).expect(200);
  assert.equal((await findRecord(partner, 'events', part.id)).title, 'Gala');
});

test('a part keeps the creator of the series', async () => {
  assert.equal((await splitSeries('one', {}, partner)).body.createdBy, owner.user.id);
});

test('a split whose part is refused leaves the series unchanged', async () => {
  const { id: takenId } = await addRecord(owner, 'events');
  await splitSeries('following', { id: takenId }).expect(404);
  assert.deepEqual(await findRecord(owner, 'events', series.id), series);
});

test('a series is deleted and restored with its parts', async () => {
  await splitSeries('one').expect(200);
  await owner.callApi('DELETE', `/events/${series.id}?withParts=true`);
  assert.equal((await getSnapshot(owner)).events.length, 0);
  await owner.callApi('POST', `/events/${series.id}/restore`);
  assert.equal((await getSnapshot(owner)).events.length, 2);
});

test('an event keeps the latest address of a place that was edited and then deleted', async () => {
  const place = await addRecord(owner, 'contacts', { address: '1 Old Road' });
  const fields = { placeId: place.id, locationText: place.address, visibility: 'private' };
  const { id } = await addRecord(partner, 'events', fields);
  await owner.callApi('PATCH', `/contacts/${place.id}`, { address: '2 New Road' });
  await owner.callApi('DELETE', `/contacts/${place.id}`);
  assert.equal((await findRecord(partner, 'events', id)).locationText, '2 New Road');
});

for (const order of [
  ['move', 'note'],
  ['note', 'move'],
]) {
  test(`two splits of one occurrence merge into one part: ${order.join(', then ')}`, async () => {
    const id = randomUUID();
    const timing = getPartTiming(series, 'America/New_York', '2027-03-16', 'one');
    const start = '2027-03-17T20:00:00.000Z';
    const splits = {
      move: () => splitSeries('one', { id, ...timing, start, end: start }, partner).set(buildStamp(1)),
      note: () => splitSeries('one', { id, ...timing, notes: 'Gala' }).set(buildStamp(2)),
    };
    for (const name of order) await splits[name]().expect(200);
    const parts = (await getSnapshot(owner)).events.filter(({ seriesId }) => seriesId === series.id);
    assert.deepEqual(
      parts.map((part) => [part.start, part.notes]),
      [[start, 'Gala']],
    );
  });
}

test('a split cannot edit an event outside its series', async () => {
  const { id } = await addRecord(owner, 'events', { visibility: 'private' });
  await splitSeries('one', { id, notes: 'Gala' }, partner).expect(404);
});

test('a private split is never merged into a family part', async () => {
  const id = randomUUID();
  await splitSeries('one', { id }, partner).expect(200);
  await splitSeries('one', { id, notes: 'Secret', visibility: 'private' }).expect(404);
});

test('a split that merges into a private part does not publish it', async () => {
  const id = randomUUID();
  await owner.callApi('PUT', `/events/${series.id}`, { visibility: 'private' });
  await splitSeries('one', { id, notes: 'Secret' }).expect(200);
  await splitSeries('one', { id, title: 'Gala', visibility: 'family' }).expect(200);
  assert.deepEqual((await getSnapshot(partner)).events, []);
});

test('a "following" split cannot end the series by merging into a single part', async () => {
  const { id } = (await splitSeries('one')).body;
  await splitSeries('following', { id, notes: 'Gala' }).expect(404);
  assert.equal((await findRecord(owner, 'events', series.id)).recurrenceEnd, null);
});

test('a new address of a place does not replace an event’s own location text', async () => {
  const place = await addRecord(owner, 'contacts', { address: '1 Old Road' });
  const { id } = await addRecord(partner, 'events', { placeId: place.id, locationText: 'Side door' });
  await owner.callApi('PATCH', `/contacts/${place.id}`, { address: '2 New Road' });
  assert.equal((await findRecord(partner, 'events', id)).locationText, 'Side door');
});
