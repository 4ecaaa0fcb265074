import { isPermitted } from '../support/modelRules';
import { Violation } from './violation';

// Every id and text of an event or a contact is a unique marker, which can be found in any serialized value.
export const MARKED_KINDS = ['events', 'contacts'];
export const MARKER_ID_PREFIX = 'eeeeeeee';
export const MARKER_TEXT_PREFIX = 'marker-';
const MARKER_PATTERN = new RegExp(`${MARKER_ID_PREFIX}[0-9a-f-]{28}|${MARKER_TEXT_PREFIX}\\d+`, 'g');

const markersByRecord = new WeakMap();

function listMarkers(value) {
  return JSON.stringify(value ?? null).match(MARKER_PATTERN) ?? [];
}

/** A reference to a series is left out, because it does not entitle anyone to that series' id. */
function listOwnMarkers(record) {
  if (!markersByRecord.has(record)) markersByRecord.set(record, listMarkers({ ...record, seriesId: null }));
  return markersByRecord.get(record);
}

/** Searches what one viewer receives and stores for markers that the viewer may not know. */
export class PrivacyChecker {
  #permittedMarkers = new Set();
  /** Markers that the viewer was permitted at some time, or wrote. */
  #disclosedMarkers = new Set();

  constructor(public viewer) {}

  updatePermissions(model) {
    const rows = MARKED_KINDS.flatMap((kind) => [...model.rows[kind].values()]);
    const permittedRows = rows.filter((row) => isPermitted(row, this.viewer.userId));
    this.#permittedMarkers = new Set(permittedRows.flatMap(({ record }) => listOwnMarkers(record)));
    for (const marker of this.#permittedMarkers) this.#disclosedMarkers.add(marker);
  }

  recordOwnWrite(write) {
    for (const marker of listMarkers(write)) this.#disclosedMarkers.add(marker);
  }

  checkPermitted(source, value) {
    this.#checkMarkers(source, value, this.#permittedMarkers);
  }

  /** For values that may name what has since become private: removals, and the storage of an offline device. */
  checkDisclosed(source, value) {
    this.#checkMarkers(source, value, this.#disclosedMarkers);
  }

  #checkMarkers(source, value, allowedMarkers) {
    const leakedMarkers = listMarkers(value).filter((marker) => !allowedMarkers.has(marker));
    if (leakedMarkers.length > 0)
      throw new Violation('leak', `the ${this.viewer.role}'s ${source} holds`, leakedMarkers);
  }
}
