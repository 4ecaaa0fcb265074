import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { printAsync } from 'expo-print';
import { fetch } from 'expo/fetch';
import type { AppAdapters } from '../../src/api/adapters';
import { BUILT_IN_SERVER_URL } from '../../src/config';
import { createHttpBackend } from '../http/backend';
import { deleteTemporaryFiles, saveFile } from './files';
import { secretStorage } from './secretStorage';

// In points. expo-print takes margins from this option on iOS, and from the document's @page rule on Android.
const IOS_PRINT_MARGINS = { top: 18, right: 18, bottom: 18, left: 18 };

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
    deleteTemporaryFiles,
    printHtml: (html) => printAsync({ html, margins: IOS_PRINT_MARGINS }),
  };
}
