import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { getSnapshot } from '../support/accounts';
import { FakeStorage } from '../support/fakeStorage';
import { runSimulation } from './simulation';
import { startSimulationServer } from './simulationServer';

// The server caps a stamp at its own time, so with this one the last write to arrive wins.
const FAR_FUTURE = '2999-01-01T00:00:00.000Z';

const server = await startSimulationServer();
after(() => server.close());

/** The run ends at its first violation, long before writeCount. */
function assertCaught(fault, expectedMessage) {
  return assert.rejects(runSimulation(server, { seed: 1, writeCount: 3000, fault }), {
    message: expectedMessage,
  });
}

/** transformWrite returns the write to send, or null to acknowledge it without sending. */
function createWriteFault(transformWrite) {
  return {
    overrideBackend: (backend) => ({
      async sendWrite(householdId, stampedWrite) {
        const sentWrite = transformWrite(stampedWrite);
        return sentWrite && backend.sendWrite(householdId, sentWrite);
      },
    }),
  };
}

/** getChanges returns the properties to replace in each snapshot. */
function createSnapshotFault(getChanges) {
  return {
    overrideBackend: (backend, actorsByRole) => ({
      async getSnapshot(householdId, cursor) {
        const snapshot = await backend.getSnapshot(householdId, cursor);
        return { ...snapshot, ...(await getChanges(snapshot, actorsByRole)) };
      },
    }),
  };
}

/** transformEntry returns the entries to store in place of one. */
function createStorageFault(transformEntry) {
  class FaultyStorage extends FakeStorage {
    connect() {
      const connection = super.connect();
      const { multiSet } = connection.adapters.storage;
      connection.adapters.storage.multiSet = (entries) => multiSet(entries.flatMap(transformEntry));
      return connection;
    }
  }
  return { createStorage: () => new FaultyStorage() };
}

async function listPrivateEvents(actor) {
  return (await getSnapshot(actor)).events.filter(({ visibility }) => visibility === 'private');
}

test('catches a write that is acknowledged but not committed', () =>
  assertCaught(
    createWriteFault((stampedWrite) => (stampedWrite.write.type === 'setDinner' ? null : stampedWrite)),
    /^lostWrite: the server lacks a record/,
  ));

test('catches a queue that does not survive a restart', () =>
  assertCaught(
    createStorageFault(([key, value]) => (key.includes('/pending/') ? [] : [[key, value]])),
    /^lostWrite: never sent/,
  ));

test('catches a replay that runs again', () =>
  assertCaught(
    createWriteFault((stampedWrite) => ({ ...stampedWrite, id: randomUUID() })),
    /^doubledWrite/,
  ));

test('catches a stale edit that wins', () =>
  assertCaught(
    createWriteFault((stampedWrite) => {
      const { type, kind } = stampedWrite.write;
      const isUndeletable = type === 'setDinner' || (type === 'update' && kind === 'members');
      return isUndeletable ? { ...stampedWrite, editedAt: FAR_FUTURE } : stampedWrite;
    }),
    /^staleValue/,
  ));

test('catches a stale edit that brings a deleted record back', () =>
  assertCaught(
    {
      overrideBackend: (backend) => ({
        sendWrite: (householdId, stampedWrite) =>
          backend
            .sendWrite(householdId, stampedWrite)
            .catch(() => backend.sendWrite(householdId, { ...stampedWrite, editedAt: FAR_FUTURE })),
      }),
    },
    /^resurrection/,
  ));

test('catches a device that does not converge', () =>
  assertCaught(
    createSnapshotFault(() => ({ removed: [] })),
    /^divergence/,
  ));

test('catches a private event in another viewer’s snapshot', () =>
  assertCaught(
    createSnapshotFault(async ({ events }, { owner }) => ({
      events: [...events, ...(await listPrivateEvents(owner))],
    })),
    /^leak: the \w+'s snapshot/,
  ));

test('catches a private event’s id among another viewer’s removals', () =>
  assertCaught(
    createSnapshotFault(async ({ household, removed }, { owner }) => {
      const events = household.kioskPinHash ? await listPrivateEvents(owner) : [];
      return { removed: [...removed, ...events.map(({ id }) => ({ kind: 'events', id }))] };
    }),
    /^leak: the kiosk's list of removals/,
  ));

test('catches storage that keeps an event after it has turned private', () =>
  assertCaught(
    createStorageFault(([key, value]) => [
      [key, value],
      [`history/${randomUUID()}`, value],
    ]),
    /^leak: the \w+'s storage/,
  ));
