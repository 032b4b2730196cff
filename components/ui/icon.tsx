import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/constants/theme';
import { useDirection, useTheme } from '@/hooks/use-appearance';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Icons that point along the reading direction. Callers name the left-to-right icon. */
const RIGHT_TO_LEFT_ICONS: Partial<Record<IconName, IconName>> = {
  'arrow-left': 'arrow-right',
  'arrow-right': 'arrow-left',
  'chevron-left': 'chevron-right',
  'chevron-right': 'chevron-left',
};

type IconProps = { name: IconName; size?: number; color?: ColorName };

export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  const mirroredName = useDirection() === 'rtl' ? RIGHT_TO_LEFT_ICONS[name] : undefined;

  return <MaterialCommunityIcons name={mirroredName ?? name} size={size} color={colors[color]} aria-hidden />;
}
