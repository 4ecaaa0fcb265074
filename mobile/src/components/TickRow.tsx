import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Easing, Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { colours, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const PRESSED_SCALE = 0.7;
const SCALE_ANIMATION = {
  toValue: 1,
  duration: 200,
  easing: Easing.out(Easing.back(3)),
  useNativeDriver: Platform.OS !== 'web',
  // A list renders no further rows while an interaction lasts.
  isInteraction: false,
};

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
  // Null until the first press, because an animated view is slower to mount and most rows are never pressed.
  const [scale, setScale] = useState<Animated.Value | null>(null);
  const TickView = scale ? Animated.View : View;

  useEffect(() => {
    if (scale) Animated.timing(scale, SCALE_ANIMATION).start();
  }, [scale]);

  function handlePress(): void {
    onToggle();
    // Rejects on a device without a vibration motor.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
    if (!isMotionReduced) setScale(new Animated.Value(PRESSED_SCALE));
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={handlePress}
      style={[styles.row, style]}
    >
      <TickView
        style={[
          styles.tick,
          { width: tickSize, height: tickSize, borderColor: accent },
          scale && { transform: [{ scale }] },
          isChecked && { backgroundColor: accent },
        ]}
      >
        {isChecked && <Icon name="checkmark-sharp" size={tickSize * 0.7} colour={colours.onFill} />}
      </TickView>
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
