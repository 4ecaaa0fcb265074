import type { IsoDate } from './records';

export interface Holiday {
  date: IsoDate;
  localName: string;
  countryCode: string;
}

export interface HolidayCountry {
  countryCode: string;
  /** In English. */
  name: string;
}
