import type { Holiday, HolidayCountry } from '@fridgeside/shared/holidays';

export interface HolidayBackend {
  /** From last year to four years ahead. */
  listHolidays(countryCode: string): Promise<Holiday[]>;
  listHolidayCountries(): Promise<HolidayCountry[]>;
}
