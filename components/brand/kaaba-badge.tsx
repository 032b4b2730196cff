import type { ReactElement } from 'react';

import { BrandDrawing } from './brand-drawing';
import { BADGE_SHAPES } from './brand-geometry';

export function KaabaBadge({ size }: { size: number }): ReactElement {
  return <BrandDrawing shapes={BADGE_SHAPES} size={size} />;
}
