import { countDaysBetween, listDates, parseDay } from '../dates/days';
import type { IsoDate } from '../records';
import { compareStrings } from '../text';
import { listObservances, type Observance, type ObservanceSource } from './observances';
import { listOccurrences, type EventSource, type Occurrence } from './occurrences';

interface DayPlanSource extends EventSource, ObservanceSource {}

export interface DayPlan {
  date: IsoDate;
  observances: Observance[];
  /** All-day occurrences first, then by start. An occurrence of several days is in each day's list. */
  occurrences: Occurrence[];
}

function compareOccurrences(left: Occurrence, right: Occurrence): number {
  return (
    Number(right.event.allDay) - Number(left.event.allDay) ||
    left.startMs - right.startMs ||
    compareStrings(left.event.title, right.event.title) ||
    compareStrings(left.event.id, right.event.id)
  );
}

/** What happens on each date from `from` to `to` inclusive. Every view of the calendar reads this. */
export function listDayPlans(source: DayPlanSource, from: IsoDate, to: IsoDate): DayPlan[] {
  const fromDay = parseDay(from);
  const dates = listDates(from, countDaysBetween(from, to) + 1);
  const plans = dates.map((date): DayPlan => ({ date, observances: [], occurrences: [] }));
  for (const observance of listObservances(source, from, to)) {
    plans[parseDay(observance.date) - fromDay]?.observances.push(observance);
  }
  for (const occurrence of listOccurrences(source, from, to)) {
    const lastIndex = Math.min(occurrence.lastDay - fromDay, plans.length - 1);
    for (let index = Math.max(occurrence.firstDay - fromDay, 0); index <= lastIndex; index++) {
      plans[index]?.occurrences.push(occurrence);
    }
  }
  for (const plan of plans) plan.occurrences.sort(compareOccurrences);
  return plans;
}
