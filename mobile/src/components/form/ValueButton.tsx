import type { ReactElement } from 'react';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { rowStyles } from './rowStyles';

interface ValueButtonProps {
  label: string;
  text: string;
  onPress: () => void;
}

/** Shows a compact value in an InputsRow, and opens its picker. */
export function ValueButton({ label, text, onPress }: ValueButtonProps): ReactElement {
  return (
    <Touchable aria-label={`${label}, ${text}`} onPress={onPress} style={rowStyles.valueBox}>
      <AppText variant="field">{text}</AppText>
    </Touchable>
  );
}
