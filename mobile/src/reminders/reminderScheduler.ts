import type { KeyValueStorage } from '../api/adapters';
import type { Notifier, ReminderEvent } from '../api/notifier';
import { SerialQueue } from '../store/serialQueue';

// Holds ids only, so no event's text outlives a sign-out.
const SCHEDULED_IDS_KEY = 'fridgeside.v1.reminderIds';

/** Keeps a notifier's pending reminders equal to a given list, across restarts of the app. */
export class ReminderScheduler {
  private readonly updates = new SerialQueue();
  /** The reminders handed to the notifier since the app started, as JSON. */
  private readonly scheduledJsonById = new Map<string, string>();

  constructor(
    private readonly notifier: Notifier,
    private readonly storage: KeyValueStorage,
  ) {}

  replaceReminders(reminders: ReminderEvent[]): Promise<void> {
    return this.updates.run(async () => {
      await this.cancelAllExcept(reminders.map(({ id }) => id));
      for (const reminder of reminders) {
        const json = JSON.stringify(reminder);
        if (this.scheduledJsonById.get(reminder.id) === json) continue;
        await this.notifier.scheduleReminder(reminder);
        this.scheduledJsonById.set(reminder.id, json);
      }
    });
  }

  /** Also dismisses delivered reminders, which would show private events to the device's next user. */
  async removeAllReminders(): Promise<void> {
    try {
      await this.replaceReminders([]);
    } finally {
      await this.notifier.dismissDelivered?.();
    }
  }

  /** Makes the next replaceReminders schedule everything again, for when permission may have been granted. */
  invalidate(): void {
    this.scheduledJsonById.clear();
  }

  /** Stores keptIds before they are scheduled, so that a kill leaves no reminder that cannot be cancelled. */
  private async cancelAllExcept(keptIds: string[]): Promise<void> {
    const storedText = (await this.storage.multiGet([SCHEDULED_IDS_KEY]))[0]?.[1] ?? '';
    for (const id of storedText.split(' ')) {
      if (id === '' || keptIds.includes(id)) continue;
      await this.notifier.cancel(id);
      this.scheduledJsonById.delete(id);
    }
    const keptText = keptIds.join(' ');
    if (keptText !== storedText) await this.storage.multiSet([[SCHEDULED_IDS_KEY, keptText]]);
  }
}
