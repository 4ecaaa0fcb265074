import { useState, type ReactElement, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colours, radii, spacing } from '../../../theme';

// A row's own padding can be cut off without hiding anything.
const OVERFLOW_TOLERANCE = spacing.md;
const SCROLL_THROTTLE_MS = 100;

/** Marks content below its edge with a chevron, because a touch screen shows no scroll bar at rest. */
export function PanelScrollView({
  onLayout,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  return (
    <>
      <ScrollView
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onLayout={(event) => {
          setViewportHeight(event.nativeEvent.layout.height);
          onLayout?.(event);
        }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setScrollOffset(nativeEvent.contentOffset.y)}
        {...props}
      />
      {contentHeight - viewportHeight - scrollOffset > OVERFLOW_TOLERANCE && (
        <View style={styles.anchor}>
          <View style={styles.marker}>
            <Icon name="chevron-down" size={20} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  anchor: { alignItems: 'center' },
  marker: {
    position: 'absolute',
    bottom: -spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colours.border,
  },
});
