import { codeRequestSchema } from '@fridgeside/shared/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { useBackend } from '../../hooks/useSession';
import { setRequestError } from '../../lib/formErrors';

interface EmailFormProps {
  initialEmail: string;
  onSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onSent }: EmailFormProps): ReactElement {
  const backend = useBackend();
  const form = useForm({ resolver: zodResolver(codeRequestSchema), defaultValues: { email: initialEmail } });
  const { errors, isSubmitting } = form.formState;

  const submitEmail = form.handleSubmit(async ({ email }) => {
    try {
      await backend.requestCode(email);
      onSent(email);
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return (
    <>
      <FormGroup footer="No password needed. We email you a code.">
        <TextRow
          control={form.control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={() => void submitEmail()}
        />
      </FormGroup>
      <ErrorText message={errors.root?.message} />
      <Button label="Send code" isBusy={isSubmitting} onPress={submitEmail} />
    </>
  );
}
