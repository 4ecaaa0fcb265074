import type { ReactElement } from 'react';
import { DeleteAccountRow, SignOutRow } from '../../components/account/accountRows';
import { Button } from '../../components/Button';
import { FormGroup } from '../../components/form/FormGroup';
import type { ScreenProps } from '../../navigation/types';
import { EntryPage } from './EntryPage';
import { NoticeCard } from './NoticeCard';

export function NoHouseholdScreen({ navigation }: ScreenProps<'NoHousehold'>): ReactElement {
  return (
    <EntryPage subtitle="One household, shared by the whole family.">
      <NoticeCard icon="home" message="First one here? Set it up, then add the others.">
        <Button label="Create Household" onPress={() => navigation.navigate('CreateHousehold')} />
      </NoticeCard>
      <NoticeCard icon="qr-code" message="Already set up? Join with the owner’s code.">
        <Button label="Scan Invite" variant="outlined" onPress={() => navigation.navigate('ScanInvite')} />
      </NoticeCard>
      <FormGroup title="Account">
        <SignOutRow />
        <DeleteAccountRow />
      </FormGroup>
    </EntryPage>
  );
}
