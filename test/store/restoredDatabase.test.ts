import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFamily, getSnapshot } from '../support/accounts';
import { startHttpDevice, syncDevice } from '../support/httpDevice';
import { startRestorableServer } from '../support/restorableServer';
import { buildCompletion, buildCreate, buildDinner, buildUpdate, listGroceryTexts } from '../support/writes';

async function startOwnerPhone(context) {
  const server = await startRestorableServer();
  const family = await createFamily(server);
  const phone = await startHttpDevice(server, family.owner);
  context.after(() => phone.kill().then(server.close));
  return { server, family, phone };
}

async function sendWrites(phone, ...writes) {
  await phone.enqueue(...writes);
  await syncDevice(phone);
}

function omitUpdateTimes({ household, ...recordMaps }) {
  const entries = Object.values(recordMaps).flatMap((records) => [...records]);
  return {
    household,
    records: new Map(entries.map(([key, record]) => [key, { ...record, updatedAt: null }])),
  };
}

test('sending again puts back every kind of record and edit that a restored database lacks', async (context) => {
  const { server, phone } = await startOwnerPhone(context);
  const [oldItem, oldEvent] = [buildCreate('groceries'), buildCreate('events')];
  await sendWrites(phone, oldItem, oldEvent);
  await server.createBackup();
  const [child, place] = [buildCreate('members'), buildCreate('contacts')];
  const series = buildCreate('events', { rrule: 'FREQ=DAILY', memberIds: [child.id], placeId: place.id });
  const chore = buildCreate('chores', { repeat: 'none', assigneeId: child.id });
  const newWrites = [
    ...[child, place, series, chore],
    { type: 'setException', eventId: series.id, date: '2027-03-17', isSkipped: true },
    buildCompletion(chore.id, '2027-03-01'),
    buildCreate('events', { visibility: 'private' }),
    buildCreate('groceries', { text: 'oats' }),
    buildDinner('Tacos'),
    buildUpdate(oldItem, { checked: true }),
    buildUpdate(oldEvent, { notes: 'Bring goggles' }),
  ];
  await sendWrites(phone, ...newWrites);
  const dataBefore = phone.data;

  await server.restoreBackup();
  await syncDevice(phone);
  assert.deepEqual(listGroceryTexts(phone), ['milk']);
  assert.equal(phone.replicaState.displacedWrites.length, newWrites.length);

  phone.replica.resendDisplacedWrites();
  await syncDevice(phone);
  assert.deepEqual(omitUpdateTimes(phone.data), omitUpdateTimes(dataBefore));
});

test('a phone notices a restore although the database has since passed its old revision', async (context) => {
  const { server, family, phone } = await startOwnerPhone(context);
  await server.createBackup();
  await sendWrites(phone, buildCreate('groceries'));
  await phone.kill();
  await server.restoreBackup();
  for (const text of ['oats', 'rice', 'tea'])
    await family.partner.http.post('/groceries').send({ text }).expect(200);
  await phone.start();
  await syncDevice(phone);
  assert.deepEqual(listGroceryTexts(phone), ['oats', 'rice', 'tea']);
  assert.deepEqual(
    phone.replicaState.displacedWrites.map(({ label }) => label),
    ['milk'],
  );
});

test('the creator’s phone hides an event again that a restored database has as family', async (context) => {
  const { server, family, phone } = await startOwnerPhone(context);
  const event = buildCreate('events');
  await sendWrites(phone, event);
  await server.createBackup();
  await sendWrites(phone, buildUpdate(event, { visibility: 'private' }));
  await server.restoreBackup();
  await syncDevice(phone);
  assert.deepEqual((await getSnapshot(family.partner)).events, []);
});
