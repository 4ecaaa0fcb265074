import { getZonedDate } from '@fridgeside/shared/dates/zones';
import type { Device } from '@fridgeside/shared/wire';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { hasStatus } from '../../api/errors';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { RequestRow } from '../../components/form/RequestRow';
import { QueryNotice } from '../../components/notices/QueryNotice';
import { Page } from '../../components/Page';
import { useToday } from '../../hooks/useClock';
import { useHousehold } from '../../hooks/useHousehold';
import { useBackend } from '../../hooks/useSession';
import { formatNearDate } from '../../lib/dateFormats';
import { colours } from '../../theme';

function DeviceRow({
  device,
  onRevoked,
}: {
  device: Device;
  onRevoked: () => Promise<unknown>;
}): ReactElement {
  const backend = useBackend();
  const today = useToday();
  const lastSeenDate = getZonedDate(Date.parse(device.lastSeenAt), useHousehold().timeZone);
  const icon = device.kiosk ? 'tablet-landscape-outline' : 'phone-portrait-outline';
  const name = device.name || 'Unnamed device';

  async function revokeDevice(): Promise<void> {
    try {
      await backend.revokeDevice(device.id);
    } catch (error) {
      // 404 means that the device is already signed out.
      if (!hasStatus(error, 404)) throw error;
    }
    await onRevoked();
  }

  if (device.current) {
    return <ActionRow label={name} detail="This device" icon={icon} iconColour={colours.primary} />;
  }
  return (
    <RequestRow
      icon={icon}
      label={name}
      detail={`Last used ${lastSeenDate === today ? 'today' : formatNearDate(lastSeenDate, today)}`}
      value="Sign out"
      confirmation={{
        title: `Sign out ${name}?`,
        message:
          'It loses access at once, and erases the household’s plans and lists when it is next online.',
        confirmLabel: 'Sign it out',
        isDestructive: true,
      }}
      sendRequest={revokeDevice}
    />
  );
}

export function DevicesScreen(): ReactElement {
  const backend = useBackend();
  const query = useQuery({ queryKey: ['devices'], queryFn: () => backend.listDevices() });
  if (!query.isSuccess) return <QueryNotice query={query} errorTitle="Devices could not be loaded" />;

  const kiosks = query.data.filter((device) => device.kiosk);
  const renderDevice = (device: Device): ReactElement => (
    <DeviceRow key={device.id} device={device} onRevoked={query.refetch} />
  );
  return (
    <Page>
      <FormGroup title="Your devices" footer="Sign out a device that is lost, or that you do not recognise.">
        {query.data.filter((device) => !device.kiosk).map(renderDevice)}
      </FormGroup>
      {kiosks.length > 0 && <FormGroup title="Wall tablets">{kiosks.map(renderDevice)}</FormGroup>}
    </Page>
  );
}
