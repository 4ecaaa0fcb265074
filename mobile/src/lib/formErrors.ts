import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { BackendError, getErrorMessage } from '../api/errors';

/** Shows a failed request at the field that the server named, or else as the form's root error. */
export function setRequestError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const field = error instanceof BackendError ? error.field : undefined;
  const target = field !== undefined && field in form.getValues() ? (field as Path<Values>) : 'root';
  form.setError(target, { message: getErrorMessage(error) }, { shouldFocus: true });
}
