import type { Household, IsoInstant, Member, RecordByKind, RecordKind, User } from './records';

export type RecordLists = { [Kind in RecordKind]: RecordByKind[Kind][] };

export interface Snapshot extends RecordLists {
  cursor: string;
  full: boolean;
  /** True when `since` names a revision that the database has lost, as after restoring a backup. */
  rolledBack: boolean;
  serverTime: IsoInstant;
  /** kioskPinHash is present for a kiosk only. */
  household: Household & { kioskPinHash?: string | null };
  removed: { kind: RecordKind; id: string }[];
}

export interface Account {
  user: User;
  householdId: string | null;
}

export interface SignInResult extends Account {
  token: string;
}

export interface Membership {
  household: Household;
  member: Member;
}

export interface Invite {
  code: string;
  expiresAt: IsoInstant;
  url: string;
}

export interface InvitePreview {
  householdName: string;
  /** Present when the invite is to the caller's own household. */
  alreadyMember?: true;
}

export interface Device {
  id: string;
  kiosk: boolean;
  name: string;
  lastSeenAt: IsoInstant;
  /** True for the device that made the request. */
  current: boolean;
}

export interface ErrorDetail {
  code: string;
  /** User-facing. */
  message: string;
  field?: string;
}

/** On every response, so that a device can tell the API from a captive portal or a proxy's error page. */
export const API_MARKER_HEADER = 'x-fridgeside-api';

/** The error code that tells a device that it is no longer in the household. */
export const HOUSEHOLD_NOT_FOUND_CODE = 'household_not_found';
