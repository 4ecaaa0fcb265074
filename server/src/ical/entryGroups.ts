import { deriveId } from '../services/secrets';
import { getText, listProperties, type Component } from './components';

const CONTENT_PROPERTIES = ['summary', 'dtstart', 'dtend', 'rrule', 'location', 'description'];

/** The VEVENTs of one series. */
export interface EntryGroup {
  uid: string;
  /** Null if the file holds only overrides, as for an invitation to single occurrences. */
  master: Component | null;
  /** In SEQUENCE order, so that the latest revision is applied last. */
  overrides: Component[];
}

function getSequence(component: Component): number {
  return Number(getText(component, 'sequence')) || 0;
}

function isOverride(component: Component): boolean {
  return listProperties(component, 'recurrence-id').length > 0;
}

function joinTexts(component: Component, names: string[]): string {
  return JSON.stringify(names.map((name) => getText(component, name)));
}

/** Stands in for a missing UID. Only copies share it. */
export function hashEntryContent(component: Component): string {
  return deriveId(joinTexts(component, CONTENT_PROPERTIES));
}

export function getTitleAndStart({ master, overrides }: EntryGroup): string {
  return (master ? [master] : overrides.slice(0, 1))
    .map((entry) => joinTexts(entry, ['summary', 'dtstart']))
    .join();
}

/** Tells apart unrelated entries that share a UID. */
function getContentKey(component: Component): string {
  return joinTexts(component, ['summary', 'dtstart', 'location']);
}

/**
 * Drops copies and older revisions. Some sites give unrelated entries one UID, so an entry counts
 * as an older revision only if one with a higher SEQUENCE has its title or its start.
 */
function listCurrentMasters(mastersBySequence: Component[]): Component[] {
  if (mastersBySequence.length < 2) return mastersBySequence;
  const getIdentityKeys = (master: Component): string[] =>
    ['summary', 'dtstart'].map((name) => `${name}:${getText(master, name)}`);
  const latestSequences = new Map(
    mastersBySequence.flatMap((master) => getIdentityKeys(master).map((key) => [key, getSequence(master)])),
  );
  const currentMasters = mastersBySequence.filter((master) =>
    getIdentityKeys(master).every((key) => latestSequences.get(key) === getSequence(master)),
  );
  return [...new Map(currentMasters.map((master) => [getContentKey(master), master])).values()];
}

/** Groups the entries that have one UID. */
export function groupEntries(uid: string, components: Component[]): EntryGroup[] {
  components.sort((left, right) => getSequence(left) - getSequence(right));
  const overrides = components.filter(isOverride);
  const masters = listCurrentMasters(components.filter((component) => !isOverride(component)));
  if (masters.length <= 1) return [{ uid, master: masters[0] ?? null, overrides }];
  const repeatingMaster = masters.findLast((master) => getText(master, 'rrule')) ?? masters[0];
  return masters.map((master) => ({
    uid: `${uid}/${getContentKey(master)}`,
    master,
    overrides: master === repeatingMaster ? overrides : [],
  }));
}
