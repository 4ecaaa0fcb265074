import pLimit from 'p-limit';
import type { ServerContext } from '../context';
import { listDueSubscriptions, type SubscriptionKey } from '../db/subscriptions';
import { refreshSubscription } from '../services/calendars/subscriptionRefresh';

// The job runs every ten minutes, so each subscription is due on its sixth run: once an hour.
const MIN_AGE_MINUTES = 55;
const MAX_CONCURRENT_REFRESHES = 3;

export async function refreshDueSubscriptions(context: ServerContext, signal: AbortSignal): Promise<void> {
  async function refreshAndLog(key: SubscriptionKey): Promise<void> {
    if (signal.aborted) return;
    await refreshSubscription(context, key, signal).catch((error: unknown) =>
      context.logger.error({ subscriptionId: key.id, error }, 'subscription not refreshed'),
    );
  }

  const limitConcurrency = pLimit(MAX_CONCURRENT_REFRESHES);
  const keys = await listDueSubscriptions(context.pool, MIN_AGE_MINUTES);
  await Promise.all(keys.map((key) => limitConcurrency(refreshAndLog, key)));
}
