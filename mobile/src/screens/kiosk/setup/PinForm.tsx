import { zodResolver } from '@hookform/resolvers/zod';
import { getRandomBytes } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useAppServices } from '../../../appContext';
import { Button } from '../../../components/Button';
import { ErrorText } from '../../../components/form/ErrorText';
import { FormGroup } from '../../../components/form/FormGroup';
import { TextRow } from '../../../components/form/TextRow';
import { ToggleRow } from '../../../components/form/ToggleRow';
import { useHousehold } from '../../../hooks/useHousehold';
import { setRequestError } from '../../../lib/formErrors';
import { createPinHash, MAX_PIN_LENGTH, MIN_PIN_LENGTH, SALT_BYTE_COUNT } from '../../../lib/pinHash';
import { PIN_FIELD_PROPS } from '../pinFieldProps';
import { LockdownSteps } from './LockdownSteps';
import { pinFormSchema } from './pinFormSchema';

interface PinFormProps {
  pinFooter: string;
  submitLabel: string;
  /** A rejection is shown above the button. */
  onSubmit: (settings: { pinHash: string; lockdown: boolean }) => Promise<void>;
}

export function PinForm({ pinFooter, submitLabel, onSubmit }: PinFormProps): ReactElement {
  const { hashText } = useAppServices().adapters;
  const { kioskLockdown } = useHousehold();
  const form = useForm({
    resolver: zodResolver(pinFormSchema),
    defaultValues: { pin: '', repeatedPin: '', lockdown: kioskLockdown },
  });
  const { field: lockdownField } = useController({ control: form.control, name: 'lockdown' });
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(async ({ pin, lockdown }) => {
    try {
      const pinHash = await createPinHash(pin, getRandomBytes(SALT_BYTE_COUNT), hashText);
      await onSubmit({ pinHash, lockdown });
    } catch (error) {
      setRequestError(form, error);
    }
  });

  return (
    <>
      <FormGroup footer={pinFooter}>
        <TextRow
          {...PIN_FIELD_PROPS}
          control={form.control}
          name="pin"
          label="PIN"
          placeholder={`${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`}
          inputMode="numeric"
          enterKeyHint="next"
          keepsFocusOnSubmit
          onSubmitEditing={() => form.setFocus('repeatedPin')}
        />
        <TextRow
          {...PIN_FIELD_PROPS}
          control={form.control}
          name="repeatedPin"
          label="Confirm PIN"
          placeholder="Once more"
          inputMode="numeric"
          enterKeyHint="done"
        />
      </FormGroup>
      <FormGroup
        footer={
          lockdownField.value
            ? 'Back is blocked. Only the tablet’s own single-app mode can block the home gesture too.'
            : 'Without lockdown the kiosk hides its navigation, but anyone can switch to another app.'
        }
      >
        <ToggleRow label="Lockdown" value={lockdownField.value} onChange={lockdownField.onChange} />
      </FormGroup>
      {lockdownField.value && <LockdownSteps />}
      <ErrorText message={errors.root?.message} />
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}
