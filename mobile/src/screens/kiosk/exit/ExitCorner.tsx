import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { Icon } from '../../../components/Icon';
import { showToast } from '../../../components/toasts';
import { colours, radii, sizes, spacing } from '../../../theme';

export const EXIT_CORNER_SIZE = sizes.kioskTarget + spacing.md;

/** In a browser, `detail` counts a pointer's clicks, so it is 0 for a keyboard or a screen reader. */
function isPointerPress({ nativeEvent }: GestureResponderEvent): boolean {
  return Platform.OS !== 'web' || (nativeEvent as unknown as UIEvent).detail > 0;
}

/** Calls onOpen on a long press, or on a plain activation by keyboard or screen reader. */
export function ExitCorner({ onOpen }: { onOpen: () => void }): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (isPointerPress(event)) showToast('Hold the lock to leave the kiosk');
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
      style={({ pressed }) => [styles.corner, pressed && styles.pressed]}
    >
      <Icon name="lock-closed-outline" size={sizes.kioskText} colour={colours.quietText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: EXIT_CORNER_SIZE,
    height: EXIT_CORNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomLeftRadius: radii.card,
  },
  pressed: { backgroundColor: colours.border },
});
