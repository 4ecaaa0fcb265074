import { UnreachableError } from '../support/commonjs/appErrors';
import { flushPromises } from '../support/fakeClock';

/**
 * One device's link to the real server. Writes and snapshot requests wait here until the simulation delivers
 * them, and change signals come from the simulation, so that a seed always gives the same interleaving.
 */
export class SimulatedNetwork {
  isOnline = true;
  messages = [];
  #streamHandlers = null;

  constructor(
    public serverUrl,
    public createBackend,
  ) {}

  connectBackend(connection) {
    const backend = this.createBackend(connection);
    return {
      ...backend,
      sendWrite: (householdId, write, signal) =>
        this.#queueRequest(() => backend.sendWrite(householdId, write), signal),
      getSnapshot: (householdId, cursor, signal) =>
        this.#queueRequest(() => backend.getSnapshot(householdId, cursor), signal),
      readStream: (_householdId, handlers, signal) => this.#openStream(handlers, signal),
    };
  }

  signalChange() {
    if (this.isOnline) this.#streamHandlers?.onChange();
  }

  /** `fault` is null, lostRequest, lateRequest, lostResponse or lateResponse. */
  async deliverMessage(index, fault) {
    const [message] = this.messages.splice(index, 1);
    if (fault !== null && fault !== 'lateResponse') message.reject(new UnreachableError('network'));
    // The device has given up on a late request, which reaches the server after its retries.
    if (fault === 'lateRequest') this.messages.push(message);
    else if (fault !== 'lostRequest') {
      message.outcome ??= (await Promise.allSettled([message.sendRequest()]))[0];
      if (fault === 'lateResponse') this.messages.push(message);
      else if (message.outcome.status === 'fulfilled') message.resolve(message.outcome.value);
      else message.reject(message.outcome.reason);
    }
    await flushPromises();
  }

  #queueRequest(sendRequest, signal) {
    return new Promise((resolve, reject) => {
      if (!this.isOnline) throw new UnreachableError('network');
      // An aborted request stays in flight, as a real one can.
      signal.addEventListener('abort', () => reject(new UnreachableError('network')));
      this.messages.push({ sendRequest, resolve, reject });
    });
  }

  async #openStream(handlers, signal) {
    if (!this.isOnline) throw new UnreachableError('network');
    this.#streamHandlers = handlers;
    handlers.onOpen();
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    this.#streamHandlers = null;
  }
}
