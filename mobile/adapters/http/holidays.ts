import type { Holiday, HolidayCountry } from '@fridgeside/shared/holidays';
import type { HolidayBackend } from '../../src/api/holidayBackend';
import type { SendRequest } from './client';

export function createHolidayBackend(sendRequest: SendRequest): HolidayBackend {
  return {
    listHolidays: async (countryCode) =>
      (await sendRequest<{ holidays: Holiday[] }>({ url: '/holidays', params: { countryCode } })).holidays,
    listHolidayCountries: async () =>
      (await sendRequest<{ countries: HolidayCountry[] }>({ url: '/holidays/countries' })).countries,
  };
}
