import type { StampedWrite } from '../../api/writes';
import type { StoredCopy } from '../storage/copyStorage';

interface ClockSample {
  serverTimeMs: number;
  /** The device's clock when the request was sent, and when the response was handled. */
  requestedAtMs: number;
  receivedAtMs: number;
}

/**
 * Estimates the server's clock minus the device's. A response that was slow, or was handled only after the
 * device woke, bounds the offset loosely, so previousOffsetMs stays unless the sample contradicts it.
 */
export function estimateClockOffset(previousOffsetMs: number, sample: ClockSample): number {
  const minOffsetMs = sample.serverTimeMs - sample.receivedAtMs;
  const maxOffsetMs = sample.serverTimeMs - sample.requestedAtMs;
  return previousOffsetMs >= minOffsetMs && previousOffsetMs <= maxOffsetMs ? previousOffsetMs : minOffsetMs;
}

/** The device's clock corrected to the server's, and later than everything that the user has seen. */
export function getNextStampMs(
  deviceTimeMs: number,
  copy: StoredCopy,
  pendingWrites: StampedWrite[],
): number {
  const latestSeenMs = pendingWrites.reduce(
    (latestMs, { editedAt }) => Math.max(latestMs, Date.parse(editedAt)),
    copy.serverTimeMs,
  );
  return Math.max(deviceTimeMs + copy.clockOffsetMs, latestSeenMs + 1);
}
