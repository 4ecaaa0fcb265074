import { beforeEach, expect, jest, test } from '@jest/globals';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createPhoneAdapters } from '../../mobile/adapters/phone';
import { listCandidateOrigins } from '../../mobile/src/lib/serverAddress';
import { readPickedFile } from '../../mobile/src/screens/calendarExchange/readPickedFile';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const SECRET_KEY = 'fridgeside.v1.session';
const { secretStorage, saveFile, deleteTemporaryFiles } = createPhoneAdapters();

/** Deletes the app's files and keeps the keychain, as iOS does. */
function reinstallApp() {
  for (const entry of [...Paths.document.list(), ...Paths.cache.list()]) entry.delete();
}

async function exportText(text) {
  await saveFile({ name: 'fridgeside.ics', mimeType: 'text/calendar', text });
  return new File(shareAsync.mock.lastCall[0]);
}

function createPickedFile(text) {
  const file = new File(Paths.cache, 'DocumentPicker', 'picked.ics');
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

beforeEach(reinstallApp);

test('a replaced secret is read back', async () => {
  await secretStorage.setItem(SECRET_KEY, 'first');
  await secretStorage.setItem(SECRET_KEY, 'second');
  expect(await secretStorage.getItem(SECRET_KEY)).toBe('second');
});

test('a removed secret is gone', async () => {
  await secretStorage.setItem(SECRET_KEY, 'token');
  await secretStorage.removeItem(SECRET_KEY);
  expect(await secretStorage.getItem(SECRET_KEY)).toBeNull();
});

test('a reinstalled app does not read the previous installation’s secret', async () => {
  await secretStorage.setItem(SECRET_KEY, 'token');
  reinstallApp();
  expect(await secretStorage.getItem(SECRET_KEY)).toBeNull();
});

test('a second export shares the new text', async () => {
  await exportText('An older and longer export');
  const file = await exportText('Zoë’s party');
  expect(await file.text()).toBe('Zoë’s party');
});

test('deleteTemporaryFiles deletes an exported file', async () => {
  const file = await exportText('Therapy');
  await deleteTemporaryFiles();
  expect(file.exists).toBe(false);
});

test('deleteTemporaryFiles deletes a picked file that was never read', async () => {
  const file = createPickedFile('Therapy');
  await deleteTemporaryFiles();
  expect(file.exists).toBe(false);
});

test('reading a picked file returns its bytes and deletes the copy', async () => {
  const file = createPickedFile('BEGIN:VCALENDAR');
  const bytes = await readPickedFile({ uri: file.uri });
  expect(Buffer.from(bytes).toString()).toBe('BEGIN:VCALENDAR');
  expect(file.exists).toBe(false);
});

test.each([
  ['192.168.1.20:3000', ['https://192.168.1.20:3000', 'http://192.168.1.20:3000']],
  ['HTTPS://Family.Example.com:443/app/', ['https://family.example.com']],
  ['[fd00::1]:3000', ['https://[fd00::1]:3000', 'http://[fd00::1]:3000']],
  ['not an address', []],
])('Expo’s URL parser reads the server address %s', (address, expectedOrigins) => {
  expect(listCandidateOrigins(address)).toEqual(expectedOrigins);
});
