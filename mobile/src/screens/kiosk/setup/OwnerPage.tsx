import type { PropsWithChildren, ReactElement } from 'react';
import { EmptyNotice } from '../../../components/EmptyNotice';
import { Page } from '../../../components/Page';
import { useActiveMembers, useOwnMember } from '../../../hooks/useHousehold';

/** Another adult can arrive by a typed address, or lose ownership while the page is open. */
export function OwnerPage({ children }: PropsWithChildren): ReactElement {
  const isOwner = useOwnMember()?.role === 'owner';
  const owner = useActiveMembers().find(({ role }) => role === 'owner');
  if (isOwner) return <Page>{children}</Page>;
  return (
    <EmptyNotice
      icon="lock-closed-outline"
      title="Only the owner can manage the kiosk"
      detail={owner && `Ask ${owner.name}.`}
    />
  );
}
