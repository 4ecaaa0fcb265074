import { randomUUID } from 'node:crypto';
import { saveSession } from '../../mobile/src/store/session';
import { SessionManager } from '../../mobile/src/store/sessionManager';
import { flushPromises } from './fakeClock';
import { FakeStorage } from './fakeStorage';

/** The app's real store, without screens, on fake storage and a fake clock. */
export class TestDevice {
  /** How far the device's clock is ahead of the true time. */
  clockSkewMs = 0;
  #disconnectStorage;

  /** `network` provides serverUrl and connectBackend. Two devices with one `storage` are two browser tabs. */
  constructor(
    public network,
    public clock,
    public storage = new FakeStorage(),
  ) {}

  get state() {
    return this.manager.store.getState();
  }

  get replica() {
    return this.state.household.replica;
  }

  get replicaState() {
    return this.replica.store.getState();
  }

  get data() {
    return this.replica.getData();
  }

  get isOffline() {
    return this.state.household.sync.status.getState().isOffline;
  }

  /** An account without a user is a kiosk's. */
  storeSession({ token, user, householdId }) {
    const identity = user ? { type: 'user', user } : { type: 'kiosk' };
    const session = { ...identity, serverUrl: this.network.serverUrl, token, householdId };
    return saveSession(this.storage.connect().adapters.secretStorage, session);
  }

  /** The adapters for one run of the app. */
  createAdapters() {
    const { adapters, disconnect } = this.storage.connect();
    this.#disconnectStorage = disconnect;
    return {
      ...adapters,
      defaultServerUrl: this.network.serverUrl,
      deviceName: 'Test phone',
      connectBackend: (connection) => this.network.connectBackend(connection),
      createId: randomUUID,
      clock: {
        getTimeMs: () => this.clock.getTimeMs() + this.clockSkewMs,
        startTimer: (callback, delayMs) => this.clock.startTimer(callback, delayMs),
      },
    };
  }

  async start() {
    this.manager = new SessionManager(this.createAdapters());
    await this.manager.start();
    await flushPromises();
  }

  /** Ends the app without letting it store anything more. */
  async kill() {
    this.#disconnectStorage();
    this.state.household?.sync.stop();
    // Not awaited, because a session change that was cut short never settles.
    void this.manager.stop();
    await flushPromises();
    this.storage.remainingMutationCount = Infinity;
  }

  async restart() {
    await this.kill();
    await this.start();
  }

  /** What the app does when the network changes or it returns to the foreground. */
  async resume() {
    this.manager.resume();
    await flushPromises();
  }

  async enqueue(...writes) {
    this.replica.enqueue(...writes);
    await flushPromises();
  }
}
