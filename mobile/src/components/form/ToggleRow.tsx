import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { colours, spacing } from '../../theme';
import { AppText } from '../AppText';
import { rowStyles } from './rowStyles';

interface ToggleRowProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

// react-native-web has its own prop for the thumb of a switch that is on.
const WEB_SWITCH_PROPS = Platform.OS === 'web' ? { activeThumbColor: colours.text } : {};

export function ToggleRow({ label, value, onChange }: ToggleRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={rowStyles.row}>
      <AppText variant="field" style={styles.label}>
        {label}
      </AppText>
      {/* Claims presses on the switch, which would otherwise toggle the row a second time. */}
      <Pressable accessible={false} tabIndex={-1}>
        <Switch
          {...WEB_SWITCH_PROPS}
          aria-label={label}
          value={value}
          onValueChange={onChange}
          thumbColor={colours.text}
          trackColor={{ false: colours.inactiveTrack, true: colours.primary }}
        />
      </Pressable>
    </Pressable>
  );
}

const styles = StyleSheet.create({ label: { flex: 1, paddingVertical: spacing.sm } });
