import { formatDay, MAX_DATE, parseDay, type EpochDay } from '../dates/days';
import type { IsoDate } from '../records';
import { MAX_COUNTED_DAYS } from './ruleDays';
import { listStartDays, type Series } from './series';

// Growing windows keep the usual search short. The last one spans the 8 years between some leap days.
const SEARCH_WINDOWS_IN_DAYS = [8, 64, 3000];

export function hasStartDay(series: Series, day: EpochDay): boolean {
  return listStartDays(series, day, day).length > 0;
}

/** Lists every start day of a series, ignoring exceptions. Null when it runs for ever or for over 100 years. */
export function listAllStartDays(series: Series): EpochDay[] | null {
  const horizonDay = Math.min(series.startDay + MAX_COUNTED_DAYS, parseDay(MAX_DATE));
  if (!series.pattern?.rule.count && series.lastStartDay > horizonDay) return null;
  return listStartDays(series, series.startDay, horizonDay);
}

/** The one recurrenceEnd that has the effect of the series' COUNT, UNTIL and recurrenceEnd together. */
export function getEffectiveEnd(series: Series): IsoDate | null {
  const lastCountedDay = series.pattern?.rule.count ? listAllStartDays(series)?.pop() : undefined;
  const lastDay = lastCountedDay ?? series.lastStartDay;
  return lastDay < parseDay(MAX_DATE) ? formatDay(lastDay) : null;
}

/** The first start day from `day` on, or else the last one before it. */
export function findNearestStartDay(
  series: Series,
  day: EpochDay,
  isSkipped: (startDay: EpochDay) => boolean,
): EpochDay | undefined {
  const listDays = (fromDay: EpochDay, toDay: EpochDay): EpochDay[] =>
    listStartDays(series, fromDay, toDay).filter((startDay) => !isSkipped(startDay));
  const firstDay = Math.max(day, series.startDay);
  for (const dayCount of SEARCH_WINDOWS_IN_DAYS) {
    const nextDay = listDays(firstDay, firstDay + dayCount)[0];
    if (nextDay !== undefined) return nextDay;
  }
  const lastDay = Math.min(day, parseDay(getEffectiveEnd(series) ?? MAX_DATE));
  for (const dayCount of SEARCH_WINDOWS_IN_DAYS) {
    const previousDay = listDays(lastDay - dayCount, lastDay).pop();
    if (previousDay !== undefined) return previousDay;
  }
  return undefined;
}
