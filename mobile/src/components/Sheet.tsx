import { useEffect, useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Animated, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHasColumns } from '../hooks/useHasColumns';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { colours, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { KeyboardInsetView } from './keyboard';
import { OverlayModal } from './OverlayModal';

const RISE_DISTANCE = 64;
const RISE_DURATION_MS = 160;

interface SheetProps {
  title: string;
  onClose: () => void;
}

/** In a browser a Pressable is focusable, so the modal's focus trap would stop on it. */
function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  if (Platform.OS === 'web') return <View {...{ onClick: onPress }} style={StyleSheet.absoluteFill} />;
  return <Pressable aria-hidden accessible={false} onPress={onPress} style={StyleSheet.absoluteFill} />;
}

/** Open while mounted. iOS presents one modal at a time, so close a sheet before opening a dialog. */
export function Sheet({ title, onClose, children }: PropsWithChildren<SheetProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const isCentred = useHasColumns();
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : RISE_DISTANCE));

  useLayoutEffect(() => {
    // A field that kept the focus would cost the sheet its first tap, and reopen the keyboard afterwards.
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: RISE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [offset]);

  return (
    <OverlayModal aria-label={title} onRequestClose={onClose}>
      <KeyboardInsetView
        style={[
          styles.backdrop,
          isCentred && styles.centredBackdrop,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + spacing.md, transform: [{ translateY: offset }] },
            isCentred && styles.centredSheet,
          ]}
        >
          <View style={styles.header}>
            <AppText variant="header" headingLevel={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" colour={colours.secondaryText} onPress={onClose} />
          </View>
          {children}
        </Animated.View>
        <Scrim onPress={onClose} />
      </KeyboardInsetView>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colours.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colours.surface,
  },
  centredBackdrop: { justifyContent: 'center' },
  centredSheet: {
    maxWidth: sizes.narrowContentWidth,
    marginBottom: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  title: { flex: 1 },
});
