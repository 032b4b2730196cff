import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

type DialMarkerProps = {
  headingDegrees: SharedValue<number>;
  bearingDegrees: number;
  /** The distance from the dial's centre, in points. */
  radius: number;
  children: ReactNode;
};

/** Carries `children` around the dial at `bearingDegrees`, and keeps them upright. */
export function DialMarker({
  headingDegrees,
  bearingDegrees,
  radius,
  children,
}: DialMarkerProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const screenDegrees = bearingDegrees - headingDegrees.get();
    return {
      transform: [
        { rotate: `${screenDegrees}deg` },
        { translateY: -radius },
        { rotate: `${-screenDegrees}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.marker, animatedStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
