import { beforeEach, expect, jest, test } from '@jest/globals';
import * as Notifications from 'expo-notifications';
import { createPhoneNotifier } from '../../mobile/adapters/phone/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const REMINDER = {
  id: 'swimming',
  title: 'Swimming',
  body: '16:00',
  remindAt: new Date('2027-03-16T19:45Z'),
};
const GRANTED = { granted: true, canAskAgain: true };
const NOT_GRANTED = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

function createNotifier(permission, promptResult = permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  Notifications.requestPermissionsAsync.mockResolvedValue(promptResult);
  return createPhoneNotifier();
}

beforeEach(() => void jest.clearAllMocks());

test('a reminder is scheduled under its own id once the user allows notifications', async () => {
  await createNotifier(NOT_GRANTED, GRANTED).scheduleReminder(REMINDER);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'swimming',
    content: { title: 'Swimming', body: '16:00', sound: true },
    trigger: { type: 'date', date: REMINDER.remindAt, channelId: 'reminders' },
  });
});

test('with permission denied, nothing is asked or scheduled', async () => {
  await createNotifier(BLOCKED).scheduleReminder(REMINDER);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a declined prompt is not repeated for the next reminder', async () => {
  const notifier = createNotifier(NOT_GRANTED);
  await notifier.scheduleReminder(REMINDER);
  await notifier.scheduleReminder({ ...REMINDER, id: 'dentist' });
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('permission granted in Settings takes effect without a restart', async () => {
  const notifier = createNotifier(BLOCKED);
  await notifier.scheduleReminder(REMINDER);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  await notifier.scheduleReminder(REMINDER);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});
