/** One occurrence of an event, with the time at which to remind. */
export interface ReminderEvent {
  id: string;
  title: string;
  body: string;
  remindAt: Date;
}

/** Every method does nothing when notification permission is denied. */
export interface Notifier {
  /** Replaces any reminder with the same id. */
  scheduleReminder(event: ReminderEvent): Promise<void>;
  cancel(id: string): Promise<void>;
  notifyMembers(memberIds: string[], text: string): Promise<void>;
  /** Removes the reminders already shown, where the system keeps them in a list. */
  dismissDelivered?(): Promise<void>;
}
