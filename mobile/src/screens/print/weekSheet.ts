import { listDayPlans } from '@fridgeside/shared/calendar/dayPlans';
import { getAssigneeId, listDueDates } from '@fridgeside/shared/chores/schedule';
import { addDays } from '@fridgeside/shared/dates/days';
import type { Holiday } from '@fridgeside/shared/holidays';
import { getChildKey } from '@fridgeside/shared/recordKeys';
import type { IsoDate, Member } from '@fridgeside/shared/records';
import { compareStrings } from '@fridgeside/shared/text';
import { formatDate } from '../../lib/dateFormats';
import { listActiveMembers } from '../../lib/members';
import { formatObservance, formatOccurrenceTime, type ClockOptions } from '../../lib/occurrenceText';
import type { HouseholdData } from '../../store/householdData';

export interface SheetEntry {
  time: string;
  title: string;
  memberNames: string;
}

export interface SheetDay {
  date: IsoDate;
  entries: SheetEntry[];
  dinner: string;
}

/** One member's turns at one chore. */
export interface SheetChore {
  /** Null is "Unassigned". */
  member: Member | null;
  title: string;
  isDoneByDueDate: Map<IsoDate, boolean>;
}

export interface WeekSheet {
  householdName: string;
  dateRange: string;
  days: SheetDay[];
  chores: SheetChore[];
}

function listSheetDays(
  data: HouseholdData,
  holidays: Holiday[],
  from: IsoDate,
  to: IsoDate,
  clock: ClockOptions,
): SheetDay[] {
  const source = {
    // The page hangs where anyone can read it.
    events: [...data.events.values()].filter((event) => event.visibility === 'family'),
    exceptions: data.exceptions.values(),
    contacts: data.contacts.values(),
    holidays,
    timeZone: clock.timeZone,
  };
  return listDayPlans(source, from, to).map(({ date, observances, occurrences }) => ({
    date,
    dinner: data.meals.get(date)?.dinner ?? '',
    entries: [
      ...observances.map((observance) => ({
        time: '',
        title: formatObservance(observance),
        memberNames: '',
      })),
      ...occurrences.map((occurrence) => ({
        time: formatOccurrenceTime(occurrence, date, clock),
        title: occurrence.event.title,
        memberNames: occurrence.event.memberIds.flatMap((id) => data.members.get(id)?.name ?? []).join(', '),
      })),
    ],
  }));
}

function listSheetChores(data: HouseholdData, from: IsoDate, to: IsoDate): SheetChore[] {
  const chores = [...data.chores.values()].sort((left, right) => compareStrings(left.title, right.title));
  return [...listActiveMembers(data.members.values()), null].flatMap((member) =>
    chores.flatMap((chore) => {
      const dueDates = listDueDates(chore, from, to).filter(
        (date) => getAssigneeId(chore, date) === (member?.id ?? null),
      );
      if (dueDates.length === 0) return [];
      const isDoneByDueDate = new Map(
        dueDates.map((date) => [date, data.completions.has(getChildKey(chore.id, date))]),
      );
      return { member, title: [chore.emoji, chore.title].filter(Boolean).join(' '), isDoneByDueDate };
    }),
  );
}

export function buildWeekSheet(
  data: HouseholdData,
  holidays: Holiday[],
  firstDate: IsoDate,
  clock: ClockOptions,
): WeekSheet {
  const lastDate = addDays(firstDate, 6);
  return {
    householdName: data.household?.name ?? '',
    dateRange: `${formatDate(firstDate, 'dayAndMonth')} – ${formatDate(lastDate, 'dayAndMonth')}`,
    days: listSheetDays(data, holidays, firstDate, lastDate, clock),
    chores: listSheetChores(data, firstDate, lastDate),
  };
}
