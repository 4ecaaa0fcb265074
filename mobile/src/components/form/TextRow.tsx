import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Pressable, StyleSheet, View, type TextInput } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { TextBox, type TextBoxProps } from '../TextBox';
import { ErrorText } from './ErrorText';
import { rowStyles } from './rowStyles';

interface TextRowProps<Values extends FieldValues, Output> extends Omit<TextBoxProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field of a react-hook-form form, with its label and its error. A multiline one stacks them. */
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
  const inputRef = useRef<TextInput>(null);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(registerInput, () => ({ focus: focusInput }), []);

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <View>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={focusInput}
        style={props.multiline ? rowStyles.stackedRow : [rowStyles.row, styles.inlineRow]}
      >
        <AppText variant="field">{props.label}</AppText>
        <TextBox
          {...props}
          isBare
          ref={inputRef}
          value={value ?? ''}
          onChangeText={handleChangeText}
          onBlur={onBlur}
          style={[props.multiline ? styles.multilineInput : styles.inlineInput, props.style]}
        />
      </Pressable>
      <ErrorText message={fieldState.error?.message} style={rowStyles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  inlineRow: { flexWrap: 'wrap', paddingVertical: 2 },
  inlineInput: { flexGrow: 1, flexBasis: 110, marginRight: -spacing.sm, textAlign: 'right' },
  multilineInput: {
    minHeight: 72,
    marginHorizontal: -spacing.sm,
    paddingVertical: spacing.sm,
    textAlignVertical: 'top',
  },
});
