import { StyleSheet } from 'react-native';
import { colours, radii, spacing } from '../../theme';

const baseStyle = {
  borderLeftWidth: StyleSheet.hairlineWidth,
  borderRightWidth: StyleSheet.hairlineWidth,
  borderColor: colours.border,
  backgroundColor: colours.surface,
};

/** A member's card, in slices, because a virtualized list renders its header, rows and footer separately. */
export const sectionStyles = StyleSheet.create({
  header: {
    ...baseStyle,
    gap: spacing.row,
    padding: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  row: { ...baseStyle, borderTopWidth: StyleSheet.hairlineWidth },
  footer: {
    ...baseStyle,
    minHeight: radii.card,
    marginBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
