import { StyleSheet } from 'react-native';
import { colours, radii, sizes, spacing } from '../../theme';

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.formRow,
    paddingHorizontal: spacing.md,
  },
  /** A label above its content. */
  stackedRow: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.row,
    paddingBottom: spacing.sm,
    gap: spacing.xs,
  },
  wrappingContent: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  /** A compact value in an InputsRow, such as a date. */
  valueBox: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.row,
    borderRadius: radii.segment,
    backgroundColor: colours.border,
  },
  error: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
