import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PRESS_SPRING } from '@/constants/layout';

const ACTIVATION_DISTANCE = 12;
const CLOSING_DISTANCE = 80;

/** The sheet always springs back, because `onClose` may ask a question instead of closing it. */
export function useDragToClose(onClose: () => void): {
  gesture: PanGesture;
  dragStyle: AnimatedStyle<ViewStyle>;
} {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: Math.max(0, offset.get()) }] }));
  const gesture = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => offset.set(translationY))
    .onEnd(({ translationY }, wasReleased) => {
      offset.set(withSpring(0, PRESS_SPRING));
      if (wasReleased && translationY > CLOSING_DISTANCE) scheduleOnRN(onClose);
    });

  return { gesture, dragStyle };
}
