import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-appearance';
import { getCirclePoint } from '@/lib/math/angles';

/** The drawings are `DIAL_VIEW_SIZE` units wide, with the origin at the centre. */
export const DIAL_VIEW_SIZE = 210;
export const DIAL_RADIUS = 88;

const VIEW_BOX = `${-DIAL_VIEW_SIZE / 2} ${-DIAL_VIEW_SIZE / 2} ${DIAL_VIEW_SIZE} ${DIAL_VIEW_SIZE}`;
const TICK_RADIUS = DIAL_RADIUS - 4;
const INNER_RADIUS = 44;
const STAR_HALF_WIDTH = INNER_RADIUS / Math.SQRT2;
const STAR_SQUARE = {
  x: -STAR_HALF_WIDTH,
  y: -STAR_HALF_WIDTH,
  width: 2 * STAR_HALF_WIDTH,
  height: 2 * STAR_HALF_WIDTH,
};

function createTickPath(stepDegrees: number, length: number): string {
  return Array.from({ length: 360 / stepDegrees }, (_, index) => {
    const { x, y } = getCirclePoint(1, index * stepDegrees);
    const formatPoint = (radius: number): string => `${(x * radius).toFixed(2)} ${(y * radius).toFixed(2)}`;
    return `M${formatPoint(TICK_RADIUS)}L${formatPoint(TICK_RADIUS - length)}`;
  }).join('');
}

const MINOR_TICKS = createTickPath(5, 4);
const MAJOR_TICKS = createTickPath(30, 8);

/** The fixed part: the disc, and the pointer that shows where the phone faces. */
export function DialFrame({ size, isFacing }: { size: number; isFacing: boolean }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      {isFacing && <Circle r={DIAL_RADIUS} fill="none" stroke={colors.accentSurface} strokeWidth={18} />}
      <Circle
        r={DIAL_RADIUS}
        fill={colors.card}
        stroke={isFacing ? colors.accent : colors.track}
        strokeWidth={isFacing ? 2.5 : 1}
      />
      <Path d={`M0 ${-DIAL_RADIUS - 2}l-7 -11h14z`} fill={colors.accent} />
    </Svg>
  );
}

/** The turning part, drawn with north at the top: ticks, an eight-point star and the Qibla needle. */
export function DialRose({ size, bearingDegrees }: { size: number; bearingDegrees: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX}>
      <G stroke={colors.textSecondary} strokeLinecap="round">
        <Path d={MINOR_TICKS} strokeWidth={0.7} opacity={0.5} />
        <Path d={MAJOR_TICKS} strokeWidth={1.5} />
      </G>
      <G fill="none" stroke={colors.track} strokeWidth={0.7}>
        <Circle r={INNER_RADIUS} />
        <Rect {...STAR_SQUARE} />
        <Rect {...STAR_SQUARE} transform="rotate(45)" />
      </G>
      <G transform={`rotate(${bearingDegrees})`} fill={colors.gold}>
        <Path d="M0 -48L6 0H-6z" />
        <Circle r={8} />
      </G>
      <Circle r={3} fill={colors.onGold} />
    </Svg>
  );
}
