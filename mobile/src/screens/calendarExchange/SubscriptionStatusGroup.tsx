import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { RequestRow } from '../../components/form/RequestRow';
import { showToast } from '../../components/toasts';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useHouseholdData, useOpenHousehold } from '../../hooks/useHousehold';
import { useBackend } from '../../hooks/useSession';
import { formatCount } from '../../lib/plurals';
import { colours } from '../../theme';
import { formatCopyAge } from './subscriptionText';
import { UrlRow } from './UrlRow';

interface SubscriptionStatusGroupProps {
  subscriptionId: string;
  isCreator: boolean;
}

export function SubscriptionStatusGroup({
  subscriptionId,
  isCreator,
}: SubscriptionStatusGroupProps): ReactElement | null {
  const backend = useBackend();
  const { sync } = useOpenHousehold();
  const nowMs = useCurrentMinuteMs();
  const subscription = useHouseholdData((data) => data.subscriptions.get(subscriptionId));
  const { data: details, refetch: refetchDetails } = useQuery({
    queryKey: ['subscriptionDetails', subscriptionId],
    queryFn: () => backend.getSubscriptionDetails(subscriptionId),
    enabled: isCreator,
    // The URL is a secret, so it leaves the cache with the screen.
    gcTime: 0,
  });
  if (!subscription) return null;
  const { refreshError, omittedCount } = subscription;

  async function refreshSubscription(): Promise<void> {
    const refreshedSubscription = await backend.refreshSubscription(subscriptionId);
    await Promise.all([sync.syncNow(), isCreator && refetchDetails()]);
    showToast(refreshedSubscription.refreshError ? 'Could not update' : 'Up to date');
  }

  return (
    <FormGroup
      title="Updates"
      footer="It updates every hour. Its events can only be changed where they come from."
    >
      {refreshError !== null && (
        <ActionRow
          label={`Showing the copy from ${formatCopyAge(subscription, nowMs)}`}
          detail={refreshError}
          colour={colours.warning}
          icon="alert-circle-outline"
        />
      )}
      {omittedCount > 0 && (
        <ActionRow
          label={`${formatCount(omittedCount, 'event')} left out`}
          detail="Unreadable, or too many to fit on a phone. The nearest dates are kept."
          icon="information-circle-outline"
        />
      )}
      {details?.skipped.map(({ title, reason }, index) => (
        <ActionRow key={index} label={title} detail={reason} icon="remove-circle-outline" />
      ))}
      <RequestRow
        icon="refresh"
        label="Update now"
        detail={refreshError === null ? `Updated ${formatCopyAge(subscription, nowMs)}` : undefined}
        sendRequest={refreshSubscription}
      />
      {details && <UrlRow label="Address (only you see it)" url={details.url} />}
    </FormGroup>
  );
}
