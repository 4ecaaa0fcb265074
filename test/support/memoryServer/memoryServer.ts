import { randomBytes, randomUUID } from 'node:crypto';
import { HOUSEHOLD_NOT_FOUND_CODE } from '@fridgeside/shared/wire';
import { BackendError } from '../commonjs/appErrors';
import { Refusal } from '../modelRules';
import { createCalendarHandlers } from './calendarHandlers';
import { MemoryHousehold } from './memoryHousehold';

const HEARTBEAT_INTERVAL_MS = 15_000;
const INVITE_LIFETIME_MS = 48 * 3_600_000;

export function createApiError(
  status,
  { code = 'error', message = `Error ${status}`, retryAfterMs = 0 } = {},
) {
  return new BackendError(status, { code, message }, retryAfterMs);
}

/** The backend in memory. Devices reach it through a MemoryNetwork, which can delay or fail requests. */
export class MemoryServer {
  households = new Map();
  /** By token. A kiosk's session has a householdId and no user. */
  sessions = new Map();
  codesByEmail = new Map();
  #usersByEmail = new Map();
  #invitesByCode = new Map();

  constructor(public clock) {}

  /** Signs the user in without a code. */
  createSession(email, name = 'Test phone') {
    if (!this.#usersByEmail.has(email))
      this.#usersByEmail.set(email, {
        id: randomUUID(),
        email,
        displayName: '',
        createdAt: this.#getInstant(),
      });
    const user = this.#usersByEmail.get(email);
    return { token: this.#addSession({ user, name }), ...this.#getAccount(user) };
  }

  /** Returns the Backend interface's methods for `token`. They return or throw synchronously, except readStream. */
  createHandlers(token) {
    const getSession = () => {
      if (!this.sessions.has(token)) throw createApiError(401);
      return this.sessions.get(token);
    };
    const getHousehold = (householdId) => {
      const session = getSession();
      const household = this.households.get(
        session.householdId ?? this.#getAccount(session.user).householdId,
      );
      if (!household || household.id !== (householdId ?? household.id))
        throw createApiError(404, { code: HOUSEHOLD_NOT_FOUND_CODE });
      return household;
    };
    const request = { token, getHousehold, getUser: () => getSession().user ?? { id: null } };
    return {
      ...this.#createSyncHandlers(request),
      ...this.#createAccountHandlers(request),
      ...this.#createHouseholdHandlers(request),
      ...createCalendarHandlers(request, this.clock),
      checkHealth: () => undefined,
      listHolidays: () => [],
      listHolidayCountries: () => [],
    };
  }

  #createSyncHandlers({ getHousehold, getUser }) {
    return {
      getSnapshot: (householdId, cursor) =>
        getHousehold(householdId).getSnapshot(getUser().id, cursor, this.clock.getTimeMs()),
      sendWrite: (householdId, stampedWrite) => {
        try {
          getHousehold(householdId).applyWrite(getUser().id, stampedWrite, this.clock.getTimeMs());
        } catch (error) {
          throw error instanceof Refusal ? createApiError(error.status, { message: error.message }) : error;
        }
      },
      readStream: (householdId, handlers, signal) =>
        this.#openStream(getHousehold(householdId), handlers, signal),
    };
  }

  #createAccountHandlers({ token, getUser }) {
    const listOwnSessions = () => {
      const { user, householdId } = this.#getAccount(getUser());
      return [...this.sessions].filter(
        ([, session]) => session.user === user || session.householdId === householdId,
      );
    };
    return {
      requestCode: (email) =>
        void this.codesByEmail.set(email, String(100_000 + randomBytes(2).readUInt16BE())),
      verifyCode: ({ email, code, deviceName }) => {
        if (this.codesByEmail.get(email) !== code)
          throw createApiError(400, { message: 'That code is wrong.' });
        this.codesByEmail.delete(email);
        return this.createSession(email, deviceName);
      },
      signOut: () => void this.sessions.delete(token),
      getAccount: () => this.#getAccount(getUser()),
      deleteAccount: () => {
        this.#usersByEmail.delete(getUser().email);
        for (const [ownToken] of listOwnSessions()) this.sessions.delete(ownToken);
      },
      listDevices: () =>
        listOwnSessions().map(([ownToken, { id, name, user }]) => ({
          id,
          name,
          kiosk: !user,
          lastSeenAt: this.#getInstant(),
          current: ownToken === token,
        })),
      revokeDevice: (deviceId) =>
        void this.sessions.delete(listOwnSessions().find(([, { id }]) => id === deviceId)?.[0]),
    };
  }

  #createHouseholdHandlers({ getHousehold, getUser }) {
    const updateHousehold = (householdId, changes) => {
      Object.assign(getHousehold(householdId).settings, changes);
      getHousehold(householdId).commitChange();
    };
    const updateKiosk = ({ pinHash, lockdown }) => {
      const household = getHousehold();
      household.kioskPinHash = pinHash ?? household.kioskPinHash;
      updateHousehold(household.id, { kioskLockdown: lockdown ?? household.getRecord().kioskLockdown });
    };
    return {
      createHousehold: ({ name, timeZone, countryCode = null, ...profile }) => {
        if (this.#getAccount(getUser()).householdId) throw createApiError(409);
        const household = new MemoryHousehold({ name, timeZone, countryCode, ownerId: getUser().id });
        this.households.set(household.id, household);
        return this.#addAdult(household, getUser(), profile, 'owner');
      },
      updateHousehold,
      deleteHousehold: (householdId) => void this.households.delete(getHousehold(householdId).id),
      exportHousehold: (householdId) =>
        getHousehold(householdId).getSnapshot(getUser().id, null, this.clock.getTimeMs()),
      removeMember: (memberId) => {
        const household = getHousehold();
        household.saveMember({ ...household.model.rows.members.get(memberId).record, active: false });
      },
      createInvite: () => {
        const code = [...randomBytes(8)].map((byte) => 'ACDEFHJK'[byte % 8]).join('');
        const expiresAt = this.#getInstant(INVITE_LIFETIME_MS);
        this.#invitesByCode.set(code, { household: getHousehold(), expiresAt });
        return { code, expiresAt, url: `https://fridgeside.test/app/join/${code}` };
      },
      getInvite: (code) => ({ householdName: this.#getInvitingHousehold(code).settings.name }),
      cancelInvite: (code) => void this.#invitesByCode.delete(code),
      acceptInvite: (code, profile) => {
        const membership = this.#addAdult(this.#getInvitingHousehold(code), getUser(), profile, 'adult');
        this.#invitesByCode.delete(code);
        return membership;
      },
      startKiosk: (settings) => {
        updateKiosk(settings);
        return { token: this.#addSession({ householdId: getHousehold().id, name: settings.deviceName }) };
      },
      updateKiosk,
    };
  }

  #getInstant(offsetMs = 0) {
    return new Date(this.clock.getTimeMs() + offsetMs).toISOString();
  }

  #addSession(fields) {
    const token = randomUUID();
    this.sessions.set(token, { id: randomUUID(), ...fields });
    return token;
  }

  #getAccount(user) {
    const household = [...this.households.values()].find((candidate) => candidate.findMember(user.id));
    return { user, householdId: household?.id ?? null };
  }

  #getInvitingHousehold(code) {
    const invite = this.#invitesByCode.get(code);
    if (!invite || invite.expiresAt < this.#getInstant())
      throw createApiError(410, { message: 'Invite no longer valid' });
    return invite.household;
  }

  #addAdult(household, user, { displayName, colour }, role) {
    user.displayName = displayName;
    const fields = { id: randomUUID(), userId: user.id, name: displayName, colour, role, active: true };
    return {
      household: household.getRecord(),
      member: household.saveMember({ ...fields, updatedAt: this.#getInstant() }),
    };
  }

  async #openStream(household, handlers, signal) {
    let cancelHeartbeat;
    const sendHeartbeat = () => {
      handlers.onActivity();
      cancelHeartbeat = this.clock.startTimer(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    };
    if (signal.aborted) return;
    household.streams.add(handlers);
    handlers.onOpen();
    sendHeartbeat();
    await new Promise((resolve) => signal.addEventListener('abort', resolve));
    cancelHeartbeat();
    household.streams.delete(handlers);
  }
}
