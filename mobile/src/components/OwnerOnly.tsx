import type { PropsWithChildren, ReactNode } from 'react';
import { useOwnMember } from '../hooks/useHousehold';
import { EmptyNotice } from './notices/EmptyNotice';

/** Guards a screen that another adult can reach by its address. `action` ends "Only the household’s owner can". */
export function OwnerOnly({ action, children }: PropsWithChildren<{ action: string }>): ReactNode {
  if (useOwnMember()?.role === 'owner') return children;
  return <EmptyNotice icon="lock-closed-outline" title={`Only the household’s owner can ${action}`} />;
}
