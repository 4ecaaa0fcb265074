import { createContext, use, type ComponentType } from 'react';
import type { StoreApi } from 'zustand/vanilla';
import type { AppAdapters } from './api/adapters';
import type { HolidayCache } from './store/holidayCache';
import type { PendingInviteStore } from './store/pendingInvite';
import type { Preferences } from './store/preferences';
import type { SessionManager } from './store/sessionManager';

export interface WelcomeFooterProps {
  /** Set once a code has been sent. */
  codeRequest: { email: string; sentAtMs: number } | null;
}

export interface AppServices {
  adapters: AppAdapters;
  sessionManager: SessionManager;
  pendingInvite: PendingInviteStore;
  preferences: StoreApi<Preferences>;
  holidayCache: StoreApi<HolidayCache>;
  WelcomeFooter?: ComponentType<WelcomeFooterProps>;
}

export const AppContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppContext);
  if (!services) throw new Error('useAppServices was called outside App');
  return services;
}
