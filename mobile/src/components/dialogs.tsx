import { useDeferredValue, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { ignoreRepeatedClick, isRepeatedPhoneTap } from '../lib/doubleTaps';
import { colours, spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DialogText {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface ChoiceRequest<Value> extends DialogText {
  choices: { value: Value; label: string; isDestructive?: boolean }[];
}

interface OpenDialog extends ChoiceRequest<unknown> {
  openedAtMs: number;
  resolve: (value: unknown) => void;
}

const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

function closeDialog(value: unknown): void {
  const { dialog } = useDialogStore.getState();
  useDialogStore.setState({ dialog: null });
  dialog?.resolve(value);
}

export function dismissDialog(): void {
  closeDialog(null);
}

/** Resolves to the chosen value, or to null if the sheet is dismissed. */
export function requestChoice<const Value>(request: ChoiceRequest<Value>): Promise<Value | null> {
  dismissDialog();
  // A choice can open under the finger, and a double tap on "Delete" must not confirm it.
  ignoreRepeatedClick();
  return new Promise((resolve) => {
    useDialogStore.setState({
      dialog: { ...request, openedAtMs: Date.now(), resolve: (value) => resolve(value as Value | null) },
    });
  });
}

export async function confirmAction({
  confirmLabel,
  isDestructive,
  ...text
}: DialogText & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  return (
    (await requestChoice({ ...text, choices: [{ value: true, label: confirmLabel, isDestructive }] })) ??
    false
  );
}

export function DialogHost(): ReactElement | null {
  const openDialog = useDialogStore((state) => state.dialog);
  // A dialog that directly follows another reuses its sheet, because iOS can refuse to present a modal
  // while it dismisses one.
  const previousDialog = useDeferredValue(openDialog);
  const dialog = openDialog ?? (Platform.OS === 'ios' ? previousDialog : null);
  if (!dialog) return null;
  return (
    <Sheet title={dialog.title} onClose={dismissDialog}>
      <ScrollView contentContainerStyle={styles.content}>
        {dialog.message !== undefined && (
          <AppText isSecondary style={styles.message}>
            {dialog.message}
          </AppText>
        )}
        {dialog.choices.map(({ value, label, isDestructive }) => (
          <Button
            key={label}
            label={label}
            variant={dialog.choices.length === 1 ? 'filled' : 'outlined'}
            accent={isDestructive ? colours.error : colours.primary}
            onPress={() => {
              if (!isRepeatedPhoneTap(dialog.openedAtMs)) closeDialog(value);
            }}
          />
        ))}
        <Button
          label={dialog.cancelLabel ?? 'Cancel'}
          variant="text"
          accent={colours.text}
          onPress={dismissDialog}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm }, message: { marginBottom: spacing.sm } });
