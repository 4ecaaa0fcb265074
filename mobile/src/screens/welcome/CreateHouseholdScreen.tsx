import { newHouseholdSchema } from '@fridgeside/shared/schemas/households';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { ColourRow } from '../../components/form/ColourRow';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { TimeZoneRow } from '../../components/form/TimeZoneRow';
import { Page } from '../../components/Page';
import { useUser } from '../../hooks/useSession';
import { getDeviceCountryCode, getDeviceTimeZone } from '../../lib/deviceLocale';
import { setRequestError } from '../../lib/formErrors';
import { createHousehold } from '../../store/actions/sessionActions';
import { MEMBER_COLOURS } from '../../theme';
import { OWN_NAME_FIELD, OWN_PROFILE_FOOTER } from './ownProfile';

export function CreateHouseholdScreen(): ReactElement {
  const { sessionManager } = useAppServices();
  const user = useUser();
  const form = useForm({
    resolver: zodResolver(newHouseholdSchema),
    defaultValues: {
      name: '',
      displayName: user?.displayName ?? '',
      colour: MEMBER_COLOURS[0].value,
      timeZone: getDeviceTimeZone(),
      countryCode: getDeviceCountryCode(),
    },
  });
  const { errors, isSubmitting } = form.formState;

  const submitHousehold = form.handleSubmit((household) =>
    createHousehold(sessionManager, household).catch((error: unknown) => setRequestError(form, error)),
  );

  return (
    <Page>
      <FormGroup footer="“Today” follows this time zone on every device, even away from home.">
        <TextRow
          control={form.control}
          name="name"
          label="Household name"
          placeholder="The Parkers"
          autoCapitalize="words"
          autoFocus
          enterKeyHint="next"
          keepsFocusOnSubmit
          onSubmitEditing={() => form.setFocus('displayName')}
        />
        <TimeZoneRow control={form.control} name="timeZone" />
      </FormGroup>
      <FormGroup footer={OWN_PROFILE_FOOTER}>
        <TextRow control={form.control} {...OWN_NAME_FIELD} />
        <ColourRow control={form.control} name="colour" />
      </FormGroup>
      <ErrorText message={errors.root?.message ?? errors.countryCode?.message} />
      <Button label="Create" isBusy={isSubmitting} onPress={submitHousehold} />
    </Page>
  );
}
