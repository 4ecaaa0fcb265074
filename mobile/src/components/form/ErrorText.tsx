import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colours } from '../../theme';
import { AppText } from '../AppText';

interface ErrorTextProps {
  message: string | null | undefined;
  style?: StyleProp<TextStyle>;
}

export function ErrorText({ message, style }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" aria-live="polite" variant="detail" colour={colours.error} style={style}>
      {message}
    </AppText>
  );
}
