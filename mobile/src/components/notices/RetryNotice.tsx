import type { ReactElement } from 'react';
import { colours } from '../../theme';
import { EmptyNotice } from './EmptyNotice';

interface RetryNoticeProps {
  title: string;
  detail?: string;
  onRetry: () => void;
}

/** For content that could not be downloaded. */
export function RetryNotice({ onRetry, ...text }: RetryNoticeProps): ReactElement {
  return (
    <EmptyNotice
      {...text}
      icon="cloud-offline-outline"
      accent={colours.warning}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
