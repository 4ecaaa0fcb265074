import { createHash } from 'node:crypto';

export class SeededRandom {
  #drawCount = 0;

  constructor(public seed) {}

  /** From 0 up to, but not including, `limit`. */
  drawInteger(limit) {
    return createHash('sha256').update(`${this.seed}:${this.#drawCount++}`).digest().readUIntBE(0, 6) % limit;
  }

  drawBoolean(truePercent = 50) {
    return this.drawInteger(100) < truePercent;
  }

  /** Returns undefined for an empty list. */
  pickItem(items) {
    return items[this.drawInteger(items.length)];
  }

  /** `entries` are pairs of an integer weight and a value. */
  pickWeighted(entries) {
    let remainingWeight = this.drawInteger(entries.reduce((total, [weight]) => total + weight, 0));
    for (const [weight, value] of entries) {
      if (remainingWeight < weight) return value;
      remainingWeight -= weight;
    }
  }
}
