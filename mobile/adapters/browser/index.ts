import AsyncStorage from '@react-native-async-storage/async-storage';
import type { AppAdapters } from '../../src/api/adapters';
import { createHttpBackend } from '../http/backend';
import { createId, hashText } from './crypto';
import { describeBrowser } from './deviceName';
import { saveFile } from './files';
import { printHtml } from './print';

function watchStorage(onChange: () => void): () => void {
  const handleEvent = ({ newValue }: StorageEvent): void => {
    if (newValue !== null) onChange();
  };
  window.addEventListener('storage', handleEvent);
  return () => window.removeEventListener('storage', handleEvent);
}

export function createBrowserAdapters(): AppAdapters {
  return {
    defaultServerUrl: window.location.origin,
    canChangeServer: false,
    deviceName: describeBrowser(navigator.userAgent),
    connectBackend: (connection) => createHttpBackend(connection, fetch),
    storage: AsyncStorage,
    // A browser has no keychain. The content security policy keeps other scripts away from its storage.
    secretStorage: AsyncStorage,
    watchStorage,
    createId,
    hashText,
    saveFile,
    printHtml,
    notifier: null,
  };
}
