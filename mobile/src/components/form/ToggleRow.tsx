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

/** A phone's Switch ignores aria-label. react-native-web has its own prop for the thumb of a switch that is on. */
function getPlatformSwitchProps(label: string): object {
  return Platform.OS === 'web'
    ? { 'aria-label': label, activeThumbColor: colours.text }
    : { accessibilityLabel: label };
}

export function ToggleRow({ label, value, onChange }: ToggleRowProps): ReactElement {
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={rowStyles.row}>
      <AppText variant="field" style={styles.label}>
        {label}
      </AppText>
      {/* Claims presses on the switch, which would otherwise toggle the row a second time. */}
      <Pressable accessible={false} tabIndex={-1}>
        <Switch
          {...getPlatformSwitchProps(label)}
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
