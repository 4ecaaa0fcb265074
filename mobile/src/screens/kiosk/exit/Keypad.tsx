import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { colours, radii, sizes, spacing } from '../../../theme';

const ICON_SIZE = 32;

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
  onSubmit: () => void;
}

export function Keypad({ isDisabled, onDigit, onDelete, onSubmit }: KeypadProps): ReactElement {
  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable key={digit} disabled={isDisabled} onPress={() => onDigit(digit)} style={styles.key}>
        <AppText variant="kioskTitle">{digit}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.keys}>
      {[...'123456789'].map(renderDigit)}
      <Touchable aria-label="Delete digit" disabled={isDisabled} onPress={onDelete} style={styles.key}>
        <Icon name="backspace-outline" size={ICON_SIZE} />
      </Touchable>
      {renderDigit('0')}
      <Touchable
        aria-label="Unlock"
        disabled={isDisabled}
        onPress={onSubmit}
        style={[styles.key, styles.submitKey]}
      >
        <Icon name="arrow-forward" size={ICON_SIZE} colour={colours.onFill} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  key: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.kioskTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colours.border,
  },
  submitKey: { backgroundColor: colours.primary },
});
