import type { KeyValueStorage } from '@fridgeside/mobile/src/api/adapters';
import type { Notifier, ReminderEvent } from '@fridgeside/mobile/src/api/notifier';

const STORAGE_KEY = 'fridgeside.dev.reminders';
// setTimeout overflows beyond this delay. A later reminder gets its timer after a restart.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

interface LocalNotifierOptions {
  storage: KeyValueStorage;
  hasPermission: () => boolean;
  showText: (text: string) => void;
}

/** Keeps reminders in memory and on the device, shows them inside the app, and sends nothing to anyone. */
export function createLocalNotifier({ storage, hasPermission, showText }: LocalNotifierOptions): Notifier {
  const entriesById = new Map<string, { reminder: ReminderEvent; timer?: ReturnType<typeof setTimeout> }>();

  function saveReminders(): Promise<void> {
    return storage.multiSet([
      [STORAGE_KEY, JSON.stringify([...entriesById.values()].map(({ reminder }) => reminder))],
    ]);
  }

  return {
    async scheduleReminder(reminder) {
      if (!hasPermission()) return;
      clearTimeout(entriesById.get(reminder.id)?.timer);
      const delayMs = reminder.remindAt.getTime() - Date.now();
      const timer =
        delayMs > MAX_TIMER_DELAY_MS
          ? undefined
          : setTimeout(() => showText(`${reminder.title} · ${reminder.body}`), delayMs);
      entriesById.set(reminder.id, { reminder, timer });
      await saveReminders();
    },
    async cancel(id) {
      clearTimeout(entriesById.get(id)?.timer);
      entriesById.delete(id);
      await saveReminders();
    },
    async notifyMembers(_memberIds, text) {
      if (hasPermission()) showText(text);
    },
  };
}
