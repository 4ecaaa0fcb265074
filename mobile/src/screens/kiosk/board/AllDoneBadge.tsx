import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useReducedMotion } from '../../../hooks/useReducedMotion';
import { colours, radii, sizes, spacing } from '../../../theme';

const INITIAL_SCALE = 0.4;

export function AllDoneBadge({ accent }: { accent: string }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : INITIAL_SCALE));

  useEffect(() => {
    const animation = Animated.spring(scale, {
      toValue: 1,
      speed: 6,
      bounciness: 16,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <Animated.View style={[styles.badge, { backgroundColor: accent, transform: [{ scale }] }]}>
      <Icon name="sparkles" size={sizes.kioskText} colour={colours.onFill} />
      <AppText variant="kioskLabel" colour={colours.onFill}>
        All done!
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.segment,
  },
});
