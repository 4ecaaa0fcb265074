import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { colours, spacing } from '../../theme';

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
      <ProgressBar fraction={fraction} colour={colours.primary} />
      <AppText variant="detail" isSecondary style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm, textAlign: 'center' },
});
