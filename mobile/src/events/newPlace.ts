import { RECORD_DEFAULTS } from '@fridgeside/shared/recordDefaults';
import type { Replica } from '../store/sync/replica';
import type { EditorValues, EventDetails } from './editorValues';

/** The whole household reads the address book, so a private event's location never goes there. */
export function canSaveAsPlace(
  details: Pick<EventDetails, 'placeId' | 'locationText' | 'visibility'>,
): boolean {
  return details.visibility === 'family' && details.placeId === null && Boolean(details.locationText?.trim());
}

/** Adds the location to the address book if `values` ask for that, and returns values that point at the place. */
export function saveNewPlace(replica: Replica, values: EditorValues): EditorValues {
  const { details, newPlaceName } = values;
  if (newPlaceName === null || !canSaveAsPlace(details)) return values;
  const id = replica.createId();
  replica.enqueue({
    type: 'create',
    kind: 'contacts',
    id,
    content: {
      ...RECORD_DEFAULTS.contacts,
      kind: 'place',
      name: newPlaceName.trim(),
      address: details.locationText,
    },
  });
  return { ...values, details: { ...details, placeId: id } };
}
