import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Icon } from '../../../components/Icon';
import { colours, radii, spacing } from '../../../theme';
import { IdleContext } from './idleContext';

// A row's own padding can be cut off without hiding anything.
const OVERFLOW_TOLERANCE = spacing.md;
const SCROLL_THROTTLE_MS = 100;

interface PanelScrollViewProps extends ScrollViewProps {
  /** The scroll offset at the start, and again whenever the dashboard is idle. */
  defaultOffset?: number;
}

/** Marks content below its edge with a chevron, because a touch screen shows no scroll bar at rest. */
export function PanelScrollView({
  defaultOffset = 0,
  onLayout,
  ...props
}: PanelScrollViewProps): ReactElement {
  const isIdle = use(IdleContext);
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: defaultOffset, animated: false });
  }, [defaultOffset]);

  useEffect(() => {
    if (isIdle) scrollRef.current?.scrollTo({ y: defaultOffset, animated: false });
  }, [isIdle, defaultOffset, contentHeight, viewportHeight]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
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
  anchor: { alignItems: 'flex-end' },
  marker: {
    position: 'absolute',
    bottom: 0,
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.border,
  },
});
