import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND_VIEW_BOX, type BrandShape } from './brand-geometry';

interface BrandDrawingProps {
  shapes: BrandShape[];
  size: number;
}

export function BrandDrawing({ shapes, size }: BrandDrawingProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={BRAND_VIEW_BOX} aria-hidden>
      {shapes.map((shape) => (
        <Path key={shape.d} {...shape} strokeLinecap="round" />
      ))}
    </Svg>
  );
}
