import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { buildEditWrites, listEditScopes } from '../../mobile/src/events/editWrites';
import { refreshOpenOccurrence } from '../../mobile/src/events/seriesEvents';
import { startSeries } from './seriesFixture';

test('a new time for this and following is one write, and earlier lessons stay', async () => {
  const { saveEdit, assertRows } = await startSeries();
  assert.equal((await saveEdit('03-18', 'following', { time: '17:00' })).length, 1);
  await assertRows(['03-04 16:00', '03-11 16:00', '03-18 17:00', '03-25 17:00']);
});

test('moving one lesson and deleting another leaves the other weeks', async () => {
  const { saveEdit, deleteFrom, assertRows } = await startSeries();
  await saveEdit('03-11', 'one', { day: '03-12' });
  deleteFrom('03-18', 'one');
  await assertRows(['03-04 16:00', '03-12 16:00', '03-25 16:00']);
});

test('a save follows a lesson that was moved while the editor was open', async () => {
  const { alex, buildEdit, saveEdit, assertRows } = await startSeries();
  const openEdit = buildEdit('03-11', { title: 'Recital' });
  await saveEdit('03-11', 'one', { day: '03-12' });
  const { events, exceptions } = alex.data;
  await alex.enqueue(...buildEditWrites({ ...openEdit, events, exceptions }, 'one', randomUUID()));
  await assertRows(['03-04 16:00', '03-12 16:00 Recital', '03-18 16:00', '03-25 16:00']);
});

test('a save follows a series that was split while the editor was open', async () => {
  const { alex, buildEdit, saveEdit, assertRows } = await startSeries();
  const openEdit = buildEdit('03-18', { title: 'Organ' });
  await saveEdit('03-18', 'following', { time: '17:00' });
  const openOccurrence = refreshOpenOccurrence({ ...openEdit, events: alex.data.events });
  await alex.enqueue(...buildEditWrites({ ...openEdit, ...openOccurrence }, 'following', randomUUID()));
  await assertRows(['03-04 16:00', '03-11 16:00', '03-18 17:00 Organ', '03-25 17:00 Organ']);
});

test('an edit of all sends only the changed field', async () => {
  const { saveEdit } = await startSeries({ rrule: 'FREQ=WEEKLY;COUNT=9;WKST=SU' });
  const writes = await saveEdit('03-18', 'all', { notes: 'Book 2' });
  assert.deepEqual(
    writes.map(({ changes }) => changes),
    [{ notes: 'Book 2' }],
  );
});

test('a later time for all keeps the first lesson, and the last one of an imported UNTIL', async () => {
  const { saveEdit, assertRows } = await startSeries({ rrule: 'FREQ=WEEKLY;UNTIL=20270318T200000Z' });
  await saveEdit('03-11', 'all', { time: '17:00' });
  await assertRows(['03-04 17:00', '03-11 17:00', '03-18 17:00']);
});

test('a new title for this and following keeps the total of an imported COUNT', async () => {
  const { saveEdit, assertRows } = await startSeries({ rrule: 'FREQ=WEEKLY;COUNT=3' });
  await saveEdit('03-11', 'following', { title: 'Organ' });
  await assertRows(['03-04 16:00', '03-11 16:00 Organ', '03-18 16:00 Organ']);
});

test('a later weekday for all still ends on the last day that the editor shows', async () => {
  const { saveEdit, assertRows } = await startSeries({ recurrenceEnd: '2027-03-18' });
  await saveEdit('03-11', 'all', { day: '03-12' });
  await assertRows(['03-05 16:00', '03-12 16:00']);
});

for (const [description, changes] of [
  ['its start', { day: '03-10' }],
  ['its weekdays', { repeat: { weekdays: [3] } }],
]) {
  test(`a deleted week stays deleted when all move a day earlier through ${description}`, async () => {
    const { saveEdit, deleteFrom, assertRows } = await startSeries();
    deleteFrom('03-18', 'one');
    await saveEdit('03-11', 'all', changes);
    await assertRows(['03-10 16:00', '03-24 16:00', '03-31 16:00'], '2027-03-08');
  });
}

test('an earlier weekday for all keeps the first week', async () => {
  const { saveEdit, assertRows } = await startSeries({ recurrenceEnd: '2027-03-11' });
  await saveEdit('03-11', 'all', { day: '03-10' });
  await assertRows(['03-03 16:00', '03-10 16:00']);
});

test('a new day of the month for all keeps every month', async () => {
  const start = '2027-01-16T21:00:00.000Z';
  const { saveEdit, assertRows } = await startSeries({ start, end: start, rrule: 'FREQ=MONTHLY' });
  await saveEdit('03-16', 'all', { day: '03-31' });
  await assertRows(['01-31 16:00', '02-28 16:00', '03-31 16:00']);
});

test('every 2 weeks for all keeps the lesson that was opened', async () => {
  const { saveEdit, assertRows } = await startSeries();
  await saveEdit('03-11', 'all', { repeat: { intervalWeeks: 2 } });
  await assertRows(['03-11 16:00', '03-25 16:00']);
});

test('a new title for all reaches the parts that were split off before', async () => {
  const { saveEdit, assertRows } = await startSeries();
  await saveEdit('03-11', 'one', { day: '03-12' });
  await saveEdit('03-18', 'following', { time: '17:00' });
  await saveEdit('03-25', 'all', { title: 'Organ' });
  await assertRows(['03-04 16:00 Organ', '03-12 16:00 Organ', '03-18 17:00 Organ', '03-25 17:00 Organ']);
});

test('a new weekday for all of a split series gives one lesson a week, each at its own time', async () => {
  const { saveEdit, assertRows } = await startSeries();
  await saveEdit('03-18', 'following', { time: '17:00' });
  await saveEdit('03-11', 'all', { day: '03-12' });
  await assertRows(['03-05 16:00', '03-12 16:00', '03-19 17:00', '03-26 17:00']);
});

test('turning the repeat off keeps the earlier lessons', async () => {
  const { buildEdit, saveEdit, assertRows } = await startSeries();
  const changes = { repeat: { frequency: 'none' } };
  await saveEdit('03-11', listEditScopes(buildEdit('03-11', changes))[0], changes);
  await assertRows(['03-04 16:00', '03-11 16:00']);
});

for (const [description, day, changes, expectedScopes] of [
  ['a later lesson', '03-11', { time: '17:00' }, ['one', 'following', 'all']],
  ['the first lesson', '03-04', { time: '17:00' }, ['one', 'all']],
  ['the repeat', '03-11', { repeat: { intervalWeeks: 2 } }, ['following', 'all']],
  ['the end of the repeat alone', '03-11', { repeat: { lastDate: '2027-06-01' } }, ['all']],
  ['the visibility alone', '03-11', { visibility: 'private' }, ['all']],
]) {
  test(`a change of ${description} offers ${expectedScopes.join(', ')}`, async () => {
    const { buildEdit } = await startSeries({ recurrenceEnd: '2027-03-25' });
    assert.deepEqual(listEditScopes(buildEdit(day, changes)), expectedScopes);
  });
}

test('deleting this and following removes later parts too, and Undo restores them', async () => {
  const { saveEdit, deleteFrom, assertRows } = await startSeries();
  await saveEdit('03-18', 'one', { day: '03-19' });
  await saveEdit('03-25', 'following', { time: '17:00' });
  const undo = deleteFrom('03-11', 'following');
  await assertRows(['03-04 16:00']);
  undo();
  await assertRows(['03-04 16:00', '03-11 16:00', '03-19 16:00', '03-25 17:00']);
});

test('deleting this and following keeps a later lesson that was moved to an earlier day', async () => {
  const { saveEdit, deleteFrom, assertRows } = await startSeries();
  await saveEdit('03-11', 'following', { time: '17:00' });
  await saveEdit('03-18', 'one', { day: '03-05' });
  deleteFrom('03-11', 'following');
  await assertRows(['03-04 16:00', '03-05 17:00']);
});

test('deleting a former series that is now one event keeps the lesson split from it', async () => {
  const { saveEdit, deleteFrom, assertRows } = await startSeries();
  await saveEdit('03-11', 'one', { day: '03-12' });
  await saveEdit('03-04', 'following', { repeat: { frequency: 'none' } });
  deleteFrom('03-04', 'one');
  await assertRows(['03-12 16:00']);
});

for (const scope of ['one', 'following', 'all']) {
  test(`making a part private with scope ${scope} hides the whole series before its new text is sent`, async () => {
    const { saveEdit, assertRows } = await startSeries();
    await saveEdit('03-11', 'following', { time: '17:00' });
    await saveEdit('03-25', 'one', { day: '03-26' });
    const writes = await saveEdit('03-18', scope, { visibility: 'private', notes: 'Secret' });
    assert.deepEqual(writes[0].changes, { visibility: 'private' });
    await assertRows([]);
  });
}

test('a private series turns public only after its text has changed', async () => {
  const { saveEdit } = await startSeries({ visibility: 'private' });
  await saveEdit('03-11', 'one', { day: '03-12' });
  const writes = await saveEdit('03-18', 'all', { visibility: 'family', title: 'Out' });
  assert.deepEqual(
    writes.map(({ changes }) => changes),
    [{ title: 'Out' }, { title: 'Out' }, { visibility: 'family' }],
  );
});

test('text saved as private stays private when another device has shared the series meanwhile', async () => {
  const { alex, buildEdit, saveEdit, assertRows } = await startSeries({ visibility: 'private' });
  const openEdit = buildEdit('03-11', { title: 'Secret' });
  await saveEdit('03-11', 'all', { visibility: 'family' });
  const { events } = alex.data;
  const edit = { ...openEdit, events, event: events.get(openEdit.event.id) };
  await alex.enqueue(...buildEditWrites(edit, 'all', randomUUID()));
  await assertRows([]);
});

for (const [day, expectedRows] of [
  ['03-04', ['03-18 16:00']],
  ['03-11', ['03-04 16:00', '03-18 16:00']],
]) {
  test(`the lesson of ${day} shows when it stops repeating and moves to a deleted date`, async () => {
    const { saveEdit, deleteFrom, assertRows } = await startSeries();
    deleteFrom('03-18', 'one');
    await saveEdit(day, 'following', { day: '03-18', repeat: { frequency: 'none' } });
    await assertRows(expectedRows);
  });
}

test('a later last day, chosen before a split, extends the last part and doubles no lesson', async () => {
  const { saveEdit, assertRows } = await startSeries({ recurrenceEnd: '2027-03-18' });
  await saveEdit('03-11', 'following', { time: '17:00' });
  await saveEdit('03-04', 'all', { repeat: { lastDate: '2027-03-25' } });
  await assertRows(['03-04 16:00', '03-11 17:00', '03-18 17:00', '03-25 17:00']);
});
