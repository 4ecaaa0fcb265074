import { createHttpBackend } from '../../mobile/adapters/http/backend';
import { createFamily, createKiosk, getSnapshot } from '../support/accounts';
import { FakeClock, flushPromises } from '../support/fakeClock';
import { TestDevice } from '../support/testDevice';
import { EditGenerator } from './editGenerator';
import { Oracle } from './oracle';
import { SeededRandom } from './seededRandom';
import { SimulatedNetwork } from './simulatedNetwork';
import { Violation } from './violation';

const DAY_MS = 86_400_000;
const MAX_CLOCK_SKEWS_MS = [2000, 3_600_000, 400 * DAY_MS];
const WRITES_PER_CHECKPOINT = 100;
const MAX_DELIVERIES_PER_CHECKPOINT = 5000;
const WEIGHTED_FAULTS = [
  [40, null],
  [2, 'lostRequest'],
  [2, 'lateRequest'],
  [3, 'lostResponse'],
  [3, 'lateResponse'],
];
const COUNT_NAMES = [
  ...['writes', 'refusedWrites', 'replays', 'snapshots', 'checkpoints'],
  ...['lostRequests', 'lateRequests', 'lostResponses', 'lateResponses'],
  ...['restarts', 'killsDuringSave', 'offlineDeviceDays', 'clockChanges', 'writesOnUncorrectedClock'],
];

/** One household: two adults' phones and a kiosk, each running the app's real store against the real server. */
class Simulation {
  counts = Object.fromEntries(COUNT_NAMES.map((name) => [name, 0]));
  clock = new FakeClock(Date.now());

  constructor(
    public server,
    seed,
    public fault,
  ) {
    this.random = new SeededRandom(seed);
  }

  async start() {
    // Every run uses the same record ids.
    await this.server.database.query('DELETE FROM households');
    await this.server.setTime(this.clock.timeMs);
    const family = await createFamily(this.server);
    const actorsByRole = {
      owner: family.owner,
      adult: family.partner,
      kiosk: await createKiosk(this.server, family),
    };
    const viewers = Object.entries(actorsByRole).map(([role, { user }]) => ({
      role,
      userId: user?.id ?? null,
    }));
    const { members } = await getSnapshot(family.owner);
    this.oracle = new Oracle(family.householdId, members, viewers, this.counts);
    this.editGenerator = new EditGenerator(this.random);
    this.clients = [];
    for (const viewer of viewers) this.clients.push(await this.#startClient(viewer, actorsByRole));
  }

  async runSteps(writeCount) {
    await this.#runCheckpoint();
    while (this.counts.writes < writeCount) {
      const checkpointWriteCount = Math.min(this.counts.writes + WRITES_PER_CHECKPOINT, writeCount);
      while (this.counts.writes < checkpointWriteCount) await this.#runStep();
      await this.#runCheckpoint();
    }
  }

  async #startClient(viewer, actorsByRole) {
    const network = new SimulatedNetwork(this.server.url, (connection) => {
      const backend = createHttpBackend(connection, fetch);
      const faultyMethods = this.fault.overrideBackend?.(backend, actorsByRole);
      return this.oracle.observeBackend({ ...backend, ...faultyMethods }, viewer, this.clock);
    });
    const device = new TestDevice(network, this.clock, this.fault.createStorage?.());
    await device.storeSession(actorsByRole[viewer.role]);
    await device.start();
    return { viewer, actor: actorsByRole[viewer.role], device, network, isClockCorrected: false };
  }

  async #runStep() {
    this.clock.timeMs += 1000 + this.random.drawInteger(60_000);
    const runAction = this.random.pickWeighted([
      [240, this.#makeEdit],
      [200, this.#deliverSomeMessages],
      [16, this.#toggleNetwork],
      [8, this.#restartDevice],
      [6, this.#killDuringSave],
      [6, this.#skipDays],
      [6, () => this.clock.runPendingTimers()],
      [1, this.#changeClock],
    ]);
    const [owner, adult, kiosk] = this.clients;
    await runAction.call(this, this.random.pickItem([owner, owner, adult, adult, kiosk]));
  }

  async #makeEdit({ viewer, device, isClockCorrected }) {
    const pendingCount = device.replicaState.pendingWrites.length;
    this.editGenerator.makeEdit(device.replica);
    device.replicaState.pendingWrites.slice(pendingCount).forEach((stampedWrite, index) => {
      // The documented limit: between a clock change and the next snapshot, the device cannot know the true time.
      const editedAtMs = isClockCorrected ? this.clock.timeMs + index : Date.parse(stampedWrite.editedAt);
      this.oracle.recordEdit(viewer, stampedWrite, editedAtMs);
      if (!isClockCorrected) this.counts.writesOnUncorrectedClock++;
    });
    await flushPromises();
  }

  async #deliverMessage(network, index, fault) {
    await this.server.setTime(this.clock.timeMs);
    await network.deliverMessage(index, fault);
    if (this.oracle.failure) throw this.oracle.failure;
  }

  async #deliverSomeMessages({ network }) {
    for (let count = 1 + this.random.drawInteger(6); count > 0 && network.messages.length > 0; count--) {
      const fault = this.random.pickWeighted(WEIGHTED_FAULTS);
      if (fault) this.counts[`${fault}s`]++;
      await this.#deliverMessage(network, this.random.drawInteger(network.messages.length), fault);
    }
    if (this.random.drawBoolean()) this.random.pickItem(this.clients).network.signalChange();
  }

  #toggleNetwork({ device, network }) {
    network.isOnline = !network.isOnline;
    return device.resume();
  }

  async #restartDevice({ viewer, device }) {
    this.counts.restarts++;
    await device.restart();
    this.oracle.privacyByViewer.get(viewer).checkDisclosed('storage', device.storage.getText());
  }

  async #killDuringSave(client) {
    const { storage } = client.device;
    Object.assign(storage, { remainingMutationCount: this.random.drawInteger(5), hasKilledApp: false });
    client.network.signalChange();
    await flushPromises();
    await this.#deliverSomeMessages(client);
    if (storage.hasKilledApp) this.counts.killsDuringSave++;
    await this.#restartDevice(client);
  }

  #skipDays() {
    const dayCount = 1 + this.random.drawInteger(5);
    this.clock.timeMs += dayCount * DAY_MS;
    this.counts.offlineDeviceDays +=
      dayCount * this.clients.filter(({ network }) => !network.isOnline).length;
  }

  #changeClock(client) {
    const maxSkewMs = this.random.pickItem(MAX_CLOCK_SKEWS_MS);
    client.device.clockSkewMs = this.random.drawInteger(2 * maxSkewMs) - maxSkewMs;
    client.isClockCorrected = false;
    this.counts.clockChanges++;
  }

  async #deliverAllMessages() {
    for (let count = 0; count < MAX_DELIVERIES_PER_CHECKPOINT; count++) {
      const client = this.random.pickItem(this.clients.filter(({ network }) => network.messages.length > 0));
      if (!client) return;
      await this.#deliverMessage(client.network, 0, null);
    }
    throw new Violation('livelock', 'requests do not stop', this.counts);
  }

  /** Reconnects every device, lets the requests finish, and compares the server and each device with the oracle. */
  async #runCheckpoint() {
    for (const client of this.clients) {
      if (this.random.drawBoolean()) this.#changeClock(client);
      client.network.isOnline = true;
      await client.device.resume();
    }
    await this.#deliverAllMessages();
    for (const { network } of this.clients) network.signalChange();
    await flushPromises();
    await this.#deliverAllMessages();

    const refusedWrites = this.clients.flatMap(({ device }) => device.replicaState.refusedWrites);
    this.oracle.checkEdits(new Set(refusedWrites.map(({ id }) => id)));
    for (const client of this.clients) {
      const { viewer, actor, device } = client;
      device.replica.dismissRefusals();
      this.oracle.checkServerState(viewer, await getSnapshot(actor));
      this.oracle.checkDeviceState(viewer, device);
      client.isClockCorrected = true;
    }
    this.counts.checkpoints++;
  }
}

/**
 * Resolves to the counts of what happened, or rejects with a Violation. `fault` plants a defect, through
 * overrideBackend(backend, actorsByRole) or createStorage().
 */
export async function runSimulation(server, { seed, writeCount, fault = {} }) {
  const simulation = new Simulation(server, seed, fault);
  await simulation.start();
  await simulation.runSteps(writeCount);
  return simulation.counts;
}
