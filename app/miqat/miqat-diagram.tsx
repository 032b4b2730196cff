import type { ReactElement } from 'react';
import { Circle, G, Line, Rect } from 'react-native-svg';

import { Drawing } from '@/components/illustrations/drawing';
import { ILLUSTRATION_COLORS } from '@/components/illustrations/illustration-colors';
import { NumberBadge } from '@/components/illustrations/number-badge';
import { useTheme } from '@/hooks/use-appearance';
import { getCirclePoint } from '@/lib/math/angles';
import { MIQAT_CONTENT } from '@/lib/miqat/miqat-content';

const SIZE = 220;
const MARKER_RADIUS = 94;

/** Shows the direction of each miqat from Makkah, with north at the top. Distances are not to scale. */
export function MiqatDiagram(): ReactElement {
  const { colors } = useTheme();

  return (
    <Drawing width={SIZE} height={SIZE}>
      <G transform={`translate(${SIZE / 2} ${SIZE / 2})`}>
        <Circle r={MARKER_RADIUS} fill={colors.accentSurface} stroke={colors.accent} strokeWidth={1} />
        <Circle r={MARKER_RADIUS * 0.62} fill={colors.accentSurface} />
        {MIQAT_CONTENT.miqats.map(({ id, bearingFromMakkahDegrees }, index) => {
          const { x, y } = getCirclePoint(MARKER_RADIUS, bearingFromMakkahDegrees);
          return (
            <G key={id}>
              <Line
                x1={0}
                y1={0}
                x2={x}
                y2={y}
                stroke={colors.accent}
                strokeWidth={2}
                strokeDasharray="4 5"
              />
              <NumberBadge x={x} y={y} number={index + 1} />
            </G>
          );
        })}
        <Circle r={30} fill={ILLUSTRATION_COLORS.marble} />
        <Rect x={-15} y={-16} width={30} height={32} rx={2} fill={ILLUSTRATION_COLORS.kaaba} />
        <Rect x={-15} y={-9} width={30} height={4} fill={ILLUSTRATION_COLORS.gold} />
        <Rect x={3} y={2} width={6} height={11} rx={1} fill={ILLUSTRATION_COLORS.gold} />
      </G>
    </Drawing>
  );
}
