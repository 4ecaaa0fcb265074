import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import type { ParsedSeries } from './types';

// An import saves each batch in one transaction, so other writes wait for one batch at most.
const MAX_BATCH_LENGTH = 128 * 1024;
const LINE_FEED = 0x0a;

/** Packs series into compressed batches of JSON lines. As objects, those of a 20 MB file take over 100 MB. */
export function packSeries(seriesList: Iterable<ParsedSeries>): Uint8Array[] {
  const packedBatches: Uint8Array[] = [];
  let lines = '';
  const flushBatch = (): void => {
    packedBatches.push(deflateRawSync(lines, { level: constants.Z_BEST_SPEED }));
    lines = '';
  };
  for (const series of seriesList) {
    lines += `${JSON.stringify(series)}\n`;
    if (lines.length >= MAX_BATCH_LENGTH) flushBatch();
  }
  if (lines !== '') flushBatch();
  return packedBatches;
}

/** Decodes line by line, because V8 is slow to free large strings. */
function unpackBatch(packedBatch: Uint8Array): ParsedSeries[] {
  const bytes = inflateRawSync(packedBatch);
  const batch: ParsedSeries[] = [];
  for (let start = 0, end; start < bytes.length; start = end + 1) {
    end = bytes.indexOf(LINE_FEED, start);
    batch.push(JSON.parse(bytes.toString('utf8', start, end)));
  }
  return batch;
}

/** The result can be iterated many times, and holds one batch as objects at a time. */
export function unpackSeries(packedBatches: Uint8Array[]): Iterable<ParsedSeries[]> {
  return {
    *[Symbol.iterator]() {
      for (const packedBatch of packedBatches) yield unpackBatch(packedBatch);
    },
  };
}
