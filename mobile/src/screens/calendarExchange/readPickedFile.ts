import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Deletes the picker's copy in the cache directory, which can hold private events. */
export async function readPickedFile(asset: DocumentPickerAsset): Promise<ArrayBuffer> {
  const file = new File(asset.uri);
  const bytes = await file.arrayBuffer();
  file.delete();
  return bytes;
}
