import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { colours, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const PRESSED_SCALE = 0.7;

interface TickRowProps {
  label: string;
  isChecked: boolean;
  onToggle: () => void;
  accent: string;
  tickSize?: number;
  style?: StyleProp<ViewStyle>;
}

/** A round checkbox followed by `children`. The whole row toggles it. */
export function TickRow({
  label,
  isChecked,
  onToggle,
  accent,
  tickSize = 26,
  style,
  children,
}: PropsWithChildren<TickRowProps>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));

  function handlePress(): void {
    onToggle();
    // Rejects on a device without a vibration motor.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    if (isMotionReduced) return;
    scale.setValue(PRESSED_SCALE);
    Animated.spring(scale, {
      toValue: 1,
      speed: 30,
      bounciness: 14,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.row, style]}
    >
      <Animated.View
        style={[
          styles.tick,
          { width: tickSize, height: tickSize, borderColor: accent, transform: [{ scale }] },
          isChecked && { backgroundColor: accent },
        ]}
      >
        {isChecked && <Icon name="checkmark-sharp" size={tickSize * 0.7} colour={colours.onFill} />}
      </Animated.View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    minHeight: sizes.target,
    minWidth: sizes.target,
    borderRadius: radii.segment,
  },
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
  },
});
