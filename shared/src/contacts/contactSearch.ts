import type { Contact } from '../records';
import { compareStrings, getSearchKey } from '../text';

interface IndexedContact {
  contact: Contact;
  nameKey: string;
  searchKey: string;
}

/** The texts in which a search looks. The phone number is also there without its punctuation. */
export function listContactTexts({ name, address, note, phone }: Contact): (string | null)[] {
  return [name, address, note, phone, phone && phone.replace(/\D/g, '')];
}

/** Sorts by name, and computes the search keys once instead of on each keystroke. */
export function indexContacts(contacts: Iterable<Contact>): IndexedContact[] {
  return Array.from(contacts, (contact) => ({
    contact,
    nameKey: getSearchKey(contact.name),
    searchKey: getSearchKey(listContactTexts(contact).join(' ')),
  })).sort(
    (left, right) =>
      compareStrings(left.nameKey, right.nameKey) || compareStrings(left.contact.id, right.contact.id),
  );
}

/** Keeps the contacts that have every word of `query`. A number matches however it is punctuated. */
export function filterContacts(index: IndexedContact[], query: string): Contact[] {
  const words = getSearchKey(query).split(' ');
  const digits = /^[\d\s()+.-]+$/.test(query) ? query.replace(/\D/g, '') : '';
  return index
    .filter(
      ({ searchKey }) =>
        words.every((word) => searchKey.includes(word)) || (digits !== '' && searchKey.includes(digits)),
    )
    .map(({ contact }) => contact);
}
