import { limitEdit, type TextSelection } from '@fridgeside/shared/textEdits';
import { removeUnstorableCharacters, splitLines } from '@fridgeside/shared/text';
import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

type LimitedInputProps = Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;

/** Props for a one-paragraph field that stops at maxLength grapheme clusters. The maxLength prop counts code units. */
export function useLengthLimit(
  value: string,
  onChange: (text: string) => void,
  maxLength: number,
): LimitedInputProps {
  const latestSelection = useRef<TextSelection>(undefined);
  // Set after a truncated edit, which would otherwise leave the caret at the end of the text.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();
  return {
    value,
    selection: forcedSelection,
    onSelectionChange: (event) => {
      latestSelection.current = event.nativeEvent.selection;
      setForcedSelection(undefined);
    },
    onChangeText: (input) => {
      const editedText = splitLines(removeUnstorableCharacters(input)).join(' ');
      const { text, caretIndex } = limitEdit(value, editedText, maxLength, latestSelection.current);
      setForcedSelection(text === input ? undefined : { start: caretIndex, end: caretIndex });
      if (text !== value) onChange(text);
    },
  };
}
