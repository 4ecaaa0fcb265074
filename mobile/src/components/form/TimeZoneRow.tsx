import { useMemo, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { findSupportedZoneName, listTimeZoneOptions } from '../../lib/timeZones';
import { ErrorText } from './ErrorText';
import { OptionRow } from './OptionRow';
import { rowStyles } from './rowStyles';

interface TimeZoneRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The time zone field of a react-hook-form form. */
export function TimeZoneRow<Values extends FieldValues, Output>(
  props: TimeZoneRowProps<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(props);
  const options = useMemo(() => listTimeZoneOptions(field.value), [field.value]);
  return (
    <>
      <OptionRow<string>
        label="Time zone"
        options={options}
        value={field.value}
        onChange={(timeZone) => field.onChange(findSupportedZoneName(timeZone))}
      />
      <ErrorText message={fieldState.error?.message} style={rowStyles.error} />
    </>
  );
}
