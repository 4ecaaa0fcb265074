import { isDeepStrictEqual } from 'node:util';
import { getRecordKey, RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import { HouseholdModel } from '../support/householdModel';
import { Refusal } from '../support/modelRules';
import { MARKED_KINDS, PrivacyChecker } from './privacyChecker';
import { Violation } from './violation';

const ACCEPTED_STATUS = 200;

/** Leaves out what the model does not predict: updatedAt, and the id of a purchase. */
function indexRecords(kind, records) {
  const entries = [...records.values()].map(({ updatedAt: _updatedAt, ...fields }) => {
    const record = kind === 'purchases' ? { ...fields, id: fields.text } : fields;
    return [getRecordKey(kind, record), record];
  });
  return new Map(entries);
}

/** Each side holds a list or a map of records for each kind. */
function findDifference(expectedByKind, actualByKind) {
  for (const kind of RECORD_KINDS) {
    const expectedRecords = indexRecords(kind, expectedByKind[kind]);
    const actualRecords = indexRecords(kind, actualByKind[kind]);
    for (const key of new Set([...expectedRecords.keys(), ...actualRecords.keys()])) {
      const pair = { kind, expected: expectedRecords.get(key), actual: actualRecords.get(key) };
      if (!isDeepStrictEqual(pair.expected, pair.actual)) return pair;
    }
  }
  return null;
}

/** Predicts every response and the final state from the true time of each edit, and checks them. */
export class Oracle {
  /** The first failure found while a device was waiting for a response. */
  failure = null;
  #editsByWriteId = new Map();
  #uncheckedEdits = [];
  #lastIndexByViewer = new Map();

  constructor(
    householdId,
    members,
    viewers,
    public counts,
  ) {
    this.model = new HouseholdModel(householdId);
    for (const member of members) this.model.insertRow('members', member.id, member);
    this.privacyByViewer = new Map(viewers.map((viewer) => [viewer, new PrivacyChecker(viewer)]));
  }

  recordEdit(viewer, { id, write }, editedAtMs) {
    const edit = { viewer, id, write, editedAtMs, index: this.counts.writes++, statuses: [] };
    this.#editsByWriteId.set(id, edit);
    this.#uncheckedEdits.push(edit);
    this.privacyByViewer.get(viewer).recordOwnWrite(write);
  }

  /** Wraps `backend`, so that each of its responses is checked. */
  observeBackend(backend, viewer, clock) {
    const observeRequest = async (request, checkOutcome) => {
      const [{ value, reason }] = await Promise.allSettled([request]);
      try {
        if (reason && ![403, 404].includes(reason.status))
          throw new Violation('unexpectedError', viewer.role, reason);
        checkOutcome(reason?.status ?? ACCEPTED_STATUS, value ?? reason?.message);
      } catch (error) {
        this.failure ??= error;
      }
      return request;
    };
    return {
      ...backend,
      sendWrite: (householdId, stampedWrite) =>
        observeRequest(backend.sendWrite(householdId, stampedWrite), (status, body) =>
          this.#checkWriteResponse(
            this.#editsByWriteId.get(stampedWrite.id),
            status,
            body,
            clock.getTimeMs(),
          ),
        ),
      getSnapshot: (householdId, cursor) =>
        observeRequest(backend.getSnapshot(householdId, cursor), (_status, snapshot) =>
          this.#checkSnapshot(viewer, snapshot),
        ),
    };
  }

  /** Call when every queue has drained. reportedIds are the writes that users were told were not saved. */
  checkEdits(reportedIds) {
    for (const edit of this.#uncheckedEdits.splice(0)) {
      if (edit.statuses.length === 0) throw new Violation('lostWrite', 'never sent', edit);
      if (edit.statuses.includes(ACCEPTED_STATUS)) continue;
      if (edit.write.type !== 'delete' && !reportedIds.has(edit.id))
        throw new Violation('lostWrite', 'refused, and the user was not told', edit);
      this.counts.refusedWrites++;
    }
  }

  checkServerState(viewer, fullSnapshot) {
    const difference = findDifference(this.model.getVisibleRecords(viewer.userId), fullSnapshot);
    if (!difference) return;
    if (!difference.actual) throw new Violation('lostWrite', 'the server lacks a record', difference);
    if (!difference.expected)
      throw new Violation('resurrection', 'the server has a removed record', difference);
    throw new Violation('staleValue', 'the server does not have the latest edit', difference);
  }

  checkDeviceState(viewer, device) {
    const difference = findDifference(this.model.getVisibleRecords(viewer.userId), device.data);
    if (difference) throw new Violation('divergence', `the ${viewer.role}'s device differs`, difference);
    const { pendingWrites } = device.replicaState;
    if (pendingWrites.length > 0) throw new Violation('divergence', 'a queue did not drain', pendingWrites);
    this.privacyByViewer.get(viewer).checkPermitted('storage', device.storage.getText());
  }

  #checkSnapshot(viewer, { removed, ...records }) {
    this.counts.snapshots++;
    this.privacyByViewer.get(viewer).checkPermitted('snapshot', records);
    this.privacyByViewer.get(viewer).checkDisclosed('list of removals', removed);
  }

  #checkWriteResponse(edit, status, body, nowMs) {
    const isReplay = edit.statuses.includes(ACCEPTED_STATUS);
    if (edit.statuses.length === 0) this.#checkOrder(edit);
    edit.statuses.push(status);
    if (isReplay) {
      this.counts.replays++;
      if (status !== ACCEPTED_STATUS || body) throw new Violation('doubledWrite', 'a replay ran again', edit);
      return;
    }
    const expectedStatus = this.#applyEdit(edit, nowMs);
    if (status !== expectedStatus) {
      const kind = status === ACCEPTED_STATUS ? 'resurrection' : 'lostWrite';
      throw new Violation(kind, `expected status ${expectedStatus}, got ${status}`, edit);
    }
    this.privacyByViewer.get(edit.viewer).checkPermitted('write response', body);
  }

  #checkOrder(edit) {
    if (edit.index < this.#lastIndexByViewer.get(edit.viewer))
      throw new Violation('reordering', 'sent after a later write', edit);
    this.#lastIndexByViewer.set(edit.viewer, edit.index);
  }

  /** Returns the status that the server must answer. */
  #applyEdit({ viewer, write, editedAtMs }, nowMs) {
    try {
      this.model.applyWrite(write, { ...viewer, stamp: Math.min(editedAtMs, nowMs) });
    } catch (error) {
      if (error instanceof Refusal) return error.status;
      throw error;
    }
    if (write.type === 'splitEvent' || MARKED_KINDS.includes(write.kind))
      for (const checker of this.privacyByViewer.values()) checker.updatePermissions(this.model);
    return ACCEPTED_STATUS;
  }
}
