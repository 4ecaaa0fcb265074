import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { readSnapshotBody, readSnapshotHead, type Cursor, type SnapshotBody } from '../db/snapshots';

const EMPTY_LISTS_JSON = [...RECORD_KINDS, 'removed'].map((name) => `"${name}":[]`).join(',');

// A full snapshot takes several times its size while it is read, and keeps a connection from other requests.
const limitFullReads = pLimit(4);

function parseCursor(text: string): Cursor | null {
  const [, revision, tag, viewerKey] = /^(\d{1,15})\.(\d{1,9})\.([0-9a-f-]{36})$/.exec(text) ?? [];
  return revision && tag && viewerKey ? { revision, tag, viewerKey } : null;
}

/** Returns undefined for an unknown token. The caller must still authorize the viewer. */
export async function readSnapshot(
  { pool }: ServerContext,
  tokenHash: Buffer,
  since: string,
  maxBytes: number,
): Promise<SnapshotBody | undefined> {
  const cursor = parseCursor(since);
  if (!cursor) return limitFullReads(() => readSnapshotBody(pool, tokenHash, null, maxBytes));
  // The head statement touches no record table, which makes an unchanged snapshot cheap.
  const head = await readSnapshotHead(pool, tokenHash);
  if (head?.cursor === since)
    return { ...head, isFull: false, isRolledBack: false, listsJson: EMPTY_LISTS_JSON };
  return readSnapshotBody(pool, tokenHash, cursor, maxBytes);
}

/** The JSON members that precede the lists. PostgreSQL's JSON is joined as text and never parsed. */
export function serializeSnapshotHead(body: SnapshotBody): string {
  const { cursor, isFull, isRolledBack, serverTime, householdJson } = body;
  const headJson = `"cursor":"${cursor}","full":${isFull},"rolledBack":${isRolledBack},"serverTime":"${serverTime}"`;
  return `${headJson},"household":${householdJson}`;
}
