import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { formatSessionDates } from '@/lib/umrah/format-session';
import { areAllStagesDone } from '@/lib/umrah/stage-progress';
import type { UmrahSession } from '@/lib/umrah/umrah-session';

import { StageDurations } from './stage-durations';

type PastUmrahCardProps = { session: UmrahSession; onDelete(): void };

export function PastUmrahCard({ session, onDelete }: PastUmrahCardProps): ReactElement {
  const t = useTranslator();
  const { hijri, gregorian } = formatSessionDates(session, t);
  const incompleteOutcome = session.status === 'abandoned' ? 'abandoned' : 'unfinished';

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText role="heading" variant="label">
            {hijri}
          </AppText>
          <View style={styles.details}>
            <AppText variant="caption" color="textSecondary">
              {gregorian}
            </AppText>
            {areAllStagesDone(session) ? (
              <Chip label={t('umrah.history.outcomes.complete')} />
            ) : (
              <Chip tone="danger" label={t(`umrah.history.outcomes.${incompleteOutcome}`)} />
            )}
          </View>
        </View>
        <IconButton
          isPlain
          icon="trash-can-outline"
          color="textSecondary"
          label={t('umrah.history.deleteLabel', { date: gregorian })}
          onPress={onDelete}
        />
      </View>
      <StageDurations session={session} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  titles: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
