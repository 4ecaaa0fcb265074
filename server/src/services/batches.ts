import { setImmediate } from 'node:timers/promises';

const TIME_SLICE_MS = 8;

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}

/** Iterates `items`, and lets other requests run whenever the loop's body has used up a time slice. */
export async function* iterateInTimeSlices<Item>(items: Iterable<Item>): AsyncGenerator<Item> {
  let sliceStartMs = performance.now();
  for (const item of items) {
    yield item;
    if (performance.now() - sliceStartMs < TIME_SLICE_MS) continue;
    await setImmediate();
    sliceStartMs = performance.now();
  }
}
