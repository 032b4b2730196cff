import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import type { ColorName } from '@/constants/theme';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import type { Stage } from '@/lib/umrah/stage';
import type { StageStatus } from '@/lib/umrah/stage-progress';

const STATUS_COLORS: Record<StageStatus, ColorName> = {
  todo: 'textSecondary',
  doing: 'gold',
  done: 'accent',
};

type StageCardProps = {
  stage: Stage;
  status: StageStatus;
  minContentHeight: number;
  onContentMeasured(height: number): void;
};

export function StageCard({
  stage,
  status,
  minContentHeight,
  onContentMeasured,
}: StageCardProps): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const stageName = t(`umrah.stages.${stage}`);
  const statusName = t(`umrah.statuses.${status}`);

  return (
    <PressableCard
      aria-label={t('umrah.stageLabel', { stage: stageName, status: statusName })}
      onPress={() => navigation.navigate('StageDetail', { stage })}
      style={[styles.card, status === 'doing' && { borderColor: colors.gold }]}
    >
      <View style={[styles.content, { minHeight: minContentHeight }]}>
        <View onLayout={({ nativeEvent }) => onContentMeasured(nativeEvent.layout.height)}>
          <View style={styles.titleRow}>
            <AppText variant="label">{stageName}</AppText>
            <AppText variant="caption" weight="medium" color={STATUS_COLORS[status]}>
              {statusName}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {t(`umrah.stageSummaries.${stage}`)}
          </AppText>
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: SPACING.md / 2 },
  content: { justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
