import { useLayoutEffect, useRef, type ReactElement } from "react";
import { Gesture, GestureDetector, PointerType } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** In points. A touch that starts within the edge belongs to the system's back gesture. */
const BACK_GESTURE_EDGE = 24;
const SWIPE_DISTANCE = 56;
const SLIDE_DISTANCE = 96;
const DRAG_FACTOR = 0.6;
const SLIDE_TIMING = { duration: 200 };

interface SwipeableReplyProps {
  activeSwipe: number;
  isEnabled: boolean;
  onSwipe: (step: 1 | -1) => void;
  children: ReactElement;
}

/** Reports horizontal swipes, and slides its content in when `activeSwipe` changes. */
export function SwipeableReply(props: SwipeableReplyProps): ReactElement {
  const { activeSwipe, isEnabled, onSwipe, children } = props;
  const offset = useSharedValue(0);
  const shownSwipe = useRef(activeSwipe);
  const slideStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.min(Math.abs(offset.get()) / SLIDE_DISTANCE, 1) * 0.6,
    transform: [{ translateX: offset.get() }]
  }));

  useLayoutEffect(() => {
    const direction = Math.sign(activeSwipe - shownSwipe.current);
    shownSwipe.current = activeSwipe;
    if (direction === 0) return;
    offset.set(direction * SLIDE_DISTANCE);
    offset.set(withTiming(0, SLIDE_TIMING));
  }, [activeSwipe, offset]);

  // A mouse drag selects text instead.
  const pan = Gesture.Pan()
    .withTestId("reply-swipe")
    .enabled(isEnabled)
    .hitSlop({ left: -BACK_GESTURE_EDGE })
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX, pointerType }) => {
      if (pointerType !== PointerType.MOUSE) offset.set(translationX * DRAG_FACTOR);
    })
    .onEnd(({ translationX, pointerType }, isCompleted) => {
      offset.set(withTiming(0, SLIDE_TIMING));
      const isSwipe = pointerType !== PointerType.MOUSE && Math.abs(translationX) >= SWIPE_DISTANCE;
      if (isCompleted && isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y" userSelect="text">
      <Animated.View style={slideStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
