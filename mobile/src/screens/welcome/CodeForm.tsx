import { codeVerificationSchema } from '@fridgeside/shared/schemas/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { useAppServices } from '../../appContext';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { TextRow } from '../../components/form/TextRow';
import { showToast } from '../../components/toasts';
import { useBackend } from '../../hooks/useSession';
import { setRequestError } from '../../lib/formErrors';
import { signIn } from '../../store/actions/sessionActions';

interface CodeFormProps {
  email: string;
  onResent: () => void;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onResent, onChangeEmail }: CodeFormProps): ReactElement {
  const { sessionManager } = useAppServices();
  const backend = useBackend();
  const form = useForm({ resolver: zodResolver(codeVerificationSchema), defaultValues: { email, code: '' } });
  const { errors, isSubmitting } = form.formState;
  const resend = useMutation({
    mutationFn: () => backend.requestCode(email),
    onSuccess: () => {
      form.clearErrors();
      showToast('Sent again. The earlier code works too.');
      onResent();
    },
    onError: (error) => form.setError('root', { message: getErrorMessage(error) }),
  });

  const submitCode = form.handleSubmit(({ code }) =>
    signIn(sessionManager, email, code).catch((error: unknown) => setRequestError(form, error)),
  );

  return (
    <>
      <FormGroup footer={`Sent to ${email}`}>
        <TextRow
          control={form.control}
          name="code"
          label="Code"
          placeholder="6 digits"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          enterKeyHint="go"
          onSubmitEditing={() => void submitCode()}
        />
      </FormGroup>
      <ErrorText message={errors.root?.message} />
      <Button label="Sign in" isBusy={isSubmitting} onPress={submitCode} />
      <View style={styles.alternatives}>
        <Button label="Resend" variant="text" isBusy={resend.isPending} onPress={resend.mutate} />
        <Button label="Use another address" variant="text" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
