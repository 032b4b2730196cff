import type { ReactElement } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import { INTERFACE_FONTS } from '@/constants/typography';
import { useTheme } from '@/hooks/use-appearance';

/** A numbered marker inside an SVG, centred on `x` and `y`. */
export function NumberBadge({ x, y, number }: { x: number; y: number; number: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <G>
      <Circle cx={x} cy={y} r={12} fill={colors.primary} />
      <Text
        x={x}
        y={y + 5}
        fill={colors.onPrimary}
        fontFamily={INTERFACE_FONTS.bold}
        fontSize={14}
        textAnchor="middle"
      >
        {number}
      </Text>
    </G>
  );
}
