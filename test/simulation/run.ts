import { parseArgs } from 'node:util';
import { runSimulation } from './simulation';
import { startSimulationServer } from './simulationServer';

const WRITES_PER_SEED = 1000;
// A simulation waits for one request at a time, so others use the time that it spends in PostgreSQL.
const CONCURRENCY = 3;

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, writes: { type: 'string', default: '100000' } },
});
const [firstSeed, writeCount] = [Number(values.seed), Number(values.writes)];
if (!Number.isSafeInteger(firstSeed) || !Number.isSafeInteger(writeCount) || writeCount < 1) {
  console.error('Usage: npm run simulate -- [--seed FIRST_SEED] [--writes COUNT]');
  process.exit(2);
}

const remainingSeeds = Array.from({ length: Math.ceil(writeCount / WRITES_PER_SEED) }, (_, index) => firstSeed + index);
const totals = { seeds: remainingSeeds.length, failedSeeds: 0 };

async function runSeed(server, seed) {
  try {
    const counts = await runSimulation(server, { seed, writeCount: Math.min(writeCount, WRITES_PER_SEED) });
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
    console.log(`Seed ${seed} passed`);
  } catch (error) {
    totals.failedSeeds++;
    console.error(`Seed ${seed} failed. Repeat it with --seed ${seed} --writes ${WRITES_PER_SEED}\n${error.stack}`);
  }
}

async function runRemainingSeeds() {
  const server = await startSimulationServer();
  while (remainingSeeds.length > 0) await runSeed(server, remainingSeeds.shift());
  await server.close();
}

await Promise.all(Array.from({ length: Math.min(CONCURRENCY, remainingSeeds.length) }, runRemainingSeeds));
console.table({ ...totals, seconds: Math.round(process.uptime()) });
if (totals.failedSeeds > 0) process.exitCode = 1;
