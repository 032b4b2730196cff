import type { ReactElement } from 'react';
import { G, Line, Path, Rect } from 'react-native-svg';

import type { SaiDirection } from '@/lib/umrah/stage';

import { Arrowhead } from './arrowhead';
import { ILLUSTRATION_COLORS as COLORS } from './illustration-colors';

/** A rocky hill, 64 wide and 44 high at `scale` 1, with the middle of its base at (`x`, `y`). */
export function Hill({ x, y, scale }: { x: number; y: number; scale: number }): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M-32 0 L-26 -17 L-17 -22 L-9 -39 L1 -44 L12 -33 L17 -22 L25 -17 L32 0 Z" fill={COLORS.rock} />
      <Path d="M1 -44 L12 -33 L17 -22 L25 -17 L32 0 H6 L9 -14 L0 -25 Z" fill={COLORS.rockShade} />
      <Path d="M-17 -22 L-12 -10 L-17 0 H-9 L-6 -11 Z" fill={COLORS.rockShade} opacity={0.55} />
    </G>
  );
}

type GreenMarkersProps = { x: number; y: number; width: number; height: number };

/** The two markers, and the stretch between them. */
export function GreenMarkers({ x, y, width, height }: GreenMarkersProps): ReactElement {
  return (
    <G fill={COLORS.greenLight}>
      <Rect x={x} y={y} width={width} height={height} opacity={0.28} />
      <Rect x={x - 2} y={y - 4} width={4} height={height + 8} rx={2} />
      <Rect x={x + width - 2} y={y - 4} width={4} height={height + 8} rx={2} />
    </G>
  );
}

type LaneProps = {
  direction: SaiDirection;
  /** Every plan has Safa on the left, so `safaX` is less than `marwahX`. */
  safaX: number;
  marwahX: number;
  y: number;
  color: string;
  /** The x of each arrowhead other than the one at the destination. */
  arrowXs?: number[];
};

export function Lane({ direction, safaX, marwahX, y, color, arrowXs = [] }: LaneProps): ReactElement {
  const isToMarwah = direction === 'to-marwah';

  return (
    <G>
      <Line x1={safaX} x2={marwahX} y1={y} y2={y} stroke={color} strokeWidth={3} strokeLinecap="round" />
      {[...arrowXs, isToMarwah ? marwahX : safaX].map((x) => (
        <Arrowhead key={x} x={x} y={y} rotationDegrees={isToMarwah ? 0 : 180} color={color} />
      ))}
    </G>
  );
}
