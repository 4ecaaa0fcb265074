import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { listChoreEntries, listMemberEntries } from '@fridgeside/shared/chores/entries';
import { indexWeekProgress } from '@fridgeside/shared/chores/weekProgress';
import { buildChore, buildChoreSource, buildCompletion } from './choreBuilders';

const WEDNESDAY = '2027-03-03';

function summarizeEntries(entries) {
  return entries.map(({ status, date }) => `${status} ${date}`);
}

function summarizeWeek(source, memberId, firstWeekday = 1) {
  const days = indexWeekProgress(source, WEDNESDAY, firstWeekday).get(memberId);
  return days
    ?.map(({ doneCount, openCount }) => 'x'.repeat(doneCount) + 'o'.repeat(openCount) || '-')
    .join(' ');
}

describe('listChoreEntries', () => {
  test('lists every chore once, ordered by status', () => {
    const chores = [
      buildChore(),
      buildChore({ id: 'paused', repeat: 'daily', pausedUntil: '2027-03-05' }),
      buildChore({ id: 'upcoming', repeat: 'weekly', dueDate: '2027-03-09' }),
      buildChore({ id: 'today', repeat: 'daily' }),
      buildChore({ id: 'late' }),
    ];
    const source = { chores, completions: [buildCompletion('2027-03-01')], timeZone: 'UTC' };
    assert.deepEqual(summarizeEntries(listChoreEntries(source, WEDNESDAY)), [
      'due 2027-03-01',
      'due 2027-03-03',
      'upcoming 2027-03-09',
      'paused 2027-03-05',
      'finished 2027-03-01',
    ]);
  });

  test('a one-off chore that is ticked early becomes finished only on the next day', () => {
    const completion = buildCompletion('2027-03-20', { doneAt: `${WEDNESDAY}T17:00:00.000Z` });
    const source = buildChoreSource(buildChore({ dueDate: '2027-03-20' }), completion);
    const statuses = [WEDNESDAY, '2027-03-04'].map((today) => listChoreEntries(source, today)[0].status);
    assert.deepEqual(statuses, ['upcoming', 'finished']);
  });

  test('a weekly chore that is done shows its next occurrence', () => {
    const source = buildChoreSource(buildChore({ repeat: 'weekly' }), buildCompletion('2027-03-01'));
    assert.deepEqual(summarizeEntries(listChoreEntries(source, WEDNESDAY)), ['upcoming 2027-03-08']);
  });
});

describe('listMemberEntries', () => {
  const source = buildChoreSource(buildChore({ repeat: 'daily', rotationIds: ['mia', 'leo', 'sam'] }));
  const entries = listChoreEntries(source, WEDNESDAY);

  test('includes the member’s next turn at a chore that another member has now', () => {
    assert.deepEqual(summarizeEntries(listMemberEntries(entries, 'leo')), ['upcoming 2027-03-05']);
  });

  test('omits a rotation that does not include the member', () => {
    assert.deepEqual(listMemberEntries(entries, 'alex'), []);
  });
});

describe('indexWeekProgress', () => {
  test('counts only the member’s own turns', () => {
    const chore = buildChore({ repeat: 'daily', rotationIds: ['mia', 'leo'] });
    assert.equal(
      summarizeWeek(buildChoreSource(chore, buildCompletion('2027-03-01')), 'mia'),
      'x - o - o - o',
    );
  });

  test('starts the week on firstWeekday', () => {
    assert.equal(summarizeWeek(buildChoreSource(buildChore()), 'mia', 0), '- o - - - - -');
  });

  test('keeps the done days of a paused chore', () => {
    const chore = buildChore({ repeat: 'daily', pausedUntil: '2027-03-07' });
    assert.equal(
      summarizeWeek(buildChoreSource(chore, buildCompletion('2027-03-02')), 'mia'),
      '- x - - - - o',
    );
  });

  test('keeps a member’s done days after the chore is reassigned', () => {
    const chore = buildChore({ repeat: 'daily', assigneeId: 'leo' });
    assert.equal(
      summarizeWeek(buildChoreSource(chore, buildCompletion('2027-03-01')), 'mia'),
      'x - - - - - -',
    );
  });

  test('a completion dated after a due date closes that occurrence', () => {
    const source = buildChoreSource(buildChore({ repeat: 'weekly' }), buildCompletion('2027-03-02'));
    assert.equal(summarizeWeek(source, 'mia'), '- x - - - - -');
  });

  test('an unassigned chore counts under null whoever ticked it', () => {
    const source = buildChoreSource(buildChore({ assigneeId: null }), buildCompletion('2027-03-01'));
    assert.equal(summarizeWeek(source, null), 'x - - - - - -');
  });
});
