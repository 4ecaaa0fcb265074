import { alignToWeekdays } from '@fridgeside/shared/chores/draft';
import { addDays } from '@fridgeside/shared/dates/days';
import { getZonedDate, resolveZonedDateTime } from '@fridgeside/shared/dates/zones';
import { getSnapshot } from '../support/accounts';

const TIME_ZONE = 'America/New_York';

/** Near the real date, because the server omits old completions from snapshots. */
export const MONDAY = alignToWeekdays(getZonedDate(Date.now(), TIME_ZONE), [1]);

/** The instant at `time` on the day that is dayOffset days after MONDAY. */
export function getClockTime(dayOffset, time = '09:00', timeZone = TIME_ZONE) {
  return new Date(resolveZonedDateTime({ date: addDays(MONDAY, dayOffset), time }, timeZone));
}

/** By default, "Bins" is Mia's one-off chore and is due on MONDAY. */
export function addChore(family, fields = {}) {
  const chore = { title: 'Bins', dueDate: MONDAY, assigneeId: family.memberIds.mia, ...fields };
  return family.owner.callApi('POST', '/chores', chore);
}

export async function listStoredRecords(family, kind) {
  return (await getSnapshot(family.owner))[kind];
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** The checkboxes under a member's name on Today. */
export function getMemberCheckboxes(page, memberName) {
  return page.getByRole('group', { name: memberName, exact: true }).getByRole('checkbox');
}
