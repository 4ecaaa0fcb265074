import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { printAsync } from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import type { AppAdapters, SecretStorage } from '../../src/api/adapters';
import { BUILT_IN_SERVER_URL } from '../../src/config';
import { createHttpBackend } from '../http/backend';
import { saveFile } from './files';

// Readable when the system starts the app behind the lock screen, and never copied to another device.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secretStorage: SecretStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};

export function createPhoneAdapters(): Omit<AppAdapters, 'notifier'> {
  return {
    defaultServerUrl: BUILT_IN_SERVER_URL,
    canChangeServer: true,
    deviceName: modelName ?? 'Phone',
    connectBackend: (connection) => createHttpBackend(connection, fetch),
    storage: AsyncStorage,
    secretStorage,
    createId: randomUUID,
    hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    saveFile,
    printHtml: (html) => printAsync({ html }),
  };
}
