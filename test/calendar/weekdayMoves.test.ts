import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listEditScopes } from '../../mobile/src/events/editWrites';
import { startSeries } from './seriesFixture';

test('an earlier weekday for all keeps the first lesson of a later part', async () => {
  const { saveEdit, assertRows } = await startSeries({ rrule: 'FREQ=WEEKLY;COUNT=4' });
  await saveEdit('03-18', 'following', { time: '17:00' });
  await saveEdit('03-25', 'all', { day: '03-24' });
  await assertRows(['03-03 16:00', '03-10 16:00', '03-17 17:00', '03-24 17:00']);
});

test('bringing forward a change of weekday by a week doubles no lesson', async () => {
  const { saveEdit, assertRows } = await startSeries();
  await saveEdit('03-25', 'following', { day: '03-24' });
  await saveEdit('03-18', 'following', { day: '03-17' });
  await assertRows(['03-04 16:00', '03-11 16:00', '03-17 16:00', '03-24 16:00', '03-31 16:00']);
});

test('a deleted week stays deleted in a part that was on another weekday', async () => {
  const { saveEdit, deleteFrom, assertRows } = await startSeries();
  await saveEdit('03-18', 'following', { day: '03-17' });
  deleteFrom('03-24', 'one');
  await saveEdit('03-11', 'all', { day: '03-12' });
  await assertRows(['03-05 16:00', '03-12 16:00', '03-19 16:00']);
});

test('a lesson that moves off its series’ weekdays moves alone', async () => {
  const { buildEdit } = await startSeries({ rrule: 'FREQ=WEEKLY;BYDAY=TU,TH' });
  assert.deepEqual(listEditScopes(buildEdit('03-11', { day: '03-12' })), ['one']);
});
