import type { ReactElement } from 'react';

import { Icon } from './icon';

/** A check mark in a filled circle, or an empty circle. */
export function CheckIndicator({ isChecked, size }: { isChecked: boolean; size?: number }): ReactElement {
  return (
    <Icon
      name={isChecked ? 'check-circle' : 'circle-outline'}
      size={size}
      color={isChecked ? 'accent' : 'textSecondary'}
    />
  );
}
