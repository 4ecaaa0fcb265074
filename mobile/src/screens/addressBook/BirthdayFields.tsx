import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { FormGroup } from '../../components/form/FormGroup';
import { OptionRow } from '../../components/form/OptionRow';
import type { Option } from '../../components/form/OptionSheet';
import { TextRow } from '../../components/form/TextRow';
import type { ContactValues } from './contactValues';

const BIRTH_MONTH_OPTIONS: Option<number | null>[] = [
  { value: null, label: 'Not set' },
  ...Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: format(new Date(2000, index, 15), 'MMMM'),
  })),
];

export function BirthdayFields({ control }: { control: Control<ContactValues> }): ReactElement {
  const { field } = useController({ control, name: 'birthMonth' });
  const hasBirthday = field.value !== null;
  return (
    <FormGroup title="Birthday" footer="It shows on the calendar every year.">
      <OptionRow label="Month" options={BIRTH_MONTH_OPTIONS} value={field.value} onChange={field.onChange} />
      {hasBirthday && (
        <TextRow control={control} name="birthDay" label="Day" placeholder="1 to 31" inputMode="numeric" />
      )}
      {hasBirthday && (
        <TextRow control={control} name="birthYear" label="Year" placeholder="Optional" inputMode="numeric" />
      )}
    </FormGroup>
  );
}
