import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import type { SaiDirection } from '@/lib/umrah/stage';

import { Drawing } from './drawing';
import { GreenMarkers, Hill, Lane } from './sai-shapes';
import { useLeftToRightRow } from './use-left-to-right-row';

const PLAN_SIZE = { width: 250, height: 44 } as const;

function HillName({ name, isDestination }: { name: string; isDestination: boolean }): ReactElement {
  return (
    <AppText
      variant="caption"
      weight="medium"
      color={isDestination ? 'gold' : 'textSecondary'}
      maxScale={1.3}
    >
      {name}
    </AppText>
  );
}

export function CompactSaiPlan({ direction }: { direction: SaiDirection }): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();

  return (
    <View style={[styles.row, useLeftToRightRow()]}>
      <HillName name={t('recitation.saiPlan.safa')} isDestination={direction === 'to-safa'} />
      <View style={styles.drawing}>
        <Drawing {...PLAN_SIZE} description={t(`recitation.saiPlan.${direction}`)}>
          <Rect y={4} width={PLAN_SIZE.width} height={36} rx={12} fill={colors.accentSurface} />
          <GreenMarkers x={72} y={4} width={32} height={36} />
          <Hill x={23} y={33} scale={0.52} />
          <Hill x={227} y={33} scale={0.52} />
          <Lane direction={direction} safaX={54} marwahX={196} arrowXs={[142]} y={22} color={colors.gold} />
        </Drawing>
      </View>
      <HillName name={t('recitation.saiPlan.marwah')} isDestination={direction === 'to-marwah'} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  drawing: { flex: 1, maxWidth: PLAN_SIZE.width },
});
