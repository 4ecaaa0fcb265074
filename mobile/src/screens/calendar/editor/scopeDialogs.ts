import { requestChoice } from '../../../components/dialogs';
import { hasVisibilityChanged, listEditScopes } from '../../../events/editWrites';
import { listSeriesScopes, type OpenOccurrence, type SeriesScope } from '../../../events/seriesEvents';
import type { EventEdit } from '../../../events/seriesTiming';

const SCOPE_LABELS: Record<SeriesScope, string> = {
  one: 'This event only',
  following: 'This and following events',
  all: 'All events',
};

const VISIBILITY_WARNINGS = {
  private: 'Every event in this series becomes private.',
  family: 'The whole household will see every event in this series.',
};

/** Resolves to null if the user cancels. Asks nothing when there is no choice to make and no warning to give. */
export async function requestEditScope(edit: EventEdit): Promise<SeriesScope | null> {
  const scopes = listEditScopes(edit);
  const { visibility } = edit.after.details;
  const changesSeriesVisibility = hasVisibilityChanged(edit) && listSeriesScopes(edit).length > 1;
  if (scopes.length === 1 && !changesSeriesVisibility) return scopes[0] ?? null;
  return requestChoice({
    title: 'Change a repeating event',
    message: changesSeriesVisibility ? VISIBILITY_WARNINGS[visibility] : undefined,
    choices: scopes.map((value) => ({
      value,
      label: scopes.length === 1 ? 'Save changes' : SCOPE_LABELS[value],
    })),
  });
}

/** Resolves to null if the user cancels. A single event needs no question, because its delete has Undo. */
export async function requestDeleteScope(openOccurrence: OpenOccurrence): Promise<SeriesScope | null> {
  const scopes = listSeriesScopes(openOccurrence);
  if (scopes.length === 1) return 'one';
  return requestChoice({
    title: 'Delete a repeating event',
    choices: scopes.map((value) => ({ value, label: SCOPE_LABELS[value], isDestructive: true })),
  });
}
