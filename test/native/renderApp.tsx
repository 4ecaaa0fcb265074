import { createHash, randomUUID } from 'node:crypto';
import { afterEach, beforeEach, jest } from '@jest/globals';
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../../mobile/src/App';
import { SYSTEM_CLOCK } from '../../mobile/src/store/sync/systemClock';
import { createMemoryFamily, OWNER_EMAIL } from '../support/memoryServer/memoryFamily';
import { MemoryNetwork } from '../support/memoryServer/memoryNetwork';
import { TestDevice } from '../support/testDevice';

// Counted in fake time, so it does not depend on the machine's speed.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(() => void jest.useFakeTimers({ now: new Date('2027-03-16T14:00:00.000Z') }));
afterEach(() => void jest.clearAllTimers());

/** Renders the real App against the in-memory server, whose household holds `writes`. A null email is signed out. */
export async function renderApp({ writes = [], email = OWNER_EMAIL, ...adapterOverrides } = {}) {
  const { server, household, ownerHandlers } = createMemoryFamily(SYSTEM_CLOCK);
  const sendWrite = (write) =>
    ownerHandlers.sendWrite(household.id, { id: randomUUID(), editedAt: new Date().toISOString(), write });
  writes.forEach(sendWrite);
  const network = new MemoryNetwork(server);
  const device = new TestDevice(network, SYSTEM_CLOCK);
  if (email) await device.storeSession(server.createSession(email));
  const adapters = {
    ...device.createAdapters(),
    canChangeServer: true,
    hashText: async (text) => createHash('sha256').update(text).digest('hex'),
    notifier: null,
    ...adapterOverrides,
  };
  render(<App adapters={adapters} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return {
    server,
    household,
    network,
    /** A write from another device. */
    sendRemoteWrite: (write) => act(async () => sendWrite(write)),
    listServerRecords: (kind) => [
      ...household.model.getVisibleRecords(household.settings.ownerId)[kind].values(),
    ],
  };
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function typeText(label, text, options) {
  await userEvent.type(await screen.findByLabelText(label), text, options);
}

export async function startKiosk() {
  await pressControl('Household');
  await pressControl('Kiosk Setup');
  await typeText('PIN', '1234');
  await typeText('Confirm PIN', '1234');
  await pressControl('Start Kiosk');
  await screen.findByLabelText('Leave kiosk');
}

/** A dialog ignores a press that directly follows its opening. */
export function advancePastDoubleTap() {
  jest.setSystemTime(Date.now() + 500);
}
