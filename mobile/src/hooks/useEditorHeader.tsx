import { useIsFocused, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { confirmAction } from '../components/dialogs';
import { HeaderActions } from '../components/HeaderActions';
import { IconButton } from '../components/IconButton';
import { ignoreRepeatedClick } from '../lib/doubleTaps';
import { useBrowserBack } from '../navigation/browserBack';
import { colours } from '../theme';
import { useUnloadWarning } from './useUnloadWarning';

interface EditorHeaderOptions {
  title?: string;
  accent?: string;
  /** While true, leaving the screen asks first. */
  isDirty: boolean;
  isSaving?: boolean;
  onSave: () => void;
}

/** Gives an editor its cross and tick. Returns a function that closes the editor without asking. */
export function useEditorHeader({
  title,
  accent = colours.primary,
  isDirty,
  isSaving,
  onSave,
}: EditorHeaderOptions): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isClosing = useRef(false);
  const latestOnSave = useRef(onSave);

  useLayoutEffect(() => {
    latestOnSave.current = onSave;
  });

  useLayoutEffect(() => {
    // A second tap during the closing transition must not save a second record.
    const handleSave = (): void => (isClosing.current ? undefined : latestOnSave.current());
    navigation.setOptions({
      ...(title !== undefined && { title }),
      headerLeft: () => (
        <HeaderActions>
          <IconButton icon="close" label="Cancel" onPress={() => navigation.goBack()} />
        </HeaderActions>
      ),
      headerRight: () => (
        <HeaderActions>
          <IconButton icon="checkmark" label="Save" fill={accent} isBusy={isSaving} onPress={handleSave} />
        </HeaderActions>
      ),
    });
  }, [navigation, title, accent, isSaving]);

  useUnloadWarning(isDirty);
  // React Navigation cannot restore the address for history entries from before a reload.
  useBrowserBack(() => navigation.goBack(), isDirty && isFocused);
  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isClosing.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    // The user can leave while a request is in flight, and goBack would then close another screen.
    if (isClosing.current || !navigation.isFocused()) return;
    isClosing.current = true;
    // A browser swaps screens with no transition, so a double tap would press the screen behind.
    ignoreRepeatedClick();
    navigation.goBack();
  };
}
