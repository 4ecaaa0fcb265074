import assert from 'node:assert/strict';
import { createHttpBackend } from '../../mobile/adapters/http/backend';
import { SYSTEM_CLOCK } from '../../mobile/src/store/sync/systemClock';
import { createFamily, createKiosk, getSnapshot } from '../support/accounts';
import { TestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';
import { buildCreate, buildUpdate } from '../support/writes';

const EDIT_INTERVAL_MS = 5;
const MAX_QUEUE_LENGTH = 20;

/** The app's real store and HTTP adapter, signed in as `actor` and synced. */
export async function startDevice(deployment, server, actor) {
  const connectBackend = (connection) => createHttpBackend(connection, fetch);
  const device = new TestDevice({ serverUrl: server.url, connectBackend }, SYSTEM_CLOCK);
  await device.storeSession(actor);
  await device.start();
  deployment.addCleanup(() => device.kill());
  await waitUntil(() => device.data.household);
  return device;
}

function listCheckedIds(items) {
  return [...items]
    .filter(({ checked }) => checked)
    .map(({ id }) => id)
    .sort();
}

/** Two adults and a kiosk, spread over `servers`, add and tick groceries as fast as their queues drain. */
export async function startLoad(deployment, ...servers) {
  const family = await createFamily(servers[0]);
  const actors = [family.owner, family.partner, await createKiosk(servers[0], family)];
  const devices = await Promise.all(
    actors.map((actor, index) => startDevice(deployment, servers[index % servers.length], actor)),
  );
  const itemIds = [];
  const editTimer = setInterval(() => {
    for (const { replica } of devices.filter(
      (device) => device.replica.countUnsentWrites() < MAX_QUEUE_LENGTH,
    )) {
      const createWrite = buildCreate('groceries');
      replica.enqueue(createWrite, buildUpdate(createWrite, { checked: true }));
      itemIds.push(createWrite.id);
    }
  }, EDIT_INTERVAL_MS);
  deployment.addCleanup(() => clearInterval(editTimer));

  /** Resolves once the server has acknowledged more writes than the queues can hold. */
  async function waitForProgress() {
    const targetCount = itemIds.length + devices.length * MAX_QUEUE_LENGTH;
    await waitUntil(() => itemIds.length >= targetCount);
  }

  await waitForProgress();
  return {
    family,
    waitForProgress,
    waitUntilOffline: () => waitUntil(() => devices.every((device) => device.isOffline)),
    /** Stops editing, and checks without prompting any device that every write arrived everywhere, once. */
    async assertRecovered(context) {
      await waitForProgress();
      clearInterval(editTimer);
      await waitUntil(() => devices.every((device) => device.replicaState.pendingWrites.length === 0));
      assert.deepEqual(listCheckedIds((await getSnapshot(family.owner)).groceries), itemIds.sort());
      const commits = await deployment.database.query('SELECT FROM revisions WHERE write_id IS NOT NULL');
      assert.equal(commits.length, 2 * itemIds.length);
      for (const [index, device] of devices.entries()) {
        await waitUntil(
          () => !device.isOffline && listCheckedIds(device.data.groceries.values()).length === itemIds.length,
        );
        assert.equal(device.state.session.token, actors[index].token);
        assert.deepEqual(device.replicaState.refusedWrites, []);
      }
      context.diagnostic(`${commits.length} writes, each committed once`);
    },
  };
}
