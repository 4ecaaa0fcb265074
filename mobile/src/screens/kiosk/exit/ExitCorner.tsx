import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useExpiringState } from '../../../hooks/useExpiringState';
import { colours, radii, sizes, spacing } from '../../../theme';

export const EXIT_CORNER_SIZE = sizes.kioskTarget + spacing.md;
const HINT_DURATION_MS = 2500;

/** In a browser, `detail` counts a pointer's clicks, so it is 0 for a keyboard or a screen reader. */
function isPointerPress({ nativeEvent }: GestureResponderEvent): boolean {
  return Platform.OS !== 'web' || (nativeEvent as unknown as UIEvent).detail > 0;
}

/** Calls onOpen on a long press, or on a plain activation by keyboard or screen reader. */
export function ExitCorner({ onOpen }: { onOpen: () => void }): ReactElement {
  const [showsHint, setShowsHint] = useExpiringState(false, HINT_DURATION_MS);

  function handlePress(event: GestureResponderEvent): void {
    if (isPointerPress(event)) setShowsHint(true);
    else onOpen();
  }

  return (
    <Pressable
      role="button"
      aria-label="Leave kiosk"
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onOpen}
      onAccessibilityTap={onOpen}
      onLongPress={onOpen}
      onPress={handlePress}
      style={({ pressed }) => [styles.corner, (pressed || showsHint) && styles.pressed]}
    >
      {showsHint && <AppText variant="kioskBody">Hold to leave</AppText>}
      <Icon name="lock-closed-outline" size={sizes.kioskText} colour={colours.secondaryText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: (EXIT_CORNER_SIZE - sizes.kioskText) / 2,
    minWidth: EXIT_CORNER_SIZE,
    height: EXIT_CORNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: radii.card,
  },
  pressed: { backgroundColor: colours.border },
});
