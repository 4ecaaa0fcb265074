import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colours, radii, sizes } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Draws the icon on a disc of this colour, for a screen's main action. */
  fill?: string;
  colour?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  fill,
  colour = fill ? colours.onFill : colours.text,
  isBusy,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isBusy || isDisabled} style={styles.target}>
      <View style={[styles.disc, { backgroundColor: fill }]}>
        {isBusy ? (
          <ActivityIndicator color={colour} aria-label="In progress" />
        ) : (
          <Icon name={icon} size={fill ? 22 : 24} colour={colour} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.target,
    height: sizes.target,
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 34, height: 34, borderRadius: radii.round, alignItems: 'center', justifyContent: 'center' },
});
