import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/use-appearance';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

// Lengths are in the units of the 100 by 100 view box.
const STROKE_WIDTH = 5;
const RING_RADIUS = 50 - STROKE_WIDTH / 2;
const DISC_RADIUS = 41;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const TRANSITION = { duration: 160 };

/** Fills its parent, which must be square. `fraction` runs from 0 to 1, clockwise from the top. */
export function ProgressRing({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const shownFraction = useSharedValue(fraction);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - shownFraction.get()) }));

  useEffect(() => shownFraction.set(withTiming(fraction, TRANSITION)), [shownFraction, fraction]);

  const ring = { cx: 50, cy: 50, r: RING_RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill} aria-hidden>
      <Circle cx={50} cy={50} r={DISC_RADIUS} fill={colors.card} />
      <Circle {...ring} stroke={colors.track} />
      <AnimatedCircle
        {...ring}
        animatedProps={arcProps}
        stroke={fraction > 0 ? colors.accent : 'none'}
        strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
        strokeLinecap="round"
        transform="rotate(-90 50 50)"
      />
    </Svg>
  );
}
