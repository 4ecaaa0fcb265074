import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifier } from '../../src/api/notifier';

const CHANNEL_ID = 'reminders';

/** Schedules the phone's own notifications. No push service is involved. */
export function createPhoneNotifier(): Notifier {
  let hasRequestedPermission = false;

  /** Asks at most once per launch, when there is first something to remind of. */
  async function ensurePermission(): Promise<boolean> {
    // Android 13 shows the permission prompt only after a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Event reminders',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    const permission = await Notifications.getPermissionsAsync();
    if (permission.granted || !permission.canAskAgain || hasRequestedPermission) return permission.granted;
    hasRequestedPermission = true;
    return (await Notifications.requestPermissionsAsync()).granted;
  }

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    async scheduleReminder({ id, title, body, remindAt }) {
      if (!(await ensurePermission())) return;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: remindAt,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    // Nothing is sent to other people: each member's phone schedules its own reminders after it syncs.
    notifyMembers: async () => undefined,
  };
}
