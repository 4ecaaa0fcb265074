import type { CodeVerification } from '@fridgeside/shared/schemas/accounts';
import type {
  HouseholdChanges,
  KioskChanges,
  KioskStart,
  MemberProfile,
  NewHousehold,
} from '@fridgeside/shared/schemas/households';
import type {
  Account,
  Device,
  Invite,
  InvitePreview,
  Membership,
  SignInResult,
  Snapshot,
} from '@fridgeside/shared/wire';
import type { HolidayBackend } from './holidayBackend';
import type { CalendarExchangeBackend } from './calendarExchange';
import type { StampedWrite } from './writes';

export interface StreamHandlers {
  onOpen: () => void;
  onChange: () => void;
  /** Called for any data, heartbeats included. */
  onActivity: () => void;
}

export interface SyncBackend {
  getSnapshot(householdId: string, cursor: string | null, signal: AbortSignal): Promise<Snapshot>;
  sendWrite(householdId: string, stampedWrite: StampedWrite, signal: AbortSignal): Promise<void>;
  /** Settles when the stream ends or `signal` aborts. */
  readStream(householdId: string, handlers: StreamHandlers, signal: AbortSignal): Promise<void>;
}

interface AccountBackend {
  checkHealth(): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(verification: CodeVerification): Promise<SignInResult>;
  signOut(): Promise<void>;
  getAccount(): Promise<Account>;
  deleteAccount(): Promise<void>;
  listDevices(): Promise<Device[]>;
  revokeDevice(deviceId: string): Promise<void>;
}

interface HouseholdBackend {
  createHousehold(household: NewHousehold): Promise<Membership>;
  updateHousehold(householdId: string, changes: HouseholdChanges): Promise<void>;
  deleteHousehold(householdId: string): Promise<void>;
  /** Everything that the user may see. */
  exportHousehold(householdId: string): Promise<object>;
  removeMember(memberId: string): Promise<void>;
  createInvite(): Promise<Invite>;
  getInvite(code: string): Promise<InvitePreview>;
  cancelInvite(code: string): Promise<void>;
  acceptInvite(code: string, profile: MemberProfile): Promise<Membership>;
  startKiosk(settings: KioskStart): Promise<{ token: string }>;
  updateKiosk(changes: KioskChanges): Promise<void>;
}

/** Every method rejects with a BackendError for the API's own error response, else with an UnreachableError. */
export interface Backend
  extends SyncBackend, AccountBackend, HouseholdBackend, HolidayBackend, CalendarExchangeBackend {}

/** A backend is bound to one server and one token, so a token cannot reach another server. */
export interface BackendConnection {
  serverUrl: string;
  token: string | null;
  onUnauthorized?: () => void;
}
