import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

interface KeyEvent {
  key: string;
  repeat: boolean;
  preventDefault: () => void;
}

/** react-native-web activates only buttons with the space bar, but checkboxes, radios and tabs need it too. */
function getSpaceKeyProps(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

/** The base of everything tappable. It dims while pressed or disabled. */
export function Touchable({ style, role = 'button', onPress, ...props }: TouchableProps): ReactElement {
  const needsSpaceKey = Platform.OS === 'web' && role !== 'button' && !props.disabled;
  return (
    <Pressable
      role={role}
      onPress={onPress && (() => onPress())}
      {...(needsSpaceKey && onPress && getSpaceKeyProps(onPress))}
      {...props}
      style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.6 } });
