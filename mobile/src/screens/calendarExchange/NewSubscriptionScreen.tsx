import { newSubscriptionSchema } from '@fridgeside/shared/schemas/calendarExchange';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useAppServices } from '../../appContext';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { Page } from '../../components/Page';
import { showToast } from '../../components/toasts';
import { useEditorHeader } from '../../hooks/useEditorHeader';
import { useOpenHousehold } from '../../hooks/useHousehold';
import { useBackend } from '../../hooks/useSession';
import { setRequestError } from '../../lib/formErrors';
import { AudienceGroup } from './AudienceGroup';

export function NewSubscriptionScreen(): ReactElement {
  const backend = useBackend();
  const { sync } = useOpenHousehold();
  // One id for every attempt, so that a retry after a lost response makes no second subscription.
  const [id] = useState(useAppServices().adapters.createId);
  const form = useForm({
    resolver: zodResolver(newSubscriptionSchema),
    defaultValues: { url: '', name: '', memberIds: [], visibility: 'private' },
  });
  const { errors, isDirty, isSubmitting } = form.formState;
  const memberIds = useController({ control: form.control, name: 'memberIds' }).field;
  const visibility = useController({ control: form.control, name: 'visibility' }).field;
  const closeEditor = useEditorHeader({ isDirty, isSaving: isSubmitting, onSave: handleSave });

  function handleSave(): void {
    void form.handleSubmit(async (values) => {
      try {
        const { name } = await backend.createSubscription({ ...values, id });
        void sync.syncNow();
        showToast(`Subscribed to ${name}`);
        closeEditor();
      } catch (error) {
        setRequestError(form, error);
      }
    })();
  }

  return (
    <Page>
      <FormGroup footer="On the calendar’s site, copy the link called Subscribe, iCal or “Secret address in iCal format”. Only you will see the address.">
        <TextRow
          control={form.control}
          name="url"
          label="Address"
          placeholder="https:// or webcal://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
        <TextRow control={form.control} name="name" label="Name" placeholder="Optional" />
      </FormGroup>
      <ErrorText message={errors.root?.message} />
      <AudienceGroup
        memberIds={{ value: memberIds.value ?? [], onChange: memberIds.onChange }}
        visibility={{ value: visibility.value ?? 'private', onChange: visibility.onChange }}
      />
    </Page>
  );
}
