import type { ReactElement } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { TextBox, type TextBoxProps } from './TextBox';

// Safari reports the key that ends a composition only by this code.
const COMPOSITION_KEY_CODE = 229;

interface WrappingTextBoxProps extends Omit<TextBoxProps, 'onSubmitEditing' | 'keepsFocusOnSubmit'> {
  onSubmit: () => void;
}

/** react-native-web ignores submitBehavior, and submits a multiline field only by also blurring it. */
function getBrowserProps(onSubmit: () => void): object {
  return {
    rows: 1,
    // A browser puts the caret before any initial text, where a phone puts it after.
    onFocus: ({ target }: { target: HTMLTextAreaElement }) => {
      if (target.selectionEnd === 0) target.setSelectionRange(target.value.length, target.value.length);
    },
    onKeyPress: (event: TextInputKeyPressEvent) => {
      const { key, isComposing, keyCode } = event.nativeEvent as unknown as KeyboardEvent;
      if (key !== 'Enter' || isComposing || keyCode === COMPOSITION_KEY_CODE) return;
      event.preventDefault();
      onSubmit();
    },
  };
}

/** A field that grows with its text and keeps pasted line breaks. Return calls onSubmit and keeps the focus. */
export function WrappingTextBox({ onSubmit, style, ...props }: WrappingTextBoxProps): ReactElement {
  return (
    <TextBox
      multiline
      submitBehavior="submit"
      autoComplete="off"
      onSubmitEditing={onSubmit}
      {...(Platform.OS === 'web' && getBrowserProps(onSubmit))}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    paddingTop: 13,
    paddingBottom: 13,
    textAlignVertical: 'center',
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
});
