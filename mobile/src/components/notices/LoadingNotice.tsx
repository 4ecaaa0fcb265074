import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colours, spacing } from '../../theme';

export function LoadingNotice(): ReactElement {
  return (
    <ActivityIndicator size="large" color={colours.primary} aria-label="Loading" style={styles.indicator} />
  );
}

const styles = StyleSheet.create({ indicator: { padding: spacing.xl } });
