import { profileSchema } from '@fridgeside/shared/schemas/households';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { ColourRow } from '../../components/form/ColourRow';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { useUser } from '../../hooks/useSession';
import { setRequestError } from '../../lib/formErrors';
import { acceptInvite } from '../../store/actions/sessionActions';
import { MEMBER_COLOURS } from '../../theme';
import { OWN_NAME_FIELD, OWN_PROFILE_FOOTER } from './ownProfile';

// An invite does not reveal the members. The owner and children take colours from the start of the list.
const DEFAULT_COLOUR = MEMBER_COLOURS[5].value;

export function JoinForm({ code }: { code: string }): ReactElement {
  const { sessionManager } = useAppServices();
  const displayName = useUser()?.displayName ?? '';
  const form = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName, colour: DEFAULT_COLOUR },
  });
  const { errors, isSubmitting } = form.formState;

  const submitProfile = form.handleSubmit((profile) =>
    acceptInvite(sessionManager, code, profile).catch((error: unknown) => setRequestError(form, error)),
  );

  return (
    <>
      <FormGroup footer={OWN_PROFILE_FOOTER}>
        <TextRow control={form.control} {...OWN_NAME_FIELD} />
        <ColourRow control={form.control} name="colour" />
      </FormGroup>
      <ErrorText message={errors.root?.message} />
      <Button label="Join" isBusy={isSubmitting} onPress={submitProfile} />
    </>
  );
}
