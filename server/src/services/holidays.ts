import { listDates } from '@fridgeside/shared/dates/days';
import type { Holiday, HolidayCountry } from '@fridgeside/shared/holidays';
import { millisecondsInDay } from 'date-fns/constants';

const PAST_YEAR_COUNT = 1;
const FUTURE_YEAR_COUNT = 4;

// Keyed by country and year, so it holds at most a few hundred entries.
const holidaysByKey = new Map<string, Promise<Holiday[]>>();

async function computeHolidays(countryCode: string, currentYear: number): Promise<Holiday[]> {
  const { default: Holidays } = await import('date-holidays');
  const calendar = new Holidays(countryCode);
  const holidays = new Map<string, Holiday>();
  for (let year = currentYear - PAST_YEAR_COUNT; year <= currentYear + FUTURE_YEAR_COUNT; year++) {
    for (const { date: firstDate, start, end, name } of calendar.getHolidays(year)) {
      const dayCount = Math.max(1, Math.round((end.getTime() - start.getTime()) / millisecondsInDay));
      for (const date of listDates(firstDate.slice(0, 10), dayCount)) {
        holidays.set(`${date} ${name}`, { date, localName: name, countryCode });
      }
    }
  }
  return [...holidays.values()];
}

/** Empty for a country that the library does not know. */
export function listHolidays(countryCode: string): Promise<Holiday[]> {
  const currentYear = new Date().getUTCFullYear();
  const key = `${countryCode} ${currentYear}`;
  const holidays = holidaysByKey.get(key) ?? computeHolidays(countryCode, currentYear);
  holidaysByKey.set(key, holidays);
  return holidays;
}

export async function listHolidayCountries(): Promise<HolidayCountry[]> {
  const { default: Holidays } = await import('date-holidays');
  const regionNames = new Intl.DisplayNames('en', { type: 'region' });
  return Object.keys(new Holidays().getCountries())
    .map((countryCode) => ({ countryCode, name: regionNames.of(countryCode) ?? countryCode }))
    .sort((left, right) => left.name.localeCompare(right.name, 'en'));
}
