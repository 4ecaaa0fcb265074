import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from '../../src/api/adapters';

const EXPORT_DIRECTORY_NAME = 'exports';
// Where expo-document-picker copies a picked file, including one that the app then refuses.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

/** The file stays after the share sheet closes, because on Android the receiving app can read it later. */
export async function saveFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function deleteTemporaryFiles(): Promise<void> {
  for (const name of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
