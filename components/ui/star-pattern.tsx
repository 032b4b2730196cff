import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/hooks/use-appearance';

const TILE_SIZE = 56;
/** Two squares, one turned by 45 degrees, which form an eight-point star. */
const STAR_PATH = 'M11 11H45V45H11Z M28 4L52 28L28 52L4 28Z';

/** Fills its parent with faint stars. */
export const StarPattern = memo(function StarPattern(): ReactElement {
  const { colors } = useTheme();

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <Pattern id="star" width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          <Path d={STAR_PATH} fill="none" stroke={colors.text} strokeOpacity={0.07} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#star)" />
    </Svg>
  );
});
