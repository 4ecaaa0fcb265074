import type { KeyValueStorage } from '../../api/adapters';

/** Part of every key. A release that changes a stored shape raises it and migrates the older keys. */
const FORMAT_VERSION = 1;
const ROOT_PREFIX = `fridgeside/v${FORMAT_VERSION}/`;
export const COPY_KEY_PREFIX = 'copy/';

/** Whose data a store holds. It is shown to, and replayed for, nobody else. */
export interface StoreScope {
  serverUrl: string;
  householdId: string;
  /** Null for a kiosk. */
  userId: string | null;
}

function getScopePrefix({ serverUrl, householdId, userId }: StoreScope): string {
  return `${ROOT_PREFIX}${encodeURIComponent(serverUrl)}/${householdId}/${userId ?? 'kiosk'}/`;
}

/** Removes every other scope's copy. A kiosk removes their queues too, because those can hold private events. */
export async function removeOtherScopes(storage: KeyValueStorage, scope: StoreScope | null): Promise<void> {
  const ownPrefix = scope && getScopePrefix(scope);
  const otherKeys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(ROOT_PREFIX) && !(ownPrefix && key.startsWith(ownPrefix)),
  );
  const isKiosk = scope?.userId === null;
  const keys = isKiosk ? otherKeys : otherKeys.filter((key) => key.includes(`/${COPY_KEY_PREFIX}`));
  if (keys.length > 0) await storage.multiRemove(keys);
}

function parseValue(json: string | null): unknown {
  try {
    return json === null ? undefined : JSON.parse(json);
  } catch {
    return null;
  }
}

/** JSON values under one scope's keys. */
export class ScopedStorage {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    scope: StoreScope,
  ) {
    this.prefix = getScopePrefix(scope);
  }

  async listKeys(keyPrefix: string): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix + keyPrefix))
      .map((key) => key.slice(this.prefix.length));
  }

  /** A missing value is undefined, and a corrupt one is null. */
  async readValues(keys: string[]): Promise<unknown[]> {
    if (keys.length === 0) return [];
    const jsonByKey = new Map(await this.storage.multiGet(keys.map((key) => this.prefix + key)));
    return keys.map((key) => parseValue(jsonByKey.get(this.prefix + key) ?? null));
  }

  async writeEntries(entries: [key: string, json: string][]): Promise<void> {
    if (entries.length > 0)
      await this.storage.multiSet(entries.map(([key, json]) => [this.prefix + key, json]));
  }

  async removeKeys(keys: string[]): Promise<void> {
    if (keys.length > 0) await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  async removeByPrefix(keyPrefix: string): Promise<void> {
    await this.removeKeys(await this.listKeys(keyPrefix));
  }
}
