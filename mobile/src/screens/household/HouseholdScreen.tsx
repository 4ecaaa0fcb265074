import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppServices } from '../../appContext';
import { SignOutRow } from '../../components/account/accountRows';
import { DepartureGroup } from '../../components/account/departureRows';
import { AppText } from '../../components/AppText';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { RequestRow } from '../../components/form/RequestRow';
import { LoadingNotice } from '../../components/notices/LoadingNotice';
import { Page } from '../../components/Page';
import { useToday } from '../../hooks/useClock';
import { useHousehold, useOwnMember } from '../../hooks/useHousehold';
import { formatTimeZone } from '../../lib/dateFormats';
import type { ScreenProps } from '../../navigation/types';
import { exportHousehold } from '../../store/actions/householdActions';
import { spacing } from '../../theme';
import { HolidayCountryRow } from './HolidayCountryRow';
import { MembersGroup } from './MembersGroup';

function ExportRow(): ReactElement {
  const { adapters, sessionManager } = useAppServices();
  const today = useToday();

  async function saveExport(): Promise<void> {
    const text = JSON.stringify(await exportHousehold(sessionManager), null, 2);
    await adapters.saveFile({ name: `fridgeside-${today}.json`, mimeType: 'application/json', text });
  }

  return (
    <RequestRow
      icon="download-outline"
      label="Export data"
      detail="Everything you can see, as a JSON file"
      sendRequest={saveExport}
    />
  );
}

export function HouseholdScreen({ navigation }: ScreenProps<'Household'>): ReactElement {
  const household = useHousehold();
  const ownMember = useOwnMember();
  if (!ownMember) return <LoadingNotice />;
  const isOwner = ownMember.role === 'owner';
  const openEditor = isOwner ? () => navigation.navigate('HouseholdEditor') : undefined;

  return (
    <Page>
      <AppText variant="title" headingLevel={2} style={styles.name}>
        {household.name}
      </AppText>
      <MembersGroup ownMember={ownMember} />
      {isOwner && (
        <FormGroup title="Wall tablet">
          <ActionRow
            icon="tablet-landscape-outline"
            label="Kiosk Setup"
            onPress={() => navigation.navigate('KioskSetup')}
          />
          {household.kioskPinSet && (
            <ActionRow
              icon="keypad-outline"
              label="Reset Kiosk PIN"
              onPress={() => navigation.navigate('KioskPinReset')}
            />
          )}
          {household.kioskPinSet && (
            <ActionRow
              icon="close-circle-outline"
              label="Disconnect a tablet"
              onPress={() => navigation.navigate('Devices')}
            />
          )}
        </FormGroup>
      )}
      <FormGroup title="Calendar">
        <ActionRow
          icon="swap-horizontal-outline"
          label="Other Calendars"
          detail="Import, subscribe or share"
          onPress={() => navigation.navigate('CalendarExchange')}
        />
        <ActionRow
          icon="print-outline"
          label="Print the Week"
          onPress={() => navigation.navigate('PrintWeek')}
        />
      </FormGroup>
      <FormGroup title="Settings">
        <ActionRow icon="home-outline" label="Household name" value={household.name} onPress={openEditor} />
        <ActionRow
          icon="globe-outline"
          label="Time zone"
          value={formatTimeZone(household.timeZone)}
          onPress={openEditor}
        />
        <HolidayCountryRow />
        <ActionRow
          icon="time-outline"
          label="Week and Clock"
          onPress={() => navigation.navigate('DisplaySettings')}
        />
      </FormGroup>
      <FormGroup title="Account">
        <ActionRow
          icon="phone-portrait-outline"
          label="Devices"
          onPress={() => navigation.navigate('Devices')}
        />
        <ExportRow />
        <ActionRow
          icon="scan-outline"
          label="Join another household"
          onPress={() => navigation.navigate('ScanInvite')}
        />
        <SignOutRow />
      </FormGroup>
      <DepartureGroup ownMember={ownMember} />
    </Page>
  );
}

const styles = StyleSheet.create({ name: { marginBottom: -spacing.sm } });
