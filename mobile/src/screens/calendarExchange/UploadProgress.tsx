import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { colours, radii, spacing } from '../../theme';

interface UploadProgressProps {
  /** From 0 to 1. */
  fraction: number;
  /** Shown once everything is sent, while the server works. */
  waitingLabel: string;
}

export function UploadProgress({ fraction, waitingLabel }: UploadProgressProps): ReactElement {
  const percent = Math.round(fraction * 100);
  const label = percent < 100 ? `Sending the file… ${percent}%` : waitingLabel;
  return (
    <View role="progressbar" aria-label={label} aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent}>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <AppText variant="detail" isQuiet style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.round, backgroundColor: colours.border, overflow: 'hidden' },
  fill: { height: spacing.sm, backgroundColor: colours.primary },
  label: { marginTop: spacing.sm, textAlign: 'center' },
});
