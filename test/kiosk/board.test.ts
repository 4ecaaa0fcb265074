import assert from 'node:assert/strict';
import { test } from 'node:test';
import { planChoreGrid } from '../../mobile/src/screens/kiosk/board/choreGrid';
import { formatAge, formatNextBadge } from '../../mobile/src/screens/kiosk/board/durationText';
import { buildFamilyAgenda } from '../../mobile/src/screens/kiosk/board/familyAgenda';

const MINUTE_MS = 60_000;

function buildOccurrence(startMs, endMs, visibility = 'family') {
  return { event: { visibility }, startMs, endMs };
}

function buildGroups(...choreCounts) {
  const groups = choreCounts.map((choreCount, id) => ({
    member: { id },
    occurrences: Array(choreCount).fill({}),
  }));
  return [...groups, { member: null, occurrences: [] }];
}

test('a private event that the device holds is neither shown nor counted as the next', () => {
  const familyOccurrence = buildOccurrence(30, 40);
  const agenda = buildFamilyAgenda([buildOccurrence(10, 20, 'private'), familyOccurrence], 0);
  assert.deepEqual(agenda, { past: [], current: [], next: [familyOccurrence], later: [] });
});

test('events that start together are all next', () => {
  const agenda = buildFamilyAgenda(
    [buildOccurrence(10, 20), buildOccurrence(10, 30), buildOccurrence(11, 30)],
    0,
  );
  assert.deepEqual([agenda.next.length, agenda.later.length], [2, 1]);
});

test('an event is past from its end', () => {
  assert.equal(buildFamilyAgenda([buildOccurrence(10, 20)], 19).current.length, 1);
  assert.equal(buildFamilyAgenda([buildOccurrence(10, 20)], 20).past.length, 1);
});

test('an event without a duration is current during its own minute', () => {
  assert.equal(buildFamilyAgenda([buildOccurrence(10, 10)], 10).current.length, 1);
});

test('a member without chores keeps a column while everyone fits', () => {
  const { groups, widthRatio } = planChoreGrid(buildGroups(2, 0, 1), 4, 1);
  assert.deepEqual([groups.length, widthRatio], [3, 1]);
});

test('members without chores lose their columns before the grid scrolls', () => {
  const { groups, widthRatio } = planChoreGrid(buildGroups(0, 0, 1, 1, 1), 4, 1);
  assert.deepEqual([groups.map(({ member }) => member.id), widthRatio], [[2, 3, 4], 1]);
});

test('the grid scrolls sideways when the members with chores do not fit', () => {
  const { columnCount, rowCount, widthRatio } = planChoreGrid(buildGroups(1, 1, 1, 1, 1, 1, 1), 3, 2);
  assert.deepEqual([columnCount, rowCount], [4, 2]);
  assert.ok(widthRatio > 1);
});

test('an age is given in its largest whole unit', () => {
  const ageTexts = [-5, 0, 1, 59, 60, 1439, 2880].map((minuteCount) => formatAge(0, minuteCount * MINUTE_MS));
  assert.deepEqual(ageTexts, [
    'just now',
    'just now',
    '1 minute ago',
    '59 minutes ago',
    '1 hour ago',
    '23 hours ago',
    '2 days ago',
  ]);
});

test('the next event counts down during its last hour', () => {
  const badges = [60, 59, 1].map((minuteCount) => formatNextBadge(minuteCount * MINUTE_MS, 0));
  assert.deepEqual(badges, ['Next', 'In 59 min', 'In 1 min']);
});
