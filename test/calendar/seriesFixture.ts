import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { listOccurrences } from '@fridgeside/shared/calendar/occurrences';
import { moveStart } from '@fridgeside/shared/calendar/timeFields';
import { deleteOccurrences } from '../../mobile/src/events/deleteOccurrences';
import { readEditorValues } from '../../mobile/src/events/editorValues';
import { buildEditWrites } from '../../mobile/src/events/editWrites';
import { startFamily } from '../store/helpers';
import { flushPromises } from '../support/fakeClock';
import { buildCreate } from '../support/writes';
import { HOME_ZONE, listRows } from './helpers';

/** Alex edits a lesson that is on Thursdays at 16:00 from 4 March. Results are read on Sam's phone. */
export async function startSeries(fields = {}) {
  const { alex, sam } = await startFamily();
  const start = '2027-03-04T21:00:00.000Z';
  await alex.enqueue(
    buildCreate('events', { title: 'Piano', start, end: start, rrule: 'FREQ=WEEKLY;BYDAY=TH', ...fields }),
  );

  function openOccurrence(monthAndDay) {
    const { events, exceptions } = alex.data;
    const date = `2027-${monthAndDay}`;
    const source = { events: events.values(), exceptions: exceptions.values(), timeZone: HOME_ZONE };
    return {
      events,
      exceptions,
      date,
      timeZone: HOME_ZONE,
      event: listOccurrences(source, date, date)[0].event,
    };
  }

  function buildEdit(monthAndDay, { day = monthAndDay, time, repeat, ...details }) {
    const occurrence = openOccurrence(monthAndDay);
    const before = readEditorValues(occurrence.event, occurrence.date, HOME_ZONE);
    const after = {
      ...before,
      details: { ...before.details, ...details },
      times: moveStart(before.times, `2027-${day}`, time),
      repeat: { ...before.repeat, ...repeat },
    };
    return { ...occurrence, before, after };
  }

  return {
    alex,
    buildEdit,
    async saveEdit(monthAndDay, scope, changes) {
      const writes = buildEditWrites(buildEdit(monthAndDay, changes), scope, randomUUID());
      await alex.enqueue(...writes);
      return writes;
    },
    deleteFrom: (monthAndDay, scope) => deleteOccurrences(alex.replica, openOccurrence(monthAndDay), scope),
    /** Rows without a title have the original one. */
    async assertRows(expectedRows, from = '2027-01-01') {
      await flushPromises();
      await sam.resume();
      assert.deepEqual(
        listRows(sam.data, from).map((row) => row.replace(' Piano', '')),
        expectedRows,
      );
    },
  };
}
