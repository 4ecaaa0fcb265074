import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChoreDraft, getEarliestDueDate, resolveChoreDraft } from '@fridgeside/shared/chores/draft';
import { getOpenDate } from '@fridgeside/shared/chores/dueChores';
import { addDays } from '@fridgeside/shared/dates/days';
import fc from 'fast-check';
import { buildChore } from './choreBuilders';

const FRIDAY = '2027-03-19';
const PROPERTY_OPTIONS = { seed: 20270319, numRuns: 500 };

const dateArbitrary = (min, max) => fc.integer({ min, max }).map((dayOffset) => addDays(FRIDAY, dayOffset));
const rotationArbitrary = fc.shuffledSubarray(['mia', 'leo', 'sam', 'alex'], { minLength: 2 });
const scheduleArbitraries = {
  repeat: fc.constantFrom('daily', 'weekly'),
  dueDate: dateArbitrary(-400, 20),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  intervalWeeks: fc.integer({ min: 1, max: 3 }),
  pausedUntil: fc.option(dateArbitrary(-20, 20), { freq: 2 }),
};
const contextArbitrary = fc
  .tuple(fc.record(scheduleArbitraries), rotationArbitrary, fc.option(dateArbitrary(-8, 0)))
  .map(([schedule, rotationIds, lastDoneDate]) =>
    buildContext({ ...schedule, rotationIds, assigneeId: rotationIds[0] }, lastDoneDate),
  );

function buildContext(fields, lastDoneDate = null) {
  const { id, ...stored } = buildChore({ repeat: 'weekly', ...fields });
  return { stored, lastDoneDate, today: FRIDAY };
}

function applyEdit(context, changes) {
  return resolveChoreDraft({ ...createChoreDraft(context), ...changes }, context);
}

test('renaming any chore changes no other field', () => {
  const property = fc.property(contextArbitrary, (context) => {
    assert.deepEqual(applyEdit(context, { title: 'Recycling' }), { ...context.stored, title: 'Recycling' });
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no edit of the schedule or the pause changes whose turn is next', () => {
  const changesArbitrary = fc.record(scheduleArbitraries, { requiredKeys: [] });
  const property = fc.property(contextArbitrary, changesArbitrary, (context, changes) => {
    const reopenedDraft = createChoreDraft({ ...context, stored: applyEdit(context, changes) });
    assert.deepEqual(reopenedDraft.rotationIds, createChoreDraft(context).rotationIds);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any new order of turns starts at the next occurrence', () => {
  const property = fc.property(contextArbitrary, rotationArbitrary, (context, rotationIds) => {
    const reopenedDraft = createChoreDraft({ ...context, stored: applyEdit(context, { rotationIds }) });
    assert.deepEqual(reopenedDraft.rotationIds, rotationIds);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('assigneeId is the first member of a stored rotation', () => {
  const content = applyEdit(buildContext({}), { rotationIds: ['leo', 'sam', 'alex'] });
  assert.equal(content.assigneeId, content.rotationIds[0]);
});

test('a draft’s dueDate is the next occurrence once the latest is done', () => {
  assert.equal(createChoreDraft(buildContext({}, '2027-03-15')).dueDate, '2027-03-22');
});

test('choosing another weekday does not make a chore late', () => {
  const content = applyEdit(buildContext({}, '2027-03-15'), { weekdays: [3] });
  assert.equal(getOpenDate(content, '2027-03-15', FRIDAY), '2027-03-24');
});

test('ending a pause early does not make a chore late', () => {
  const content = applyEdit(buildContext({ pausedUntil: '2027-04-10' }), { pausedUntil: null });
  assert.equal(getOpenDate(content, null, FRIDAY), '2027-03-22');
});

test('a chore that stops repeating stays open for the member whose turn it is', () => {
  const content = applyEdit(buildContext({ rotationIds: ['mia', 'leo'] }, '2027-03-15'), { repeat: 'none' });
  assert.deepEqual([content.dueDate, content.assigneeId, content.rotationIds], ['2027-03-22', 'leo', []]);
});

test('a chore that runs every week can move to a weekday from today on', () => {
  assert.equal(getEarliestDueDate(buildContext({}, '2027-03-15')), FRIDAY);
});

test('a chore that runs every other week cannot move into its week off', () => {
  assert.equal(getEarliestDueDate(buildContext({ intervalWeeks: 2 }, '2027-03-15')), '2027-03-29');
});
