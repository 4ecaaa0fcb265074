function waitForever() {
  return new Promise(() => undefined);
}

/** A device's storage. As in a browser, secrets share the quota and multiSet is not atomic. */
export class FakeStorage {
  /** The limit on the total length of keys and values. */
  quota = Infinity;
  /** The app is killed when it tries to set or remove a key after this many. */
  remainingMutationCount = Infinity;
  hasKilledApp = false;
  /** Every key that has been set, in order. */
  writtenKeys = [];
  #watchers = new Set();

  constructor(public values = new Map()) {}

  getUsedLength() {
    return [...this.values].reduce((length, [key, value]) => length + key.length + value.length, 0);
  }

  listKeys(substring) {
    return [...this.values.keys()].filter((key) => key.includes(substring));
  }

  getText() {
    return [...this.values].flat().join('\n');
  }

  /** The adapters for one run of the app. After `disconnect`, its mutations never start or settle. */
  connect() {
    let isConnected = true;
    let ownWatcher;
    const setValues = async (entries) => {
      for (const [key, value] of entries) {
        if (isConnected && this.remainingMutationCount-- <= 0) {
          isConnected = false;
          this.hasKilledApp = true;
        }
        if (!isConnected) await waitForever();
        this.#setValue(key, value, ownWatcher);
      }
    };
    const adapters = {
      storage: {
        getAllKeys: async () => [...this.values.keys()],
        multiGet: async (keys) => keys.map((key) => [key, this.values.get(key) ?? null]),
        multiSet: setValues,
        multiRemove: (keys) => setValues(keys.map((key) => [key, null])),
      },
      secretStorage: {
        getItem: async (key) => this.values.get(key) ?? null,
        setItem: (key, value) => setValues([[key, value]]),
        removeItem: (key) => setValues([[key, null]]),
      },
      watchStorage: (watcher) => {
        ownWatcher = watcher;
        this.#watchers.add(watcher);
        return () => this.#watchers.delete(watcher);
      },
    };
    return { adapters, disconnect: () => (isConnected = false) };
  }

  #setValue(key, value, ownWatcher) {
    if (value === null) return void this.values.delete(key);
    const lengthDelta = value.length - (this.values.get(key)?.length ?? -key.length);
    if (this.quota !== Infinity && lengthDelta > 0 && this.getUsedLength() + lengthDelta > this.quota)
      throw new Error(`Setting ${key} exceeds the quota of ${this.quota}`);
    this.values.set(key, value);
    this.writtenKeys.push(key);
    for (const watcher of this.#watchers) if (watcher !== ownWatcher) watcher();
  }
}
