import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { useTheme, useTranslator } from '@/hooks/use-appearance';

import { Drawing } from './drawing';
import { LegendRow } from './legend-row';
import { GreenMarkers, Hill, Lane } from './sai-shapes';
import { useLeftToRightRow } from './use-left-to-right-row';

const PLAN_SIZE = { width: 320, height: 84 } as const;
const LANE_SPAN = { safaX: 84, marwahX: 236, arrowXs: [184] };

function HillLabel({ name, caption }: { name: string; caption: string }): ReactElement {
  return (
    <View style={styles.hillLabel}>
      <AppText variant="label" align="center">
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {caption}
      </AppText>
    </View>
  );
}

export function SaiPlan(): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();

  return (
    <>
      <Drawing {...PLAN_SIZE} description={t('recitation.saiPlan.description')}>
        <Rect y={8} width={PLAN_SIZE.width} height={68} rx={20} fill={colors.accentSurface} />
        <GreenMarkers x={104} y={8} width={38} height={68} />
        <Hill x={39} y={63} scale={1} />
        <Hill x={281} y={63} scale={1} />
        <Lane {...LANE_SPAN} direction="to-safa" y={28} color={colors.textSecondary} />
        <Lane {...LANE_SPAN} direction="to-marwah" y={56} color={colors.accent} />
      </Drawing>
      <View style={[styles.hillLabels, useLeftToRightRow()]}>
        <HillLabel name={t('recitation.saiPlan.safa')} caption={t('recitation.saiPlan.start')} />
        <HillLabel name={t('recitation.saiPlan.marwah')} caption={t('recitation.saiPlan.finish')} />
      </View>
      <View>
        <LegendRow label={t('recitation.saiPlan.oddRounds')}>
          <Lane safaX={-11} marwahX={4} y={0} direction="to-marwah" color={colors.accent} />
        </LegendRow>
        <LegendRow label={t('recitation.saiPlan.evenRounds')}>
          <Lane safaX={-4} marwahX={11} y={0} direction="to-safa" color={colors.textSecondary} />
        </LegendRow>
        <LegendRow label={t('recitation.saiPlan.greenMarkers')}>
          <GreenMarkers x={-9} y={-6} width={18} height={12} />
        </LegendRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hillLabels: {
    width: '100%',
    maxWidth: PLAN_SIZE.width,
    alignSelf: 'center',
    justifyContent: 'space-between',
    marginTop: -12,
  },
  hillLabel: { minWidth: '24%' },
});
