import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useAppServices } from '../../appContext';
import { ActionRow } from '../../components/form/ActionRow';
import { ErrorText } from '../../components/form/ErrorText';
import { OptionRow } from '../../components/form/OptionRow';
import { rowStyles } from '../../components/form/rowStyles';
import { useHousehold, useOwnMember } from '../../hooks/useHousehold';
import { useBackend } from '../../hooks/useSession';
import { updateHousehold } from '../../store/actions/householdActions';

const LABEL = 'Holidays';
const NO_COUNTRY_OPTION = { value: null, label: 'None' };
// The names of countries come from the server, so they are missing without a signal.
const UNNAMED_COUNTRY_LABEL = 'On';

export function HolidayCountryRow(): ReactElement {
  const backend = useBackend();
  const { sessionManager } = useAppServices();
  const household = useHousehold();
  const isOwner = useOwnMember()?.role === 'owner';
  const { data: countries } = useQuery({
    queryKey: ['holidayCountries'],
    queryFn: () => backend.listHolidayCountries(),
    staleTime: Infinity,
  });
  const update = useMutation({
    mutationFn: (countryCode: string | null) => updateHousehold(sessionManager, { countryCode }),
  });

  const countryCode = update.isPending ? update.variables : household.countryCode;
  const options = [
    NO_COUNTRY_OPTION,
    ...(countries ?? []).map((country) => ({ value: country.countryCode, label: country.name })),
  ];
  if (!isOwner || !countries) {
    return (
      <ActionRow
        icon="flag-outline"
        label={LABEL}
        value={options.find(({ value }) => value === countryCode)?.label ?? UNNAMED_COUNTRY_LABEL}
      />
    );
  }
  return (
    <>
      <OptionRow
        icon="flag-outline"
        label={LABEL}
        options={options}
        value={countryCode}
        onChange={update.mutate}
      />
      <ErrorText message={update.error && getErrorMessage(update.error)} style={rowStyles.error} />
    </>
  );
}
