import { joinAddressLines } from '@fridgeside/shared/contacts/placeText';
import type { Contact, ContactContent } from '@fridgeside/shared/records';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { showToast } from '../components/toasts';

type MapLocation = Pick<ContactContent, 'address' | 'lat' | 'lng'>;

/** Null when there is nothing to open. The link is https, because expo-web-browser opens nothing else on iOS. */
export function buildMapsUrl({ address, lat, lng }: MapLocation): string | null {
  const query = lat !== null && lng !== null ? `${lat},${lng}` : joinAddressLines(address ?? '');
  if (!query) return null;
  const baseUrl =
    Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'https://www.google.com/maps/search/?api=1&query=';
  return baseUrl + encodeURIComponent(query);
}

/** A place's current address and coordinates take precedence over the event's copy in locationText. */
export function buildEventMapsUrl(locationText: string | null, place: Contact | undefined): string | null {
  return buildMapsUrl(place ?? { address: locationText, lat: null, lng: null });
}

export function openMapsUrl(url: string): void {
  openBrowserAsync(url).catch(() => showToast('Maps could not be opened on this device.'));
}
