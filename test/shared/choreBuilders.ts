import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';

/** Its default dueDate is a Monday. */
export function buildChore(fields = {}) {
  return {
    ...RECORD_DEFAULTS.chores,
    id: 'bins',
    title: 'Bins',
    assigneeId: 'mia',
    dueDate: '2027-03-01',
    ...fields,
  };
}

export function buildCompletion(date, fields = {}) {
  return { choreId: 'bins', date, doneBy: 'mia', doneAt: `${date}T17:00:00.000Z`, ...fields };
}

export function buildChoreSource(chore, ...completions) {
  return { chores: [chore], completions, timeZone: 'America/New_York' };
}
