import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CheckIndicator } from '@/components/ui/check-indicator';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { formatDuration } from '@/lib/time/format-duration';
import { calculateStageDurationMs } from '@/lib/umrah/calculate-stage-duration-ms';
import { STAGES } from '@/lib/umrah/stage';
import type { UmrahSession } from '@/lib/umrah/umrah-session';

export function StageDurations({ session }: { session: UmrahSession }): ReactElement[] {
  const t = useTranslator();

  return STAGES.map((stage) => {
    const durationMs = calculateStageDurationMs(session, stage);
    const isDone = durationMs !== null;

    return (
      <View key={stage} accessible style={styles.row}>
        <CheckIndicator isChecked={isDone} size={20} />
        <AppText weight="medium">{t(`umrah.stages.${stage}`)}</AppText>
        <AppText color="textSecondary" align="end" style={styles.duration}>
          {isDone
            ? t('umrah.history.stageDuration', { duration: formatDuration(durationMs, t) })
            : t('umrah.history.stageNotDone')}
        </AppText>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  duration: { flex: 1 },
});
