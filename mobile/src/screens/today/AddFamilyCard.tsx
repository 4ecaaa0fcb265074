import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppServices } from '../../appContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useActiveMembers } from '../../hooks/useHousehold';
import { spacing } from '../../theme';

/** Leads a new owner to Household, until a second member exists. */
export function AddFamilyCard(): ReactElement | null {
  const navigation = useNavigation();
  const { preferences } = useAppServices();
  const isHidden = useStore(preferences, (state) => state.isAddFamilyCardHidden);
  const memberCount = useActiveMembers().length;
  if (isHidden || memberCount > 1) return null;
  return (
    <Card style={styles.card}>
      <AppText variant="header" headingLevel={3}>
        Who else lives here?
      </AppText>
      <AppText isSecondary>Children need only a name. Adults join from their own phone.</AppText>
      <View style={styles.buttons}>
        <Button label="Add your family" icon="people" onPress={() => navigation.navigate('Household')} />
        <Button
          label="Hide"
          variant="text"
          onPress={() => preferences.setState({ isAddFamilyCardHidden: true })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
