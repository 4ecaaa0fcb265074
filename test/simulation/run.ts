import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

const WRITES_PER_SEED = 1000;
// Each worker has its own server, and their connections must fit in PostgreSQL's default limit.
const MAX_WORKER_COUNT = 8;

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, writes: { type: 'string', default: '100000' } },
});
const [firstSeed, writeCount] = [Number(values.seed), Number(values.writes)];
if (!Number.isSafeInteger(firstSeed) || !Number.isSafeInteger(writeCount) || writeCount < 1) {
  console.error('Usage: npm run simulate -- [--seed FIRST_SEED] [--writes COUNT]');
  process.exit(2);
}

const seedCount = Math.ceil(writeCount / WRITES_PER_SEED);
const remainingSeeds = Array.from({ length: seedCount }, (_, index) => firstSeed + index);
const totals = { seeds: seedCount, passedSeeds: 0 };

async function runSeed(worker, seed) {
  worker.send({ seed, writeCount: Math.min(writeCount, WRITES_PER_SEED) });
  const [{ counts, failure }] = await once(worker, 'message');
  if (failure) {
    console.error(
      `Seed ${seed} failed. Repeat it with --seed ${seed} --writes ${WRITES_PER_SEED}\n${failure}`,
    );
    return;
  }
  for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  totals.passedSeeds++;
  console.log(`Seed ${seed} passed`);
}

async function runWorker() {
  const worker = fork(new URL('worker.ts', import.meta.url));
  await once(worker, 'message');
  while (remainingSeeds.length > 0) await runSeed(worker, remainingSeeds.shift());
  worker.disconnect();
}

const workerCount = Math.min(availableParallelism(), MAX_WORKER_COUNT, seedCount);
await Promise.all(Array.from({ length: workerCount }, runWorker));
console.table({ ...totals, seconds: Math.round(process.uptime()) });
if (totals.passedSeeds < seedCount) process.exitCode = 1;
