import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { colours, MEMBER_COLOURS, radii, sizes } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ChoicesRow } from './ChoicesRow';

const SWATCH_SIZE = 36;

interface ColourRowProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** The member colour field of a react-hook-form form. */
export function ColourRow<Values extends FieldValues, Output>(
  props: ColourRowProps<Values, Output>,
): ReactElement {
  const { field, fieldState } = useController(props);
  return (
    <ChoicesRow label="Colour" role="radiogroup" error={fieldState.error?.message}>
      {MEMBER_COLOURS.map(({ name, value }) => (
        <Touchable
          key={value}
          role="radio"
          aria-label={name}
          aria-checked={value === field.value}
          onPress={() => field.onChange(value)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: value }]}>
            {value === field.value && <Icon name="checkmark" colour={colours.onFill} />}
          </View>
        </Touchable>
      ))}
    </ChoicesRow>
  );
}

const styles = StyleSheet.create({
  // The basis gives two even rows of five.
  target: {
    flexBasis: '16%',
    flexGrow: 1,
    minWidth: sizes.target,
    height: sizes.target,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
