import type { DayPlan } from '@fridgeside/shared/calendar/dayPlans';
import type { IsoDate, Member } from '@fridgeside/shared/records';
import type { DayTitle } from '../../components/month/DayTitles';
import type { DayMarks } from '../../components/month/MonthTable';
import { formatObservance } from '../../lib/occurrenceText';
import { formatCount } from '../../lib/plurals';
import { colours } from '../../theme';

const MAX_DOT_COUNT = 4;
const MAX_TITLE_COUNT = 3;

/** An event takes the colour of its first member. On a fuller day, the last line counts the rest. */
function listDayTitles({ occurrences, observances }: DayPlan, members: Member[]): DayTitle[] {
  const titles = [
    ...observances.map((observance) => ({ text: formatObservance(observance), colour: colours.warning })),
    ...occurrences.slice(0, MAX_TITLE_COUNT).map(({ event }) => ({
      text: event.title,
      colour: members.find(({ id }) => id === event.memberIds[0])?.colour ?? colours.text,
    })),
  ];
  const totalCount = observances.length + occurrences.length;
  if (totalCount <= MAX_TITLE_COUNT) return titles;
  const shownTitles = titles.slice(0, MAX_TITLE_COUNT - 1);
  return [...shownTitles, { text: `+${totalCount - shownTitles.length} more`, colour: null }];
}

/** One dot for each member with an event, and a grey one for whatever belongs to nobody. */
function getDayMarks(plan: DayPlan, members: Member[]): DayMarks {
  const { occurrences, observances } = plan;
  const busyMembers = members.filter(({ id }) =>
    occurrences.some(({ event }) => event.memberIds.includes(id)),
  );
  const dotColours = busyMembers.map(({ colour }) => colour);
  const hasUnassigned = occurrences.some(
    ({ event }) => !busyMembers.some(({ id }) => event.memberIds.includes(id)),
  );
  if (hasUnassigned || observances.length > 0) dotColours.push(colours.secondaryText);
  const summaryParts = observances.map(formatObservance);
  if (occurrences.length > 0) summaryParts.push(formatCount(occurrences.length, 'event'));
  return {
    dotColours: dotColours.slice(0, MAX_DOT_COUNT),
    titles: listDayTitles(plan, members),
    summary: summaryParts.join(', '),
  };
}

export function indexDayMarks(plans: DayPlan[], members: Member[]): Map<IsoDate, DayMarks> {
  return new Map(plans.map((plan) => [plan.date, getDayMarks(plan, members)]));
}
