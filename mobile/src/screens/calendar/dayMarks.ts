import type { DayPlan } from '@fridgeside/shared/calendar/dayPlans';
import type { IsoDate, Member } from '@fridgeside/shared/records';
import type { DayMarks } from '../../components/month/MonthTable';
import { formatObservance } from '../../lib/occurrenceText';
import { formatCount } from '../../lib/plurals';
import { colours } from '../../theme';

const MAX_DOT_COUNT = 4;

/** One dot for each member with an event, and a grey one for whatever belongs to nobody. */
function getDayMarks({ occurrences, observances }: DayPlan, members: Member[]): DayMarks {
  const busyMembers = members.filter(({ id }) =>
    occurrences.some(({ event }) => event.memberIds.includes(id)),
  );
  const dotColours = busyMembers.map(({ colour }) => colour);
  const hasUnassigned = occurrences.some(
    ({ event }) => !busyMembers.some(({ id }) => event.memberIds.includes(id)),
  );
  if (hasUnassigned || observances.length > 0) dotColours.push(colours.quietText);
  const summaryParts = observances.map(formatObservance);
  if (occurrences.length > 0) summaryParts.push(formatCount(occurrences.length, 'event'));
  return { dotColours: dotColours.slice(0, MAX_DOT_COUNT), summary: summaryParts.join(', ') };
}

export function indexDayMarks(plans: DayPlan[], members: Member[]): Map<IsoDate, DayMarks> {
  return new Map(plans.map((plan) => [plan.date, getDayMarks(plan, members)]));
}
