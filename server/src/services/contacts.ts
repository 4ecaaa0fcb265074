import { getPlaceText } from '@fridgeside/shared/contacts/placeText';
import type { Contact } from '@fridgeside/shared/records';
import { rewritePlaceEventRows } from '../db/events';
import type { HouseholdTransaction } from '../db/revisions';
import { mergeChanges, overwriteFields, type Changes } from './merge';
import { getRow, saveMergedRow } from './records';

/** Events hold a copy of their place's text, which exports read and which outlives the place. Other text stays. */
async function updatePlaceTextCopies(
  transaction: HouseholdTransaction,
  place: Contact,
  previousText: string,
): Promise<void> {
  const locationText = getPlaceText(place);
  if (locationText === previousText) return;
  await rewritePlaceEventRows(transaction, place.id, previousText, (eventRow) =>
    overwriteFields(eventRow, { locationText }),
  );
}

export async function editContact(
  transaction: HouseholdTransaction,
  id: string,
  changes: Changes<'contacts'>,
): Promise<Contact> {
  const row = await getRow(transaction, 'contacts', id);
  const mergedRow = mergeChanges('contacts', row, changes, transaction.stamp);
  const contact = await saveMergedRow(transaction, 'contacts', row, mergedRow);
  if (contact.kind === 'place') await updatePlaceTextCopies(transaction, contact, getPlaceText(row.record));
  return contact;
}
