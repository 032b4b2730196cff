import type { ReactElement } from 'react';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-appearance';
import { getCirclePoint, toRadians } from '@/lib/math/angles';
import { ROUNDS_PER_RITE } from '@/lib/umrah/round-logs';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The side of the square SVG view box, whose origin is the centre of the ring. */
export const RING_VIEW_SIZE = 200;

const STROKE_WIDTH = 11;
const RADIUS = (RING_VIEW_SIZE - STROKE_WIDTH) / 2;
const SECTOR_DEGREES = 360 / ROUNDS_PER_RITE;
const GAP_DEGREES = 11;
const ARC_LENGTH = RADIUS * toRadians(SECTOR_DEGREES - GAP_DEGREES);

/** `degrees` runs anticlockwise from the top, the direction of Tawaf, in both languages. */
function formatPoint(degrees: number): string {
  const { x, y } = getCirclePoint(RADIUS, -degrees);
  return `${x} ${y}`;
}

function createArcPath(round: number): string {
  const start = formatPoint((round - 1) * SECTOR_DEGREES + GAP_DEGREES / 2);
  const end = formatPoint(round * SECTOR_DEGREES - GAP_DEGREES / 2);
  return `M ${start} A ${RADIUS} ${RADIUS} 0 0 0 ${end}`;
}

/** The round in progress is thinner as well as gold, so that it differs from a counted one without colour. */
export function RingArc({ round, roundCount }: { round: number; roundCount: number }): ReactElement {
  const { colors } = useTheme();
  const isInProgress = round === roundCount + 1;
  const fillFraction = useDerivedValue(() => withTiming(round <= roundCount ? 1 : 0));
  const fillProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - fillFraction.get()),
    strokeOpacity: fillFraction.get(),
  }));
  const arcProps = { d: createArcPath(round), fill: 'none', strokeLinecap: 'round' } as const;

  return (
    <>
      <Path
        {...arcProps}
        stroke={isInProgress ? colors.gold : colors.track}
        strokeWidth={isInProgress ? STROKE_WIDTH / 2 : STROKE_WIDTH}
      />
      <AnimatedPath
        {...arcProps}
        stroke={colors.accent}
        strokeWidth={STROKE_WIDTH}
        strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
        animatedProps={fillProps}
      />
    </>
  );
}
