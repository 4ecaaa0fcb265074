import type {
  ImportPreview,
  ImportResult,
  PublishedFeed,
  SubscriptionDetails,
} from '@fridgeside/shared/calendarExchange';
import type { Subscription, SubscriptionContent } from '@fridgeside/shared/records';
import type { ImportOptions, NewSubscription } from '@fridgeside/shared/schemas/calendarExchange';

export interface CalendarUpload {
  bytes: ArrayBuffer;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** These need the server, so they bypass the write queue. */
export interface CalendarExchangeBackend {
  previewImport(upload: CalendarUpload): Promise<ImportPreview>;
  importCalendar(upload: CalendarUpload, options: ImportOptions): Promise<ImportResult>;
  /** Resolves to the text of an .ics file. */
  exportCalendar(householdId: string): Promise<string>;
  createSubscription(subscription: NewSubscription): Promise<Subscription>;
  updateSubscription(id: string, changes: Partial<SubscriptionContent>): Promise<Subscription>;
  deleteSubscription(id: string): Promise<void>;
  /** A failure of the remote calendar resolves, with refreshError set. */
  refreshSubscription(id: string): Promise<Subscription>;
  /** For the subscription's creator only. */
  getSubscriptionDetails(id: string): Promise<SubscriptionDetails>;
  getPublishedFeed(householdId: string): Promise<PublishedFeed | null>;
  /** Revokes the previous address, if any. */
  publishFeed(householdId: string): Promise<PublishedFeed>;
  revokeFeed(householdId: string): Promise<void>;
}
