import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPickedFile(asset: DocumentPickerAsset): Promise<ArrayBuffer> {
  if (!asset.file) throw new Error('The picked asset has no file');
  URL.revokeObjectURL(asset.uri);
  return asset.file.arrayBuffer();
}
