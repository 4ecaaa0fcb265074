import assert from 'node:assert/strict';
import { test } from 'node:test';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import { createLocalNotifier } from '../../dev/client/localNotifier';
import { MAX_PENDING_REMINDERS, planReminders } from '../../mobile/src/reminders/planReminders';
import { ReminderScheduler } from '../../mobile/src/reminders/reminderScheduler';
import { DataDraft, EMPTY_DATA } from '../../mobile/src/store/householdData';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
const MEMBERS = [
  { id: 'alex-member', userId: 'alex', name: 'Alex' },
  { id: 'sam-member', userId: 'sam', name: 'Sam' },
  { id: 'mia-member', userId: null, name: 'Mia' },
];

function buildEvent(fields = {}) {
  const timing = { start: '2027-03-11T14:00:00.000Z', end: '2027-03-11T15:00:00.000Z' };
  return {
    ...RECORD_DEFAULTS.events,
    ...timing,
    id: 'dentist',
    title: 'Dentist',
    createdBy: 'alex',
    reminderMinutes: 30,
    ...fields,
  };
}

function planUserReminders(userId, events, exceptions = []) {
  const draft = new DataDraft({ ...EMPTY_DATA, household: { timeZone: 'America/New_York' } });
  draft.putLists({ members: MEMBERS, events, exceptions });
  return planReminders(draft.data, { userId, nowMs: NOW_MS, uses24HourClock: true });
}

function listRemindedUsers(event) {
  return ['alex', 'sam'].filter((userId) => planUserReminders(userId, [event]).length > 0);
}

function listTimes(reminders) {
  return [...reminders.values()].map(({ remindAt }) => remindAt.toISOString());
}

function createStorage() {
  const values = new Map();
  return {
    values,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
  };
}

function createRecordingNotifier() {
  const pending = new Map();
  return {
    pending,
    scheduleReminder: async (reminder) => pending.set(reminder.id, reminder),
    cancel: async (id) => pending.delete(id),
  };
}

test('an event that names an adult reminds only that adult', () => {
  assert.deepEqual(listRemindedUsers(buildEvent({ memberIds: ['sam-member', 'mia-member'] })), ['sam']);
});

test('an event that names only children, or nobody, reminds every adult', () => {
  assert.deepEqual(listRemindedUsers(buildEvent({ memberIds: ['mia-member'] })), ['alex', 'sam']);
  assert.deepEqual(listRemindedUsers(buildEvent({ memberIds: [] })), ['alex', 'sam']);
});

test('a private event reminds only its creator, whomever it names', () => {
  assert.deepEqual(listRemindedUsers(buildEvent({ visibility: 'private', memberIds: ['sam-member'] })), [
    'alex',
  ]);
});

test('an event without a reminder reminds nobody', () => {
  assert.deepEqual(listRemindedUsers(buildEvent({ reminderMinutes: null })), []);
});

test('a reminder says when, who and where', () => {
  const [reminder] = planUserReminders('alex', [
    buildEvent({ memberIds: ['mia-member'], locationText: 'High Street', reminderMinutes: 1440 }),
  ]);
  assert.equal(reminder.body, 'Thu 11 Mar · 09:00 – 10:00 · Mia · High Street');
});

test('an event of several days reminds once, counted from 09:00 on its first day', () => {
  const camp = buildEvent({ allDay: true, start: '2027-03-19', end: '2027-03-21', reminderMinutes: 0 });
  assert.deepEqual(listTimes(planUserReminders('alex', [camp])), ['2027-03-19T13:00:00.000Z']);
});

test('a skipped occurrence has no reminder', () => {
  const reminders = planUserReminders(
    'alex',
    [buildEvent({ rrule: 'FREQ=WEEKLY;COUNT=2' })],
    [{ eventId: 'dentist', date: '2027-03-11' }],
  );
  assert.deepEqual(listTimes(reminders), ['2027-03-18T12:30:00.000Z']);
});

test('a reminder whose time has passed is not scheduled', () => {
  assert.deepEqual(planUserReminders('alex', [buildEvent({ reminderMinutes: 2880 })]), []);
});

test('over the phone’s limit, the earliest reminders are kept', () => {
  const dailyEvents = ['a', 'b', 'c', 'd', 'e'].map((id) => buildEvent({ id, rrule: 'FREQ=DAILY' }));
  const farEvent = buildEvent({
    title: 'Passport',
    start: '2027-04-07T14:00:00.000Z',
    end: '2027-04-07T14:00:00.000Z',
    reminderMinutes: 28 * 1440,
  });
  const reminders = planUserReminders('alex', [...dailyEvents, farEvent]);
  assert.equal(reminders.length, MAX_PENDING_REMINDERS);
  assert.equal(reminders[0].title, 'Passport');
});

test('a reminder that was scheduled before a restart is cancelled after it', async () => {
  const notifier = createRecordingNotifier();
  const storage = createStorage();
  await new ReminderScheduler(notifier, storage).replaceReminders(planUserReminders('alex', [buildEvent()]));
  const movedEvent = buildEvent({ start: '2027-03-12T14:00:00.000Z', end: '2027-03-12T15:00:00.000Z' });
  await new ReminderScheduler(notifier, storage).replaceReminders(planUserReminders('alex', [movedEvent]));
  assert.deepEqual(listTimes(notifier.pending), ['2027-03-12T13:30:00.000Z']);
});

for (const [hasPermission, expectedTexts] of [
  [true, ['Dentist · 09:00 – 10:00']],
  [false, []],
]) {
  test(`the local notifier ${hasPermission ? 'shows a due reminder' : 'does nothing without permission'}`, async (context) => {
    context.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: NOW_MS });
    const shownTexts = [];
    const notifier = createLocalNotifier({
      storage: createStorage(),
      hasPermission: () => hasPermission,
      showText: (text) => shownTexts.push(text),
    });
    await notifier.scheduleReminder(planUserReminders('alex', [buildEvent()])[0]);
    context.mock.timers.runAll();
    assert.deepEqual(shownTexts, expectedTexts);
  });
}
