import { createHttpBackend } from '../../mobile/adapters/http/backend';
import { FakeClock } from './fakeClock';
import { TestDevice } from './testDevice';
import { waitUntil } from './waitUntil';

/** The app's store on the real HTTP adapter. Its timers never run, so it retries only in syncDevice. */
export async function startHttpDevice(server, actor, storage) {
  const network = {
    serverUrl: server.url,
    connectBackend: (connection) => createHttpBackend(connection, fetch),
  };
  const device = new TestDevice(network, new FakeClock(Date.now()), storage);
  await device.storeSession(actor);
  await device.start();
  await syncDevice(device);
  return device;
}

/** Resolves when the device has an empty queue and a current copy. */
export function syncDevice(device) {
  return waitUntil(async () => {
    await device.state.household.sync.syncNow();
    return !device.isOffline && device.replicaState.pendingWrites.length === 0;
  });
}
