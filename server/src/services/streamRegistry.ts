import type { ServerResponse } from 'node:http';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { listStreamAccess, type StreamAccess } from '../db/sessions';
import { createUnavailableError } from '../errors';

const MAX_STREAM_COUNT = 20_000;
// Half of the capacity is kept for households with fewer streams than this, so that one cannot lock others out.
const ORDINARY_HOUSEHOLD_STREAM_COUNT = 50;
// Each tick serves one group, so a stream gets a heartbeat every 15 seconds and the load is spread evenly.
const HEARTBEAT_TICK_MS = 100;
const HEARTBEAT_GROUP_COUNT = 150;
const CHANGED_MESSAGE = 'event: changed\ndata: {}\n\n';
const HEARTBEAT_MESSAGE = ': heartbeat\n\n';

interface Stream extends StreamAccess {
  response: ServerResponse;
}

function sendMessage({ response }: Stream, message: string): void {
  // A full buffer already holds an unread signal, so dropping this message loses nothing.
  if (!response.writableEnded && !response.writableNeedDrain) response.write(message);
}

function sendRevision(stream: Stream, revision: number): void {
  if (stream.revision === revision) return;
  stream.revision = revision;
  sendMessage(stream, CHANGED_MESSAGE);
}

/** The server-sent event streams that this process holds. */
export class StreamRegistry {
  private readonly streamsByHouseholdId = new Map<string, Set<Stream>>();
  private readonly heartbeatGroups = Array.from({ length: HEARTBEAT_GROUP_COUNT }, () => new Set<Stream>());
  private readonly heartbeatTimer = setInterval(() => this.sendHeartbeats(), HEARTBEAT_TICK_MS);
  private streamCount = 0;
  private openedCount = 0;
  private tickCount = 0;
  private isClosed = false;

  constructor(
    private readonly pool: Pool,
    private readonly logger: Logger,
  ) {}

  openStream(access: StreamAccess, response: ServerResponse): void {
    const householdStreams = this.streamsByHouseholdId.get(access.householdId) ?? new Set<Stream>();
    const maxCount =
      householdStreams.size < ORDINARY_HOUSEHOLD_STREAM_COUNT ? MAX_STREAM_COUNT : MAX_STREAM_COUNT / 2;
    if (this.isClosed || this.streamCount >= maxCount) throw createUnavailableError();
    if (response.destroyed) return;
    const stream: Stream = { ...access, response };
    const heartbeatGroup = this.heartbeatGroups[this.openedCount++ % HEARTBEAT_GROUP_COUNT];
    this.streamsByHouseholdId.set(access.householdId, householdStreams.add(stream));
    heartbeatGroup?.add(stream);
    this.streamCount++;
    response.on('close', () => {
      householdStreams.delete(stream);
      if (householdStreams.size === 0) this.streamsByHouseholdId.delete(access.householdId);
      heartbeatGroup?.delete(stream);
      this.streamCount--;
    });
    response.writeHead(200, {
      'Content-Type': 'text/event-stream; charset=utf-8',
      'X-Accel-Buffering': 'no',
    });
    sendMessage(stream, HEARTBEAT_MESSAGE);
  }

  announceRevision(householdId: string, revision: number): void {
    for (const stream of this.streamsByHouseholdId.get(householdId) ?? []) sendRevision(stream, revision);
  }

  verifyHouseholdStreams(householdId: string): void {
    void this.verifyStreams([...(this.streamsByHouseholdId.get(householdId) ?? [])]);
  }

  verifyAllStreams(): void {
    void this.verifyStreams(this.listStreams());
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    for (const { response } of this.listStreams()) response.end();
  }

  private listStreams(): Stream[] {
    return this.heartbeatGroups.flatMap((group) => [...group]);
  }

  private sendHeartbeats(): void {
    const streams = [...(this.heartbeatGroups[this.tickCount++ % HEARTBEAT_GROUP_COUNT] ?? [])];
    for (const stream of streams) sendMessage(stream, HEARTBEAT_MESSAGE);
    void this.verifyStreams(streams);
  }

  /** Ends the streams that have lost access, and signals those that have missed a revision. */
  private async verifyStreams(streams: Stream[]): Promise<void> {
    if (streams.length === 0) return;
    try {
      const accessList = await listStreamAccess(
        this.pool,
        streams.map(({ sessionId }) => sessionId),
      );
      const accessBySessionId = new Map(accessList.map((access) => [access.sessionId, access]));
      for (const stream of streams) {
        const access = accessBySessionId.get(stream.sessionId);
        if (access?.householdId === stream.householdId) sendRevision(stream, access.revision);
        else stream.response.end();
      }
    } catch (error) {
      this.logger.warn({ error }, 'streams not verified');
    }
  }
}
