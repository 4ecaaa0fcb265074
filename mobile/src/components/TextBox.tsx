import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colours, radii, sizes, spacing, typography } from '../theme';

export interface TextBoxProps extends TextInputProps {
  label: string;
  /** Without a border or background, for use inside a form row or a card. */
  isBorderless?: boolean;
  /** For quick-add fields. */
  keepsFocusOnSubmit?: boolean;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  isBorderless = false,
  keepsFocusOnSubmit = false,
  style,
  ...props
}: TextBoxProps): ReactElement {
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colours.secondaryText}
      cursorColor={colours.primary}
      // react-native-web reads only blurOnSubmit.
      {...(keepsFocusOnSubmit && { submitBehavior: 'submit', blurOnSubmit: false })}
      {...props}
      style={[styles.input, !isBorderless && styles.box, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.field,
    color: colours.text,
    minHeight: sizes.target,
    minWidth: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.segment,
  },
  box: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
});
