import { useEffect, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { formatTimeZone } from '../../lib/dateFormats';
import { createLazyScreen } from '../../navigation/lazyScreen';
import { ActionRow } from './ActionRow';
import { ErrorText } from './ErrorText';
import { rowStyles } from './rowStyles';

// A module that two screens import joins the web app's first download, and the zone list is 90 KB.
const TimeZoneSheet = createLazyScreen(async () => (await import('./TimeZoneSheet')).TimeZoneSheet);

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

  useEffect(() => {
    // A failed download is tried again when the sheet opens.
    TimeZoneSheet.preload().catch(() => undefined);
  }, []);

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
