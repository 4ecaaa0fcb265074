import { RECORD_LIMITS } from '@fridgeside/shared/limits';
import type { Subscription } from '@fridgeside/shared/records';
import type { ReactElement } from 'react';
import { useAppServices } from '../../appContext';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { RequestRow } from '../../components/form/RequestRow';
import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { useCurrentMinuteMs } from '../../hooks/useClock';
import { useHousehold, useHouseholdData } from '../../hooks/useHousehold';
import { useBackend } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { colours } from '../../theme';
import { describeSubscription } from './subscriptionText';

function SubscriptionIcon({ subscription }: { subscription: Subscription }): ReactElement {
  if (subscription.refreshError) return <Icon name="alert-circle-outline" colour={colours.warning} />;
  const name = subscription.visibility === 'private' ? 'lock-closed-outline' : 'calendar-outline';
  return <Icon name={name} colour={colours.secondaryText} />;
}

export function CalendarExchangeScreen({ navigation }: ScreenProps<'CalendarExchange'>): ReactElement {
  const { adapters } = useAppServices();
  const backend = useBackend();
  const household = useHousehold();
  const nowMs = useCurrentMinuteMs();
  const subscriptionsById = useHouseholdData((data) => data.subscriptions);
  const subscriptions = [...subscriptionsById.values()].sort((left, right) =>
    left.name.localeCompare(right.name),
  );
  const canSubscribe = subscriptions.length < RECORD_LIMITS.subscriptions;

  async function exportCalendar(): Promise<void> {
    const text = await backend.exportCalendar(household.id);
    await adapters.saveFile({ name: 'fridgeside.ics', mimeType: 'text/calendar', text });
  }

  return (
    <Page>
      <FormGroup
        title="Subscriptions"
        footer={
          canSubscribe
            ? 'Follow a school, team or work calendar. It updates every hour and shows without a signal.'
            : `A household can follow up to ${RECORD_LIMITS.subscriptions} calendars.`
        }
      >
        {subscriptions.map((subscription) => (
          <ActionRow
            key={subscription.id}
            label={subscription.name}
            detail={describeSubscription(subscription, nowMs)}
            leading={<SubscriptionIcon subscription={subscription} />}
            onPress={() => navigation.navigate('SubscriptionEditor', { subscriptionId: subscription.id })}
          />
        ))}
        {canSubscribe && (
          <ActionRow
            label="Subscribe to a calendar"
            colour={colours.primary}
            icon="add"
            onPress={() => navigation.navigate('NewSubscription')}
          />
        )}
      </FormGroup>
      <FormGroup title="Move in">
        <ActionRow
          label="Import a File"
          detail="Copy events from Google, Apple, Outlook or any .ics file"
          icon="download-outline"
          onPress={() => navigation.navigate('CalendarImport')}
        />
      </FormGroup>
      <FormGroup title="Share">
        <ActionRow
          label="Calendar Link"
          detail="Show family events in someone else’s calendar app"
          icon="link-outline"
          onPress={() => navigation.navigate('PublishedFeed')}
        />
        <RequestRow
          icon="share-outline"
          label="Export as a file"
          detail="Family events and your private ones, as .ics"
          sendRequest={exportCalendar}
        />
      </FormGroup>
    </Page>
  );
}
