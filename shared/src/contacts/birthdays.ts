import { isValidDate, padTwoDigits } from '../dates/days';
import type { IsoDate } from '../records';

const LEAP_YEAR = '2000';
const MIN_BIRTH_YEAR = 1900;

/** A birthday as a form holds it. */
export interface BirthdayParts {
  /** 1 to 12; null is no birthday. */
  birthMonth: number | null;
  birthDay: string;
  /** Empty when it is unknown. */
  birthYear: string;
}

/** Puts a birthday that has no year into a leap year, so that 29 February is a valid date. */
export function convertBirthdayToDate(birthday: string): IsoDate {
  return birthday.replace(/^-(?=-)/, LEAP_YEAR);
}

export function splitBirthday(birthday: string | null): BirthdayParts {
  if (birthday === null) return { birthMonth: null, birthDay: '', birthYear: '' };
  return {
    birthMonth: Number(birthday.slice(-5, -3)),
    birthDay: `${Number(birthday.slice(-2))}`,
    birthYear: birthday.startsWith('--') ? '' : birthday.slice(0, 4),
  };
}

/** The result is valid if findBirthdayError returns null. */
export function joinBirthday({ birthMonth, birthDay, birthYear }: BirthdayParts): string | null {
  if (birthMonth === null) return null;
  const day = birthDay
    .normalize('NFKC')
    .trim()
    .replace(/(?:st|nd|rd|th|\.)$/i, '');
  return `${birthYear.normalize('NFKC').trim() || '-'}-${padTwoDigits(birthMonth)}-${day.padStart(2, '0')}`;
}

export function findBirthdayError(
  parts: BirthdayParts,
  today: IsoDate,
): { field: keyof BirthdayParts; message: string } | null {
  const birthday = joinBirthday(parts);
  if (birthday === null) return null;
  if (!isValidDate(joinBirthday({ ...parts, birthYear: LEAP_YEAR }) ?? '')) {
    return { field: 'birthDay', message: 'Enter a day that this month has.' };
  }
  if (parts.birthYear.trim() === '') return null;
  const year = Number(/^(\d{4})-\d\d-\d\d$/.exec(birthday)?.[1] ?? 0);
  if (year < MIN_BIRTH_YEAR)
    return { field: 'birthYear', message: 'Enter a year such as 1985, or leave it empty.' };
  if (birthday > today)
    return { field: 'birthYear', message: 'This date is in the future. Enter the year of birth.' };
  return isValidDate(birthday) ? null : { field: 'birthYear', message: `${year} had no 29 February.` };
}
