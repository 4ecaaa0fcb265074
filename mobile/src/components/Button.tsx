import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colours, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  /** colours.error makes a destructive button. */
  accent?: string;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  accent = colours.primary,
  icon,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const contentColour = variant === 'filled' ? colours.onFill : accent;
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy || isDisabled}
      aria-label={label}
      aria-busy={isBusy}
      style={[
        styles.button,
        variant === 'filled' && { backgroundColor: accent },
        variant === 'outlined' && { borderColor: accent },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={contentColour} aria-label="In progress" />}
      {icon && !isBusy && <Icon name={icon} size={20} colour={contentColour} />}
      <AppText variant="row" colour={contentColour} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
