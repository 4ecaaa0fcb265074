import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { listenForNotifications, sendNotifications } from '../db/notifications';
import type { StreamRegistry } from './streamRegistry';

// The first signal is sent at once; later ones within this interval share one statement.
const BATCH_INTERVAL_MS = 4;
const ACCESS_CHANGE = 'access';

/** Tells the streams of every process about committed changes. Heartbeats repair a lost signal. */
export class ChangeSignals {
  private readonly processId = randomUUID();
  private readonly shutdown = new AbortController();
  private readonly listening: Promise<void>;
  private unsentPayloads: string[] = [];
  private sending: Promise<void> | null = null;

  constructor(
    databaseUrl: string,
    private readonly pool: Pool,
    private readonly streams: StreamRegistry,
    private readonly logger: Logger,
  ) {
    this.listening = listenForNotifications({
      databaseUrl,
      logger,
      signal: this.shutdown.signal,
      onConnect: () => streams.verifyAllStreams(),
      onPayload: (payload) => {
        const [processId, householdId = '', change = ''] = payload.split(' ');
        if (processId !== this.processId) this.deliverChange(householdId, change);
      },
    });
  }

  /** Call after the commit. NOTIFY inside the transaction would serialize all commits. */
  publishRevision(householdId: string, revision: number): void {
    this.publishChange(householdId, String(revision));
  }

  /** Call after a commit that can end a session's access to the household. */
  publishAccessChange(householdId: string | null): void {
    if (householdId !== null) this.publishChange(householdId, ACCESS_CHANGE);
  }

  async close(): Promise<void> {
    this.shutdown.abort();
    await Promise.all([this.listening, this.sending]);
  }

  private publishChange(householdId: string, change: string): void {
    this.deliverChange(householdId, change);
    this.unsentPayloads.push(`${this.processId} ${householdId} ${change}`);
    this.sending ??= this.sendPayloads();
  }

  private deliverChange(householdId: string, change: string): void {
    if (change === ACCESS_CHANGE) this.streams.verifyHouseholdStreams(householdId);
    else this.streams.announceRevision(householdId, Number(change));
  }

  private async sendPayloads(): Promise<void> {
    while (this.unsentPayloads.length > 0) {
      const payloads = this.unsentPayloads;
      this.unsentPayloads = [];
      await sendNotifications(this.pool, payloads).catch((error: unknown) => {
        this.logger.warn({ error }, 'change signals not sent');
      });
      await sleep(BATCH_INTERVAL_MS);
    }
    this.sending = null;
  }
}
