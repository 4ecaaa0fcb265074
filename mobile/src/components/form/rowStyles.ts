import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.formRow,
    paddingHorizontal: spacing.md,
  },
  /** A label above its content. */
  stackedRow: { paddingHorizontal: spacing.md, paddingTop: 12, paddingBottom: spacing.sm, gap: spacing.xs },
  wrappingContent: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
