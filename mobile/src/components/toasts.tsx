import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colours, radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { KeyboardInsetView } from './keyboard';

const TOAST_DURATION_MS = 4000;
const UNDO_DURATION_MS = 8000;

interface Toast {
  message: string;
  onUndo?: () => void;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces any visible toast. With onUndo it offers Undo. */
export function showToast(message: string, onUndo?: () => void): void {
  useToastStore.setState({ toast: { message, onUndo } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

function undoToast(): void {
  const { toast } = useToastStore.getState();
  dismissToast();
  toast?.onUndo?.();
}

/** Undo is last in the tab order, so it has a shortcut. A field keeps the shortcut for its own text. */
function handleUndoShortcut(event: KeyboardEvent): void {
  const isShortcut = event.key === 'z' && (event.ctrlKey || event.metaKey) && !event.shiftKey;
  if (!isShortcut || document.activeElement?.matches('input, textarea')) return;
  event.preventDefault();
  undoToast();
}

export function ToastHost(): ReactElement {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(dismissToast, toast.onUndo ? UNDO_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  useEffect(() => {
    if (Platform.OS !== 'web' || !toast?.onUndo) return undefined;
    window.addEventListener('keydown', handleUndoShortcut);
    return () => window.removeEventListener('keydown', handleUndoShortcut);
  }, [toast]);

  return (
    <KeyboardInsetView role="status" style={[StyleSheet.absoluteFill, styles.overlay]}>
      {toast && (
        <View style={[styles.toast, { marginBottom: insets.bottom + spacing.md }]}>
          <AppText colour={colours.onFill} numberOfLines={3} style={styles.message}>
            {toast.message}
          </AppText>
          {toast.onUndo && (
            <Button
              label="Undo"
              variant="text"
              accent={colours.onFill}
              onPress={undoToast}
              style={styles.undo}
            />
          )}
        </View>
      )}
    </KeyboardInsetView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth - 2 * spacing.md,
    borderRadius: radii.control,
    backgroundColor: colours.text,
  },
  // A browser's focus ring is otherwise the toast's own colour.
  undo: { outlineColor: colours.onFill },
  message: { flex: 1, margin: spacing.md },
});
