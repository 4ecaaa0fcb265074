import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SyncNotices } from '../components/notices/SyncNotices';
import { CrashBoundary } from './CrashBoundary';
import { usePendingInviteRedirect } from './useInviteLinks';
import { useScreenFocus } from './useScreenFocus';

/** Wraps every screen. */
export function ScreenFrame({
  showsSyncNotices,
  children,
}: PropsWithChildren<{ showsSyncNotices: boolean }>): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  usePendingInviteRedirect();
  useScreenFocus();
  return (
    <>
      {showsSyncNotices && isFocused && <SyncNotices />}
      <CrashBoundary onBack={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
        {children}
      </CrashBoundary>
    </>
  );
}
