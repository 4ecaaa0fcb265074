import type { Backend, BackendConnection } from './backend';
import type { Notifier } from './notifier';

/** The part of AsyncStorage that the store uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Holds the session token and the PIN hash. */
export interface SecretStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type CancelTimer = () => void;

export interface Clock {
  /** The device's time in epoch milliseconds. It can be wrong, and it can jump. */
  getTimeMs(): number;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
}

export interface StoreAdapters {
  defaultServerUrl: string;
  /** Shown in the list of signed-in devices. */
  deviceName: string;
  connectBackend: (connection: BackendConnection) => Backend;
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
  /** Returns a random UUID. */
  createId: () => string;
  /** Default: the system's clock and timers. */
  clock?: Clock;
  /** For storage that browser tabs share: reports values that another tab sets. Returns the unsubscriber. */
  watchStorage?: (onChange: () => void) => () => void;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

/** What an entry point hands to App. */
export interface AppAdapters extends StoreAdapters {
  /** False in a browser, which talks only to the server that served it. */
  canChangeServer: boolean;
  /** Returns the SHA-256 of the UTF-8 text, as hex. */
  hashText: (text: string) => Promise<string>;
  /** Downloads the file in a browser, and opens the share sheet on a phone. */
  saveFile: (file: TextFile) => Promise<void>;
  /** Deletes the copies that exports and imports leave on a phone. */
  deleteTemporaryFiles?: () => Promise<void>;
  /** Opens the system's print dialog for a whole HTML document. */
  printHtml: (html: string) => Promise<void>;
  /** Null on a platform without scheduled notifications. */
  notifier: Notifier | null;
}
