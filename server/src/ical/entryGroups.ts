import { getText, listProperties, type Component } from './components';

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

/** Identifies an entry whose UID is missing or shared with unrelated entries. */
function getContentKey(component: Component): string {
  return JSON.stringify(['summary', 'dtstart', 'location'].map((name) => getText(component, name)));
}

/**
 * Drops copies and older revisions. Some sites give unrelated entries one UID, so an entry counts
 * as an older revision only if one with a higher SEQUENCE has its title or its start.
 */
function listCurrentMasters(mastersBySequence: Component[]): Component[] {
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

function splitUidGroup(uid: string, components: Component[]): EntryGroup[] {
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

export function groupEntries(events: Component[]): EntryGroup[] {
  const componentsByUid = new Map<string, Component[]>();
  for (const event of events) {
    const uid = getText(event, 'uid') || getContentKey(event);
    const components = componentsByUid.get(uid) ?? [];
    components.push(event);
    componentsByUid.set(uid, components);
  }
  return [...componentsByUid].flatMap(([uid, components]) => splitUidGroup(uid, components));
}
