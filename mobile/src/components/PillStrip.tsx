import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getArrowKeyProps } from '../lib/arrowKeys';
import { spacing } from '../theme';

interface PillStripProps {
  label: string;
  role?: 'group' | 'radiogroup';
}

/** One line of pills that scrolls sideways, for filters and suggestions. */
export function PillStrip({
  label,
  role = 'group',
  children,
}: PropsWithChildren<PillStripProps>): ReactElement {
  return (
    <ScrollView
      horizontal
      role={role}
      aria-label={label}
      {...getArrowKeyProps()}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

// The strip reaches through its parent's padding, so that pills scroll off at the edge.
const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
