import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { formatTimeZone } from '../../lib/dateFormats';
import { ActionRow } from './ActionRow';
import { ErrorText } from './ErrorText';
import { rowStyles } from './rowStyles';
import { TimeZoneSheet } from './TimeZoneSheet';

interface TimeZoneRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The time zone field of a react-hook-form form. */
export function TimeZoneRow<Values extends FieldValues, Output>(
  props: TimeZoneRowProps<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(props);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ActionRow
        label="Time zone"
        value={formatTimeZone(field.value)}
        trailingIcon="chevron-expand"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          selectedZone={field.value}
          onSelect={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      <ErrorText message={fieldState.error?.message} style={rowStyles.error} />
    </>
  );
}
