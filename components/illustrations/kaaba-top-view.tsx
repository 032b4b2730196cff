import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { ILLUSTRATION_COLORS as COLORS } from './illustration-colors';
import { getPlanPoint, KAABA_CENTER, KAABA_CORNER_RADIUS, LANDMARKS } from './tawaf-geometry';

const HALF_SIDE = KAABA_CORNER_RADIUS / Math.SQRT2;

function getSquareProps(inset: number): { x: number; y: number; width: number; height: number } {
  const halfSide = HALF_SIDE - inset;
  return { x: -halfSide, y: -halfSide, width: 2 * halfSide, height: 2 * halfSide };
}

/** The Kaaba with its door, the Hijr, the Maqam and the two corners that are touched. */
export function KaabaTopView(): ReactElement {
  const blackStone = getPlanPoint(LANDMARKS.blackStone);
  const yemeniCorner = getPlanPoint(LANDMARKS.yemeniCorner);
  const maqam = getPlanPoint(LANDMARKS.maqam);

  return (
    <G>
      {/* In this frame the Hijr is at the top and the wall of the door is on the right. */}
      <G transform={`translate(${KAABA_CENTER.x} ${KAABA_CENTER.y}) rotate(-45)`}>
        <Path
          d="M-24 -34 V-36 A24 24 0 0 1 24 -36 V-34"
          fill="none"
          stroke={COLORS.wall}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Rect {...getSquareProps(0)} rx={2} fill={COLORS.kaaba} />
        <Rect {...getSquareProps(6)} fill={COLORS.kaabaRoof} stroke={COLORS.gold} strokeWidth={2.5} />
        <Rect x={HALF_SIDE - 2.5} y={4} width={4} height={13} rx={1} fill={COLORS.gold} />
      </G>
      <Circle cx={maqam.x} cy={maqam.y} r={7} fill={COLORS.gold} stroke={COLORS.wall} strokeWidth={1.5} />
      <Circle cx={maqam.x} cy={maqam.y} r={2.5} fill={COLORS.marble} />
      <Circle cx={blackStone.x} cy={blackStone.y} r={7} fill={COLORS.steel} stroke={COLORS.wall} />
      <Circle cx={blackStone.x} cy={blackStone.y} r={3.8} fill={COLORS.kaaba} />
      <Circle cx={yemeniCorner.x} cy={yemeniCorner.y} r={4.5} fill={COLORS.rock} stroke={COLORS.wall} />
    </G>
  );
}
