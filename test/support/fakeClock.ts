import { setImmediate } from 'node:timers/promises';

/** Resolves once all work that waits only on promises has finished, which includes all fake storage. */
export function flushPromises() {
  return setImmediate();
}

/** Time that moves only when a test moves it. */
export class FakeClock {
  #timers = new Set();

  constructor(public timeMs = Date.parse('2027-03-10T15:00:00.000Z')) {}

  getTimeMs() {
    return this.timeMs;
  }

  startTimer(callback, delayMs) {
    const timer = { callback, dueAtMs: this.timeMs + delayMs };
    this.#timers.add(timer);
    return () => this.#timers.delete(timer);
  }

  countTimers() {
    return this.#timers.size;
  }

  /** Runs each timer at its due time. Assign timeMs instead for time that passes while devices sleep. */
  async advanceTime(durationMs) {
    const endMs = this.timeMs + durationMs;
    await flushPromises();
    for (let timer = this.#findNextTimer(); timer?.dueAtMs <= endMs; timer = this.#findNextTimer()) {
      this.timeMs = Math.max(this.timeMs, timer.dueAtMs);
      await this.#runTimer(timer);
    }
    this.timeMs = endMs;
  }

  /** Runs the existing timers in the order of their creation, so that random delays have no effect. */
  async runPendingTimers() {
    for (const timer of [...this.#timers]) await this.#runTimer(timer);
  }

  #findNextTimer() {
    return [...this.#timers].sort((left, right) => left.dueAtMs - right.dueAtMs)[0];
  }

  async #runTimer(timer) {
    if (this.#timers.delete(timer)) timer.callback();
    await flushPromises();
  }
}
