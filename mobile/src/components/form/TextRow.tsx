import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Platform, Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { colours, fonts, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { TextBox, type TextBoxProps } from '../TextBox';
import { ErrorText } from './ErrorText';
import { rowStyles } from './rowStyles';

interface TextRowProps<Values extends FieldValues, Output> extends Omit<TextBoxProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form, between its label and its error. */
export function TextRow<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: TextRowProps<Values, Output>): ReactElement {
  const {
    field: { ref: registerInput, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const focusColour = fieldState.error ? colours.error : colours.primary;
  const inputRef = useRef<TextInput>(null);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(registerInput, () => ({ focus: focusInput }), []);

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  function handleBlur(): void {
    setIsFocused(false);
    onBlur();
  }

  return (
    <View>
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.row}>
        <AppText
          variant="detail"
          colour={isFocused ? focusColour : colours.secondaryText}
          style={styles.label}
        >
          {props.label}
        </AppText>
        <TextBox
          {...props}
          isBorderless
          ref={inputRef}
          value={value ?? ''}
          aria-invalid={fieldState.invalid}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multilineInput, props.style]}
        />
      </Pressable>
      <ErrorText message={fieldState.error?.message} style={rowStyles.error} />
      {isFocused && (
        <View style={[StyleSheet.absoluteFill, styles.focusRing, { borderColor: focusColour }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.row },
  // The field's own height leaves room above its text.
  label: { marginBottom: -spacing.sm, paddingHorizontal: spacing.md, fontFamily: fonts.semiBold },
  // The row's ring replaces a browser's outline.
  input: { paddingHorizontal: spacing.md, outlineWidth: 0 },
  multilineInput: {
    paddingTop: spacing.row,
    paddingBottom: spacing.row,
    textAlignVertical: 'top',
    ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
  },
  focusRing: { borderWidth: 2, borderRadius: radii.control - 1, pointerEvents: 'none' },
});
