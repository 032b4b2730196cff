import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';
import { useTextScale } from '@/hooks/use-appearance';
import { useSetting } from '@/hooks/use-store';
import { type Audience, filterByAudience } from '@/lib/content/audience';

import { Drawing } from './drawing';
import { ILLUSTRATION_COLORS as COLORS } from './illustration-colors';

/** The width that the longest word of a caption needs at a text scale of 1. */
const MIN_FIGURE_WIDTH = 88;

/** `shapes` are drawn inside an arch that is 140 wide and 180 high, with its floor at y = 164. */
type Figure = { audience: Audience; caption: string; shapes: ReactElement };

/** Shows the figures that apply to the pilgrim, side by side as far as their captions fit. */
export function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  const pilgrim = useSetting('pilgrim');
  const flexBasis = MIN_FIGURE_WIDTH * useTextScale();

  return (
    <View style={styles.row}>
      {filterByAudience(figures, pilgrim).map(({ caption, shapes }) => (
        <View key={caption} style={[styles.figure, { flexBasis }]}>
          <Drawing width={140} height={180}>
            <Path d="M0 168 V72 C0 30 44 20 70 0 C96 20 140 30 140 72 V168 Z" fill={COLORS.arch} />
            <Circle cx={70} cy={94} r={54} fill={COLORS.archGlow} />
            <Path
              d="M7 164 V73 C7 36 46 26 70 9 C94 26 133 36 133 73 V164"
              fill="none"
              stroke={COLORS.gold}
              strokeOpacity={0.7}
            />
            <Path d="M0 164 H140 V170 Q140 180 130 180 H10 Q0 180 0 170 Z" fill={COLORS.archFloor} />
            {shapes}
          </Drawing>
          <AppText variant="caption" weight="medium" align="center">
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
});
