import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormGroup } from '../../components/form/FormGroup';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../navigation/types';
import { colours, radii, sizes, spacing } from '../../theme';
import { DeleteAccountRow, SignOutRow } from '../household/accountRows';
import { EntryPage } from './EntryPage';

interface ChoiceCardProps {
  icon: IconName;
  accent: string;
  label: string;
  detail: string;
  onPress: () => void;
}

function ChoiceCard({ icon, accent, label, detail, onPress }: ChoiceCardProps): ReactElement {
  return (
    <Touchable aria-label={label} accessibilityHint={detail} onPress={onPress} style={styles.target}>
      <Card style={styles.card}>
        <View style={[styles.disc, { backgroundColor: accent }]}>
          <Icon name={icon} colour={colours.onFill} />
        </View>
        <View style={styles.texts}>
          <AppText variant="header">{label}</AppText>
          <AppText variant="detail" isQuiet>
            {detail}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} colour={colours.quietText} />
      </Card>
    </Touchable>
  );
}

export function NoHouseholdScreen({ navigation }: ScreenProps<'NoHousehold'>): ReactElement {
  return (
    <EntryPage subtitle="Start your family’s household, or join it.">
      <View style={styles.choices}>
        <ChoiceCard
          icon="home"
          accent={colours.primary}
          label="Create Household"
          detail="You are the first one here. Add the others afterwards."
          onPress={() => navigation.navigate('CreateHousehold')}
        />
        <ChoiceCard
          icon="qr-code"
          accent={colours.food}
          label="Scan Invite"
          detail="Someone has set it up already and has a code for you."
          onPress={() => navigation.navigate('ScanInvite')}
        />
      </View>
      <FormGroup title="Account">
        <SignOutRow />
        <DeleteAccountRow />
      </FormGroup>
    </EntryPage>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm, marginBottom: spacing.md },
  target: { borderRadius: radii.card },
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: sizes.target,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: { flex: 1, gap: spacing.xs },
});
