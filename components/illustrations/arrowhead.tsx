import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

type ArrowheadProps = {
  x: number;
  y: number;
  /** Clockwise on screen; 0 points right. */
  rotationDegrees: number;
  color: string;
};

export function Arrowhead({ x, y, rotationDegrees, color }: ArrowheadProps): ReactElement {
  return (
    <Path
      d="M-6 -7 L8 0 L-6 7 L-3 0 Z"
      transform={`translate(${x} ${y}) rotate(${rotationDegrees})`}
      fill={color}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}
