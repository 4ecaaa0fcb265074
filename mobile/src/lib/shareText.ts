import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { showToast } from '../components/toasts';

/** Opens the share sheet. Where there is none, as in a browser over plain HTTP, copies the text instead. */
export async function shareText(message: string): Promise<void> {
  try {
    await Share.share({ message });
  } catch (error) {
    // A browser rejects with AbortError when the user closes its share sheet.
    if (error instanceof Error && error.name === 'AbortError') return;
    const isCopied = await setStringAsync(message);
    showToast(isCopied ? 'Copied. Paste it into a message.' : 'This device cannot share or copy.');
  }
}
