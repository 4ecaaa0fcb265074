import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

export function HeaderActions({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  // Native headers add their own margins.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: Platform.OS === 'web' ? spacing.sm : 0,
  },
});
