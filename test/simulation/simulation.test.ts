import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { runSimulation } from './simulation';
import { startSimulationServer } from './simulationServer';

const server = await startSimulationServer();
after(() => server.close());

for (const seed of [1, 2, 3]) {
  test(`two adults and a kiosk converge, losing and leaking nothing (seed ${seed})`, async () => {
    const counts = await runSimulation(server, { seed, writeCount: 300 });
    for (const name of [
      'replays',
      'refusedWrites',
      'lostRequests',
      'lostResponses',
      'restarts',
      'clockChanges',
    ])
      assert.ok(counts[name] > 0, `the run has no ${name}`);
  });
}

test('a seed repeats its run', async () => {
  const options = { seed: 4, writeCount: 60 };
  assert.deepEqual(await runSimulation(server, options), await runSimulation(server, options));
});
