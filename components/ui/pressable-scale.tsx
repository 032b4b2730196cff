import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { DISABLED_OPACITY, PRESS_SPRING } from '@/constants/layout';
import { useAppDispatch } from '@/hooks/use-store';
import { triggerHaptic } from '@/store/device/device-thunks';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;

export type PressableScaleProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** False for a control whose action triggers a haptic event of its own. */
  hasPressHaptic?: boolean;
};

/** The base of every control: a spring and a haptic on press. Reanimated honours the reduced-motion setting. */
export function PressableScale({
  hasPressHaptic = true,
  onPress,

  style,
  ...pressableProps
}: PressableScaleProps): ReactElement {
  const dispatch = useAppDispatch();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      style={[style, pressableProps.disabled && styles.disabled, animatedStyle]}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      onPress={(event) => {
        if (hasPressHaptic) dispatch(triggerHaptic('press'));
        onPress?.(event);
      }}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
});
