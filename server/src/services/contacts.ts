import { getPlaceText } from '@fridgeside/shared/contacts/placeText';
import type { Contact } from '@fridgeside/shared/records';
import { listPlaceEventRows } from '../db/events';
import { saveRows } from '../db/records';
import type { HouseholdTransaction } from '../db/revisions';
import { mergeChanges, overwriteFields, type Changes } from './merge';
import { getRow, saveMergedRow } from './records';

/** Also updates the events' copies of a place's address, which exports read and which outlive the place. */
export async function editContact(
  transaction: HouseholdTransaction,
  id: string,
  changes: Changes<'contacts'>,
): Promise<Contact> {
  const row = await getRow(transaction, 'contacts', id);
  const mergedRow = mergeChanges('contacts', row, changes, transaction.stamp);
  const contact = await saveMergedRow(transaction, 'contacts', row, mergedRow);
  const locationText = getPlaceText(contact);
  if (contact.kind === 'place' && locationText !== getPlaceText(row.record)) {
    const eventRows = await listPlaceEventRows(transaction, id);
    await saveRows(
      transaction,
      'events',
      eventRows.map((eventRow) => overwriteFields(eventRow, { locationText })),
    );
  }
  return contact;
}
