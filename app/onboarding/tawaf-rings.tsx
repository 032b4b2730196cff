import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '@/hooks/use-appearance';

/** Radii in a view box that runs from -100 to 100. */
const RING_RADII = [52, 61, 70, 79, 88, 97];
const DOT_SPACING = 6.5;

/** Rings of dots, like pilgrims around the Kaaba, centred behind the parent. They fade out above and below. */
export function TawafRings({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width={size} height={size} viewBox="-100 -100 200 200" style={styles.drawing}>
        <Defs>
          <LinearGradient id="ring-fade" gradientUnits="userSpaceOnUse" x1={0} y1={-85} x2={0} y2={55}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0} />
            <Stop offset={0.55} stopColor={colors.accent} stopOpacity={0.8} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {RING_RADII.map((radius, ringIndex) => {
          const circumference = 2 * Math.PI * radius;
          // A whole number of dots leaves no seam where the ring closes.
          const dotPitch = circumference / Math.round(circumference / DOT_SPACING);
          return (
            <Circle
              key={radius}
              r={radius}
              fill="none"
              stroke="url(#ring-fade)"
              strokeWidth={2.2}
              strokeLinecap="round"
              strokeDasharray={[0.1, dotPitch - 0.1]}
              opacity={1 - ringIndex / RING_RADII.length}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  drawing: { flexShrink: 0 },
});
