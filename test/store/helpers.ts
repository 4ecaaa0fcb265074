import { signIn } from '../../mobile/src/store/actions/sessionActions';
import { FakeClock, flushPromises } from '../support/fakeClock';
import { createMemoryFamily, OWNER_EMAIL, PARTNER_EMAIL } from '../support/memoryServer/memoryFamily';
import { MemoryNetwork } from '../support/memoryServer/memoryNetwork';
import { TestDevice } from '../support/testDevice';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const KIOSK_SETTINGS = { pinHash: 'ab12:cd34', lockdown: false };

/** The in-memory server with two synchronized phones: the owner's (`alex`) and the other adult's (`sam`). */
export async function startFamily() {
  const clock = new FakeClock();
  const { server, household } = createMemoryFamily(clock);

  async function startDevice(email) {
    const device = new TestDevice(new MemoryNetwork(server), clock);
    await device.storeSession(server.createSession(email));
    await device.start();
    return device;
  }

  return {
    clock,
    server,
    household,
    startDevice,
    alex: await startDevice(OWNER_EMAIL),
    sam: await startDevice(PARTNER_EMAIL),
  };
}

export async function openSecondTab({ network, clock, storage }) {
  const tab = new TestDevice(network, clock, storage);
  await tab.start();
  return tab;
}

export function disconnectDevice(device) {
  device.network.dropRequests();
  return device.resume();
}

export function reconnectDevice(device) {
  device.network.clearFaults();
  return device.resume();
}

export function restartOffline(device) {
  device.network.dropRequests();
  return device.restart();
}

export function expireSession(device) {
  device.network.server.sessions.delete(device.state.session.token);
  return reconnectDevice(device);
}

export async function signInAs(device, email) {
  await device.state.backend.requestCode(email);
  await signIn(device.manager, email, device.network.server.codesByEmail.get(email));
  await flushPromises();
}

export function countChecked(data) {
  return [...data.groceries.values()].filter(({ checked }) => checked).length;
}
