import { schedule } from 'node-cron';
import type { ServerContext } from '../context';
import { runWithAdvisoryLock } from '../db/advisoryLocks';
import { purgeExpiredData } from './purge';
import { refreshDueSubscriptions } from './refreshSubscriptions';

interface Job {
  name: string;
  cronExpression: string;
  /** Must be idempotent, and must return soon after `signal` aborts. */
  run: (context: ServerContext, signal: AbortSignal) => Promise<void>;
}

const JOBS: Job[] = [
  { name: 'purge', cronExpression: '17 * * * *', run: purgeExpiredData },
  { name: 'subscriptions', cronExpression: '*/10 * * * *', run: refreshDueSubscriptions },
];

/** Every process schedules every job. The advisory lock lets one of them run it. */
export async function runJob(context: ServerContext, job: Job, signal: AbortSignal): Promise<void> {
  const { logger, settings } = context;
  try {
    const lockOptions = { databaseUrl: settings.databaseUrl, logger };
    const hasRun = await runWithAdvisoryLock(lockOptions, `job:${job.name}`, () => job.run(context, signal));
    logger.debug({ job: job.name, hasRun }, 'job finished');
  } catch (error) {
    logger.error({ job: job.name, error }, 'job failed');
  }
}

/** Returns a function that stops the schedule and waits for running jobs. */
export function scheduleJobs(context: ServerContext): () => Promise<void> {
  const shutdown = new AbortController();
  const runs = new Set<Promise<void>>();
  const tasks = JOBS.map((job) =>
    schedule(job.cronExpression, () => {
      const run = runJob(context, job, shutdown.signal).finally(() => runs.delete(run));
      runs.add(run);
    }),
  );
  return async () => {
    shutdown.abort();
    await Promise.all([...tasks.map(async (task) => task.destroy()), ...runs]);
  };
}
