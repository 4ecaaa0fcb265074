import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listDueChores } from '@fridgeside/shared/chores/dueChores';
import { getAssigneeId, getNextDueDate, listDueDates } from '@fridgeside/shared/chores/schedule';
import { buildChore, buildChoreSource, buildCompletion } from './choreBuilders';

function listMarchDays(fields) {
  return listDueDates(buildChore(fields), '2027-03-01', '2027-03-31').map((date) => Number(date.slice(-2)));
}

function summarizeDueChores(source, today) {
  return listDueChores(source, today).map(
    ({ date, completion }) => `${date} ${completion ? 'done' : 'open'}`,
  );
}

describe('listDueDates', () => {
  test('a weekly chore is due on the weekday of its dueDate, and never before it', () => {
    assert.deepEqual(listMarchDays({ repeat: 'weekly', dueDate: '2027-03-16' }), [16, 23, 30]);
  });

  test('chosen weekdays replace the weekday of dueDate', () => {
    assert.deepEqual(
      listMarchDays({ repeat: 'weekly', dueDate: '2027-03-20', weekdays: [1, 3] }),
      [22, 24, 29, 31],
    );
  });

  test('every other week counts from the week of dueDate', () => {
    assert.deepEqual(listMarchDays({ repeat: 'weekly', intervalWeeks: 2 }), [1, 15, 29]);
  });

  test('a paused chore is due again on pausedUntil', () => {
    assert.deepEqual(listMarchDays({ repeat: 'daily', pausedUntil: '2027-03-30' }), [30, 31]);
  });
});

test('getNextDueDate finds an occurrence that is 52 weeks away', () => {
  assert.equal(
    getNextDueDate(buildChore({ repeat: 'weekly', intervalWeeks: 52 }), '2027-03-02'),
    '2028-02-28',
  );
});

test('getAssigneeId advances the rotation once per occurrence', () => {
  const chore = buildChore({ repeat: 'weekly', weekdays: [1, 4], rotationIds: ['mia', 'leo', 'sam'] });
  const assigneeIds = listDueDates(chore, '2027-03-01', '2027-03-14').map((date) =>
    getAssigneeId(chore, date),
  );
  assert.deepEqual(assigneeIds, ['mia', 'leo', 'sam', 'mia']);
});

describe('listDueChores', () => {
  const weeklyChore = buildChore({ repeat: 'weekly' });
  const lateCompletion = buildCompletion('2027-03-15', { doneAt: '2027-03-18T03:30:00.000Z' });

  test('a missed one-off chore stays until it is done', () => {
    assert.deepEqual(summarizeDueChores(buildChoreSource(buildChore()), '2028-01-01'), ['2027-03-01 open']);
  });

  test('a missed daily chore starts fresh', () => {
    const source = buildChoreSource(buildChore({ repeat: 'daily' }));
    assert.deepEqual(summarizeDueChores(source, '2027-03-17'), ['2027-03-17 open']);
  });

  test('a weekly chore that was missed three times has one late occurrence', () => {
    assert.deepEqual(summarizeDueChores(buildChoreSource(weeklyChore), '2027-03-17'), ['2027-03-15 open']);
  });

  test('a late chore shows as done on the household date of its tick', () => {
    assert.deepEqual(summarizeDueChores(buildChoreSource(weeklyChore, lateCompletion), '2027-03-17'), [
      '2027-03-15 done',
    ]);
  });

  test('a late chore is gone on the day after its tick', () => {
    assert.deepEqual(summarizeDueChores(buildChoreSource(weeklyChore, lateCompletion), '2027-03-18'), []);
  });

  test('an occurrence older than the completion history is not late', () => {
    const source = buildChoreSource({ ...weeklyChore, intervalWeeks: 26 });
    assert.deepEqual(summarizeDueChores(source, '2027-05-31'), []);
  });

  test('an occurrence that a pause skipped is not late afterwards', () => {
    const source = buildChoreSource({ ...weeklyChore, pausedUntil: '2027-03-17' });
    assert.deepEqual(summarizeDueChores(source, '2027-03-17'), []);
  });

  test('a one-off chore that was ticked early stays done when its dueDate moves earlier', () => {
    const completion = buildCompletion('2027-03-20', { doneAt: '2027-02-25T17:00:00.000Z' });
    assert.deepEqual(summarizeDueChores(buildChoreSource(buildChore(), completion), '2027-03-02'), []);
  });

  test('a completion with a future date does not complete a daily chore today', () => {
    const source = buildChoreSource(buildChore({ repeat: 'daily' }), buildCompletion('2027-03-03'));
    assert.deepEqual(summarizeDueChores(source, '2027-03-02'), ['2027-03-02 open']);
  });

  test('a completed turn stays with the member who did it after the order changes', () => {
    const chore = buildChore({ repeat: 'daily', rotationIds: ['leo', 'mia'] });
    const [occurrence] = listDueChores(buildChoreSource(chore, buildCompletion('2027-03-01')), '2027-03-01');
    assert.equal(occurrence.assigneeId, 'mia');
  });
});
