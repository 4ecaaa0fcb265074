import type { Contact } from '@fridgeside/shared/records';
import { buildMapsUrl } from './maps';

/** A place's current address and coordinates take precedence over the event's copy in locationText. */
export function buildEventMapsUrl(locationText: string | null, place: Contact | undefined): string | null {
  return buildMapsUrl(place ?? { address: locationText, lat: null, lng: null });
}
