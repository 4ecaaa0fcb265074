import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../../src/api/adapters';

// Readable when the system starts the app behind the lock screen, and never copied to another device.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** An empty file that exists once this installation has stored `key`. */
function getMarkerFile(key: string): File {
  return new File(Paths.document, `${key}.marker`);
}

/** The iOS keychain outlives an uninstall, so a value without a marker file is a previous installation's. */
export const secretStorage: SecretStorage = {
  getItem: async (key) => (getMarkerFile(key).exists ? SecureStore.getItemAsync(key, OPTIONS) : null),
  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    const markerFile = getMarkerFile(key);
    if (!markerFile.exists) markerFile.create();
  },
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
