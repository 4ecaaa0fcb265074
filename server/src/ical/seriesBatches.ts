import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';
import type { ParsedSeries } from './types';

// An import saves each batch in one transaction, so other writes wait for one batch at most.
const MAX_BATCH_LENGTH = 128 * 1024;

/** Packs series into compressed JSON batches. As objects, those of a 20 MB file take over 100 MB. */
export function packSeries(seriesList: Iterable<ParsedSeries>): Uint8Array[] {
  const packedBatches: Uint8Array[] = [];
  let json = '';
  const flushBatch = (): void => {
    packedBatches.push(deflateRawSync(`[${json.slice(1)}]`, { level: constants.Z_BEST_SPEED }));
    json = '';
  };
  for (const series of seriesList) {
    json += `,${JSON.stringify(series)}`;
    if (json.length >= MAX_BATCH_LENGTH) flushBatch();
  }
  if (json !== '') flushBatch();
  return packedBatches;
}

/** The result can be iterated many times, and holds one batch as objects at a time. */
export function unpackSeries(packedBatches: Uint8Array[]): Iterable<ParsedSeries[]> {
  return {
    *[Symbol.iterator]() {
      for (const packedBatch of packedBatches) yield JSON.parse(inflateRawSync(packedBatch).toString());
    },
  };
}
