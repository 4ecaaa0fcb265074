import { getPlaceText } from '@fridgeside/shared/contacts/placeText';
import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import {
  assignFields,
  isAllowedForKiosk,
  isLatest,
  isPermitted,
  mergeExistence,
  mergeFields,
  Refusal,
  requireExistence,
  resolveDoneBy,
  resolveReferences,
  setStamp,
} from './modelRules';

const DAY_MS = 86_400_000;
const AUTHOR_FIELDS = { events: 'createdBy', chores: 'createdBy', groceries: 'addedBy' };

/**
 * The documented merge and privacy rules, sharing no logic with the server or the app.
 * It is the in-memory server's database and the simulation's oracle.
 */
export class HouseholdModel {
  rows = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()]));

  constructor(public householdId) {}

  clone() {
    const model = new HouseholdModel(this.householdId);
    for (const kind of RECORD_KINDS)
      this.rows[kind].forEach((row, key) => model.rows[kind].set(key, { ...row }));
    return model;
  }

  insertRow(kind, key, fields) {
    const row = { kind, record: { ...fields, householdId: this.householdId }, stamps: {}, exists: true };
    this.rows[kind].set(key, row);
    return row;
  }

  /** Returns, for each kind, a map from key to record. An unchanged record keeps its identity. */
  getVisibleRecords(userId) {
    const isVisible = (row) => row.exists && isPermitted(row, userId);
    const listEntries = (kind) =>
      [...this.rows[kind]]
        .filter(([, row]) => isVisible(row) && isVisible(this.#findParent(row.record) ?? row))
        .map(([key, row]) => [key, row.record]);
    return Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map(listEntries(kind))]));
  }

  /** `edit` holds the author's userId and role, and the stamp. A Refusal leaves the model unchanged. */
  applyWrite(write, edit) {
    if (edit.role === 'kiosk' && !isAllowedForKiosk(write)) throw new Refusal(403);
    const { eventId, date } = write;
    switch (write.type) {
      case 'create':
        return this.#createRecord(write, edit);
      case 'update':
        return this.#updateRecord(write, edit);
      case 'delete':
        return this.#deleteRecord(write, edit);
      case 'restore':
        return this.#restoreRecord(write, edit);
      case 'splitEvent':
        return this.#splitEvent(write, edit);
      case 'setException':
        return this.#setChild('exceptions', { eventId, date, kind: 'skip' }, write.isSkipped, edit);
      case 'setCompletion':
        return this.#setCompletion(write, edit);
      case 'setDinner':
        return this.#setDinner(write, edit);
      case 'clearGroceries':
        return write.ids.forEach((id) => this.#clearGrocery(id, edit));
    }
  }

  #findParent({ eventId, choreId }) {
    return this.rows.events.get(eventId) ?? this.rows.chores.get(choreId);
  }

  #getRow(kind, id, { userId }) {
    const row = this.rows[kind].get(id);
    if (!row || !isPermitted(row, userId)) throw new Refusal(404);
    return row;
  }

  #listParts(seriesId) {
    const parts = [...this.rows.events.values()].filter(({ record }) => record.seriesId === seriesId);
    return parts.flatMap((part) => [part, ...this.#listParts(part.record.id)]);
  }

  /** Returns the changes that the author may make to the row. */
  #authorizeChanges({ kind, record }, changes, { userId, role }) {
    if (kind === 'members' && role !== 'owner' && record.userId !== userId) throw new Refusal(403);
    if (kind !== 'events' || record.createdBy === userId) return resolveReferences(this.rows, changes);
    const { visibility = record.visibility, ...otherChanges } = changes;
    if (visibility !== record.visibility) throw new Refusal(403);
    return resolveReferences(this.rows, otherChanges);
  }

  #createRecord({ kind, id, content }, edit) {
    if (kind === 'members' && edit.role !== 'owner') throw new Refusal(403);
    if (this.rows[kind].has(id)) return this.#updateRecord({ kind, id, changes: content }, edit);
    const author = kind in AUTHOR_FIELDS ? { [AUTHOR_FIELDS[kind]]: edit.userId } : {};
    const row = this.insertRow(kind, id, { ...RECORD_DEFAULTS[kind], ...author, id });
    mergeExistence(row, true, edit.stamp);
    mergeFields(row, resolveReferences(this.rows, content), edit.stamp);
  }

  #updateRecord({ kind, id, changes }, edit) {
    const row = this.#getRow(kind, id, edit);
    const previousRecord = { ...row.record };
    const fields = this.#authorizeChanges(row, changes, edit);
    const isMoveOrCheck = kind === 'groceries' && !('text' in fields) && fields.checked !== false;
    if (!isMoveOrCheck) mergeExistence(row, true, edit.stamp);
    requireExistence(row);
    mergeFields(row, fields, edit.stamp);
    if (row.record.kind === 'place') this.#copyPlaceText(row.record, previousRecord);
    const { visibility } = row.record;
    if (visibility === previousRecord.visibility) return;
    assignFields(row, { seriesId: null });
    for (const part of this.#listParts(id)) {
      assignFields(part, { visibility });
      if (isLatest(part, 'visibility', edit.stamp)) setStamp(part, 'visibility', edit.stamp);
    }
  }

  #copyPlaceText(place, previousPlace) {
    const locationText = getPlaceText(place);
    const previousText = getPlaceText(previousPlace);
    if (locationText === previousText) return;
    for (const row of this.rows.events.values()) {
      const hasOwnText = ![null, previousText].includes(row.record.locationText);
      if (row.record.placeId === place.id && !hasOwnText) assignFields(row, { locationText });
    }
  }

  #deleteRecord({ kind, id }, edit) {
    const row = this.#getRow(kind, id, edit);
    mergeExistence(row, false, edit.stamp);
    const parts = row.exists ? [] : this.#listParts(id).filter((part) => part.exists);
    for (const part of parts) mergeExistence(part, false, edit.stamp);
  }

  #restoreRecord({ kind, id }, edit) {
    const row = this.#getRow(kind, id, edit);
    if (!row.exists && !isLatest(row, 'existence', edit.stamp)) throw new Refusal(404);
    const wasDeletedWithRow = (part) =>
      !row.exists && !part.exists && part.stamps.existence === row.stamps.existence;
    for (const restoredRow of [...this.#listParts(id).filter(wasDeletedWithRow), row])
      mergeExistence(restoredRow, true, edit.stamp);
  }

  #splitEvent({ id, date, scope, part: { id: partId, ...changes } }, edit) {
    const series = this.#getRow('events', id, edit);
    const fields = this.#authorizeChanges(series, changes, edit);
    const skip = this.rows.exceptions.get(`${id}:${date}`);
    if (scope === 'one' && skip?.exists && !isLatest(skip, 'existence', edit.stamp)) throw new Refusal(404);
    mergeExistence(series, true, edit.stamp);
    requireExistence(series);
    const visibility = fields.visibility === 'private' ? 'private' : series.record.visibility;
    const seriesId = visibility === series.record.visibility ? id : null;
    const part = this.insertRow('events', partId, { ...series.record, id: partId, seriesId });
    mergeExistence(part, true, edit.stamp);
    mergeFields(part, { ...fields, visibility }, edit.stamp);
    if (scope === 'one') this.#setChild('exceptions', { eventId: id, date, kind: 'skip' }, true, edit);
    else this.#endSeries(series, partId, date, edit);
  }

  #endSeries(series, partId, date, { stamp }) {
    const dayBefore = new Date(Date.parse(date) - DAY_MS).toISOString().slice(0, 10);
    const [recurrenceEnd] = [series.record.recurrenceEnd ?? dayBefore, dayBefore].sort();
    mergeFields(series, { recurrenceEnd }, stamp);
    // Even against a later timing, because the series would otherwise overlap its part.
    assignFields(series, { recurrenceEnd });
    for (const row of [...this.rows.exceptions.values()]) {
      if (row.record.eventId !== series.record.id || row.record.date < date) continue;
      this.rows.exceptions.set(`${partId}:${row.record.date}`, {
        ...row,
        record: { ...row.record, eventId: partId },
      });
    }
  }

  #setChild(kind, fields, exists, edit) {
    const parentId = fields.eventId ?? fields.choreId;
    requireExistence(this.#getRow(kind === 'exceptions' ? 'events' : 'chores', parentId, edit));
    const key = `${parentId}:${fields.date}`;
    const row = this.rows[kind].get(key) ?? this.insertRow(kind, key, fields);
    if (isLatest(row, 'existence', edit.stamp)) assignFields(row, fields);
    mergeExistence(row, exists, edit.stamp);
  }

  #setCompletion(write, edit) {
    const { choreId, date, completion } = write;
    const doneBy = resolveDoneBy(this.rows, write, edit.userId);
    this.#setChild('completions', { choreId, date, ...completion, doneBy }, completion !== null, edit);
  }

  #setDinner({ date, dinner }, { userId, stamp }) {
    const row = this.rows.meals.get(date) ?? this.insertRow('meals', date, { date });
    mergeFields(row, { dinner, updatedBy: userId }, stamp);
  }

  /** A purchase's id is its text here. */
  #clearGrocery(id, { stamp }) {
    const row = this.rows.groceries.get(id);
    if (!row?.record.checked) return;
    const didExist = row.exists;
    mergeExistence(row, false, stamp);
    if (!didExist || row.exists) return;
    const { text } = row.record;
    const purchaseCount = (this.rows.purchases.get(text)?.record.purchaseCount ?? 0) + 1;
    mergeExistence(this.insertRow('purchases', text, { id: text, text, purchaseCount }), true, stamp);
  }
}
