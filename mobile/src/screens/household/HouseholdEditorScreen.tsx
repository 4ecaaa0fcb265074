import { householdSettingsSchema } from '@fridgeside/shared/schemas/households';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '../../appContext';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { TimeZoneRow } from '../../components/form/TimeZoneRow';
import { OwnerOnly } from '../../components/OwnerOnly';
import { Page } from '../../components/Page';
import { useEditorHeader } from '../../hooks/useEditorHeader';
import { useHousehold } from '../../hooks/useHousehold';
import { setRequestError } from '../../lib/formErrors';
import { updateHousehold } from '../../store/actions/householdActions';
import { pickChangedFields } from '../../store/changedFields';

function HouseholdForm(): ReactElement {
  const { sessionManager } = useAppServices();
  const { name, timeZone } = useHousehold();
  const [initialValues] = useState({ name, timeZone });
  const form = useForm({ resolver: zodResolver(householdSettingsSchema), defaultValues: initialValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const closeEditor = useEditorHeader({
    isDirty,
    isSaving: isSubmitting,
    onSave: () => void submitChanges(),
  });

  const submitChanges = form.handleSubmit(async (values) => {
    const changes = pickChangedFields(initialValues, values);
    try {
      if (Object.keys(changes).length > 0) await updateHousehold(sessionManager, changes);
      closeEditor();
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return (
    <Page>
      <FormGroup footer="In a new time zone, events keep their times of day: a lesson at four is still at four.">
        <TextRow
          control={form.control}
          name="name"
          label="Household name"
          autoCapitalize="words"
          enterKeyHint="done"
          onSubmitEditing={() => void submitChanges()}
        />
        <TimeZoneRow control={form.control} name="timeZone" />
      </FormGroup>
      <ErrorText message={errors.root?.message} />
    </Page>
  );
}

export function HouseholdEditorScreen(): ReactElement {
  return (
    <OwnerOnly action="change its name and time zone">
      <HouseholdForm />
    </OwnerOnly>
  );
}
