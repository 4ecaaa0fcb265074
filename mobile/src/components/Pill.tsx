import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, fonts, radii, sizes, spacing, typography } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface PillProps {
  label: string;
  onPress: () => void;
  /** checkbox for one of several independent choices, radio for one of a set, button for a suggestion. */
  role?: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  accent?: string;
  leading?: ReactNode;
  accessibilityLabel?: string;
  /** The kiosk's size. */
  isLarge?: boolean;
  /** As narrow as a touch target, so that seven fit one line. */
  isCompact?: boolean;
}

export function Pill({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  accent = colours.primary,
  leading,
  accessibilityLabel = label,
  isLarge = false,
  isCompact = false,
}: PillProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          isLarge && styles.largePill,
          isCompact && styles.compactPill,
          Boolean(leading) && styles.withLeading,
          isSelected && { backgroundColor: accent },
        ]}
      >
        {leading}
        <AppText
          numberOfLines={1}
          colour={isSelected ? colours.onFill : colours.text}
          style={[styles.label, isLarge && styles.largeLabel, isCompact && styles.compactLabel]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: '100%',
    paddingVertical: 2,
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colours.border,
  },
  largePill: { minHeight: sizes.kioskTarget, paddingHorizontal: spacing.lg },
  largeLabel: { fontSize: sizes.kioskText },
  compactPill: { marginHorizontal: 2, paddingHorizontal: spacing.xs, minHeight: 40 },
  compactLabel: { fontSize: typography.detail.fontSize },
  withLeading: { paddingLeft: 6 },
  label: { flexShrink: 1, fontFamily: fonts.semiBold },
});
