import type { Subscription } from '@fridgeside/shared/records';
import { subscriptionSchema } from '@fridgeside/shared/schemas/calendarExchange';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { RequestRow } from '../../components/form/RequestRow';
import { TextRow } from '../../components/form/TextRow';
import { MissingNotice } from '../../components/notices/MissingNotice';
import { Page } from '../../components/Page';
import { useEditorHeader } from '../../hooks/useEditorHeader';
import { useOpenHousehold } from '../../hooks/useHousehold';
import { useOpenedRecord } from '../../hooks/useOpenedRecord';
import { useBackend } from '../../hooks/useSession';
import { setRequestError } from '../../lib/formErrors';
import type { ScreenProps } from '../../navigation/types';
import { pickChangedFields } from '../../store/changedFields';
import { AudienceGroup } from './AudienceGroup';
import { SubscriptionStatusGroup } from './SubscriptionStatusGroup';

function SubscriptionForm({ subscription }: { subscription: Subscription }): ReactElement {
  const backend = useBackend();
  const { sync, replica } = useOpenHousehold();
  const isCreator = subscription.createdBy === replica.scope.userId;
  const form = useForm({ resolver: zodResolver(subscriptionSchema), defaultValues: subscription });
  const { errors, isDirty, isSubmitting } = form.formState;
  const memberIds = useController({ control: form.control, name: 'memberIds' }).field;
  const visibility = useController({ control: form.control, name: 'visibility' }).field;
  const closeEditor = useEditorHeader({ isDirty, isSaving: isSubmitting, onSave: handleSave });

  function handleSave(): void {
    void form.handleSubmit(async (values) => {
      try {
        if (isDirty)
          await backend.updateSubscription(subscription.id, pickChangedFields(subscription, values));
        void sync.syncNow();
        closeEditor();
      } catch (error) {
        setRequestError(form, error);
      }
    })();
  }

  async function deleteSubscription(): Promise<void> {
    await backend.deleteSubscription(subscription.id);
    void sync.syncNow();
    closeEditor();
  }

  return (
    <Page>
      <ErrorText message={errors.root?.message} />
      <FormGroup>
        <TextRow control={form.control} name="name" label="Name" />
      </FormGroup>
      <AudienceGroup memberIds={memberIds} visibility={visibility} canChangeVisibility={isCreator} />
      <SubscriptionStatusGroup subscriptionId={subscription.id} isCreator={isCreator} />
      <FormGroup>
        <RequestRow
          icon="trash-outline"
          label="Unsubscribe"
          isDestructive
          confirmation={{
            title: `Unsubscribe from ${subscription.name}?`,
            message: 'Its events are removed from every phone and from the wall.',
            confirmLabel: 'Unsubscribe',
          }}
          sendRequest={deleteSubscription}
        />
      </FormGroup>
    </Page>
  );
}

export function SubscriptionEditorScreen({ route }: ScreenProps<'SubscriptionEditor'>): ReactElement {
  const subscription = useOpenedRecord('subscriptions', route.params.subscriptionId);
  if (subscription) return <SubscriptionForm key={subscription.id} subscription={subscription} />;
  return <MissingNotice noun="subscription" />;
}
