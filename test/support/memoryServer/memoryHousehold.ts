import { randomUUID } from 'node:crypto';
import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import { HouseholdModel } from '../householdModel';

/** One household of the in-memory server: its records, cursors and open streams. */
export class MemoryHousehold {
  id = randomUUID();
  model = new HouseholdModel(this.id);
  kioskPinHash = null;
  publishedFeed = null;
  /** One id per commit, in order. A write's commit has the write's id. */
  commitIds = new Set();
  streams = new Set();
  #lastCommitId = null;
  #viewsByCursor = new Map();

  constructor(public settings) {}

  findMember(userId) {
    const members = [...this.model.rows.members.values()].map(({ record }) => record);
    return members.find((member) => member.active && member.userId === userId);
  }

  saveMember(member) {
    const { record } = this.model.insertRow('members', member.id, member);
    this.commitChange();
    return record;
  }

  getRecord() {
    const kioskPinSet = this.kioskPinHash !== null;
    return { id: this.id, countryCode: null, kioskLockdown: false, kioskPinSet, ...this.settings };
  }

  commitChange(commitId = randomUUID()) {
    this.commitIds.add(commitId);
    this.#lastCommitId = commitId;
    for (const stream of this.streams) stream.onChange();
  }

  applyWrite(userId, { id, editedAt, write }, nowMs) {
    if (this.commitIds.has(id)) return;
    const role = userId === null ? 'kiosk' : this.findMember(userId).role;
    this.model.applyWrite(write, { userId, role, stamp: Math.min(Date.parse(editedAt), nowMs) });
    this.commitChange(id);
  }

  getSnapshot(userId, since, nowMs) {
    const previousView = this.#viewsByCursor.get(since);
    const rolledBack = previousView !== undefined && !this.commitIds.has(previousView.commitId);
    const full = previousView === undefined || rolledBack;
    const cursor = `${this.#lastCommitId}.${userId}`;
    const records = this.model.getVisibleRecords(userId);
    this.#viewsByCursor.set(cursor, { commitId: this.#lastCommitId, records });
    const household = { ...this.getRecord(), ...(userId === null && { kioskPinHash: this.kioskPinHash }) };
    const snapshot = {
      cursor,
      full,
      rolledBack,
      serverTime: new Date(nowMs).toISOString(),
      household,
      removed: [],
    };
    for (const kind of RECORD_KINDS) {
      const knownRecords = full ? new Map() : previousView.records[kind];
      const changedEntries = [...records[kind]].filter(([key, record]) => knownRecords.get(key) !== record);
      snapshot[kind] = changedEntries.map(([, record]) => record);
      for (const id of knownRecords.keys()) if (!records[kind].has(id)) snapshot.removed.push({ kind, id });
    }
    return snapshot;
  }

  /** Returns a function that restores the backup. */
  createBackup() {
    const backup = { model: this.model.clone(), commitIds: [...this.commitIds] };
    return () => {
      this.model = backup.model.clone();
      this.commitIds = new Set(backup.commitIds);
      this.#lastCommitId = backup.commitIds.at(-1);
    };
  }
}
