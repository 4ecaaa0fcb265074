import { addDays } from '@fridgeside/shared/dates/days';
import { COMPLETION_HISTORY_DAYS } from '@fridgeside/shared/limits';
import { RECORD_KINDS } from '@fridgeside/shared/recordKeys';
import type { Snapshot } from '@fridgeside/shared/wire';
import { shallow } from 'zustand/vanilla/shallow';
import { DataDraft, EMPTY_DATA, type HouseholdData } from '../householdData';

/** Without this, years of daily ticks would fill the device's storage. */
function removeOldCompletions(draft: DataDraft, serverTime: string): void {
  const { chores, completions } = draft.data;
  const oldestDate = addDays(serverTime.slice(0, 10), -COMPLETION_HISTORY_DAYS);
  const oldKeys: string[] = [];
  completions.forEach(({ choreId, date }, key) => {
    if (date < oldestDate && chores.get(choreId)?.repeat !== 'none') oldKeys.push(key);
  });
  draft.removeRecords('completions', oldKeys);
}

/** Returns `copy` itself when the snapshot changes nothing. */
export function applySnapshot(copy: HouseholdData, snapshot: Snapshot): HouseholdData {
  const draft = new DataDraft(snapshot.full ? EMPTY_DATA : copy);
  // The PIN hash belongs in secure storage only.
  const { kioskPinHash: _kioskPinHash, ...household } = snapshot.household;
  draft.data.household = shallow(copy.household, household) ? copy.household : household;
  for (const kind of RECORD_KINDS) {
    draft.removeRecords(
      kind,
      snapshot.removed.filter((removal) => removal.kind === kind).map(({ id }) => id),
    );
  }
  draft.putLists(snapshot);
  if (snapshot.completions.length > 0 || snapshot.chores.length > 0)
    removeOldCompletions(draft, snapshot.serverTime);
  return shallow(copy, draft.data) ? copy : draft.data;
}
