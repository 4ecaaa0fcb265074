import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { colours, spacing } from '../../../theme';

const STEPS_BY_SYSTEM = {
  iPad: [
    'In Settings, open Accessibility, then Guided Access. Turn it on and set a passcode.',
    'Set Display Auto-Lock to Never on the same page.',
    'With the kiosk showing, triple-click the top or Home button, then tap Start.',
  ],
  Android: [
    'In Settings, search for “pin” and open App pinning.',
    'Turn it on, along with “Ask for PIN before unpinning”.',
    'With the kiosk showing, open recent apps, tap the app’s icon, then tap Pin.',
  ],
};

type TabletSystem = keyof typeof STEPS_BY_SYSTEM;

const SYSTEMS = Object.keys(STEPS_BY_SYSTEM) as TabletSystem[];

function guessTabletSystem(): TabletSystem {
  // Safari on an iPad presents itself as a Mac.
  const isApple = Platform.OS === 'web' ? navigator.userAgent.includes('Mac OS') : Platform.OS === 'ios';
  return isApple ? 'iPad' : 'Android';
}

/** The owner can read these on a phone, so the steps for both systems are offered. */
export function LockdownSteps(): ReactElement {
  const [selectedSystem, setSelectedSystem] = useState(guessTabletSystem);
  return (
    <Card style={styles.card}>
      <AppText variant="row" headingLevel={2}>
        Turn on single-app mode
      </AppText>
      <View role="radiogroup" aria-label="Kind of tablet" style={styles.row}>
        {SYSTEMS.map((system) => (
          <Pill
            key={system}
            role="radio"
            label={system}
            isSelected={system === selectedSystem}
            onPress={() => setSelectedSystem(system)}
          />
        ))}
      </View>
      {STEPS_BY_SYSTEM[selectedSystem].map((step, index) => (
        <View key={step} style={styles.row}>
          <AppText colour={colours.primary} style={styles.number}>
            {index + 1}.
          </AppText>
          <AppText style={styles.step}>{step}</AppText>
        </View>
      ))}
      {Platform.OS === 'web' && (
        <AppText variant="detail" isSecondary>
          In a browser the kiosk also goes full screen. Open Fridgeside from the home screen to hide the
          address bar for good.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  number: { minWidth: spacing.md },
  step: { flex: 1 },
});
