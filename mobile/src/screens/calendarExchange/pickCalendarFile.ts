import { MAX_CALENDAR_FILE_BYTES, MAX_CALENDAR_FILE_MEGABYTES } from '@fridgeside/shared/limits';
import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './readPickedFile';

export interface CalendarFile {
  name: string;
  bytes: ArrayBuffer;
}

/** The message is user-facing. */
export class PickedFileError extends Error {}

/** Resolves to null if the user cancels. */
export async function pickCalendarFile(): Promise<CalendarFile | null> {
  // Any type is accepted, because downloads and mail attachments often label an .ics file as binary or text.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true, base64: false });
  const asset = assets?.[0];
  if (!asset) return null;
  if ((asset.size ?? 0) > MAX_CALENDAR_FILE_BYTES) {
    throw new PickedFileError(
      `This file is larger than ${MAX_CALENDAR_FILE_MEGABYTES} MB. Export fewer years.`,
    );
  }
  const bytes = await readPickedFile(asset).catch(() => {
    throw new PickedFileError('This file could not be opened. Save it to this device and try again.');
  });
  return { name: asset.name, bytes };
}
