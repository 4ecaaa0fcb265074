import type { Contact } from '../records';

/** The locationText of an event at the place. */
export function getPlaceText({ address, name }: Pick<Contact, 'address' | 'name'>): string {
  return address ?? name;
}

export function joinAddressLines(address: string): string {
  return address.trim().replace(/,?\s*[\r\n]\s*/g, ', ');
}
