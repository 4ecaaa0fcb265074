import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { colours, sizes } from '../../theme';

// Without touchAction, a browser takes the touch for scrolling.
const BROWSER_STYLE = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;

interface DragHandleProps {
  label: string;
  onDragStart: () => void;
}

/** Not focusable: keyboards and screen readers reorder with the edit sheet's buttons. */
export function DragHandle({ label, onDragStart }: DragHandleProps): ReactElement {
  const icon = <Icon name="reorder-three" size={24} colour={colours.secondaryText} />;
  return Platform.OS === 'web' ? (
    <View role="img" aria-label={label} onPointerDown={onDragStart} style={styles.handle}>
      {icon}
    </View>
  ) : (
    <Pressable aria-hidden accessible={false} onPressIn={onDragStart} style={styles.handle}>
      {icon}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    ...(Platform.OS === 'web' && BROWSER_STYLE),
  },
});
