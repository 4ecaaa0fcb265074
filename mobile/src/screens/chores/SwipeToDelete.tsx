import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colours, sizes, spacing } from '../../theme';

const ACTIVATION_DISTANCE = 12;
const DELETE_DISTANCE = 110;
const SLIDE_TIMING = { duration: 140 };

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** The content must ignore presses while isSwiping, because a browser reports a mouse swipe as a press too. */
  children: (isSwiping: boolean) => ReactElement;
}

/** Calls onDelete when its content is dragged left past DELETE_DISTANCE and released. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const offset = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // Uses a timer because withTiming completes at once when offset is already 0, before the press is reported.
  const cancelSwipe = useCallback(() => {
    setTimeout(() => setIsSwiping(false), SLIDE_TIMING.duration);
  }, []);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        // A drag to the right belongs to the system's back gesture, and a vertical one to the list.
        .activeOffsetX(-ACTIVATION_DISTANCE)
        .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onStart(() => scheduleOnRN(setIsSwiping, true))
        .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
        .onEnd(({ translationX }, wasReleased) => {
          if (wasReleased && translationX <= -DELETE_DISTANCE) {
            offset.set(withTiming(-sizes.contentWidth, SLIDE_TIMING, () => scheduleOnRN(onDelete)));
          } else {
            offset.set(withTiming(0, SLIDE_TIMING));
            scheduleOnRN(cancelSwipe);
          }
        }),
    [offset, onDelete, cancelSwipe],
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        {isSwiping && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.underlay]}>
            <Icon name="trash" size={20} colour={colours.onFill} />
            <AppText variant="row" colour={colours.onFill}>
              Delete
            </AppText>
          </View>
        )}
        <Animated.View style={[styles.content, slideStyle]}>{children(isSwiping)}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  underlay: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.md,
    backgroundColor: colours.error,
  },
  content: { backgroundColor: colours.surface },
});
