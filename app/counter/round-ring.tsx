import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import { ROUND_NUMBERS } from '@/lib/umrah/round-logs';

import { RING_VIEW_SIZE, RingArc } from './ring-arc';

const VIEW_BOX = `${-RING_VIEW_SIZE / 2} ${-RING_VIEW_SIZE / 2} ${RING_VIEW_SIZE} ${RING_VIEW_SIZE}`;
const DISC_RADIUS = 80;
const MIN_SIZE_WITH_CAPTION = 140;

export function RoundRing({ roundCount, size }: { roundCount: number; size: number }): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('counter.progress', { count: roundCount })}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle r={DISC_RADIUS} fill={colors.card} />
          {ROUND_NUMBERS.map((round) => (
            <RingArc key={round} round={round} roundCount={roundCount} />
          ))}
        </Svg>
      </View>
      <AppText testID="round-count" variant="ring" align="center" fontSize={size * 0.45} maxScale={1}>
        {roundCount}
      </AppText>
      {size >= MIN_SIZE_WITH_CAPTION && (
        <AppText
          color="textSecondary"
          align="center"
          fontSize={Math.max(12, size * 0.064)}
          maxScale={1}
          style={{ marginTop: -size * 0.05, marginBottom: size * 0.05 }}
        >
          {t('counter.ringCaption')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
