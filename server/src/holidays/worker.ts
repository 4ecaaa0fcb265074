import { parentPort, workerData } from 'node:worker_threads';
import { listDates } from '@fridgeside/shared/dates/days';
import type { Holiday, HolidayCountry } from '@fridgeside/shared/holidays';
import { millisecondsInDay } from 'date-fns/constants';
import Holidays from 'date-holidays';

const PAST_YEAR_COUNT = 1;
const FUTURE_YEAR_COUNT = 4;

export type HolidayRequest =
  { type: 'countries' } | { type: 'holidays'; countryCode: string; currentYear: number };

function computeHolidays(countryCode: string, currentYear: number): Holiday[] {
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

function listCountries(): HolidayCountry[] {
  const regionNames = new Intl.DisplayNames('en', { type: 'region' });
  return Object.keys(new Holidays().getCountries())
    .map((countryCode) => ({ countryCode, name: regionNames.of(countryCode) ?? countryCode }))
    .sort((left, right) => left.name.localeCompare(right.name, 'en'));
}

const request = workerData as HolidayRequest;
parentPort?.postMessage(
  request.type === 'countries' ? listCountries() : computeHolidays(request.countryCode, request.currentYear),
);
