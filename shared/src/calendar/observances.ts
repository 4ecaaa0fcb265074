import { isValidDate } from '../dates/days';
import type { Holiday } from '../holidays';
import type { Contact, IsoDate } from '../records';

export type Observance =
  | { kind: 'holiday'; date: IsoDate; name: string }
  | { kind: 'birthday'; date: IsoDate; name: string; contactId: string; age: number | null };

export interface ObservanceSource {
  holidays: Iterable<Holiday>;
  contacts: Iterable<Contact>;
}

function listBirthdays({ id, name, birthday }: Contact, firstYear: number, lastYear: number): Observance[] {
  if (birthday === null) return [];
  const birthYear = birthday.startsWith('--') ? null : Number(birthday.slice(0, 4));
  const birthdays: Observance[] = [];
  for (let year = Math.max(firstYear, birthYear ?? firstYear); year <= lastYear; year++) {
    const date = `${year}-${birthday.slice(-5)}`;
    birthdays.push({
      kind: 'birthday',
      date: isValidDate(date) ? date : `${year}-02-28`,
      name,
      contactId: id,
      age: birthYear === null ? null : year - birthYear,
    });
  }
  return birthdays;
}

/** Lists the holidays and birthdays from `from` to `to` inclusive. */
export function listObservances(source: ObservanceSource, from: IsoDate, to: IsoDate): Observance[] {
  const holidays = Array.from(source.holidays, ({ date, localName }): Observance => ({
    kind: 'holiday',
    date,
    name: localName,
  }));
  const birthdays = Array.from(source.contacts)
    .filter((contact) => contact.kind === 'person')
    .flatMap((person) => listBirthdays(person, Number(from.slice(0, 4)), Number(to.slice(0, 4))));
  return [...holidays, ...birthdays].filter(({ date }) => date >= from && date <= to);
}
