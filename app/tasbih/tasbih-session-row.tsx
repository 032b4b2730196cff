import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { hasReachedTarget, type TasbihSession } from '@/lib/tasbih/tasbih-session';
import { formatClockTime } from '@/lib/time/format-clock-time';
import { formatGregorianDate } from '@/lib/time/format-date';
import { getCivilDate } from '@/lib/time/time-zone';

import { PhraseText } from './phrase-text';

type TasbihSessionRowProps = {
  session: TasbihSession;
  /** Absent for the current session. */
  onDelete?(session: TasbihSession): void;
};

export function TasbihSessionRow({ session, onDelete }: TasbihSessionRowProps): ReactElement {
  const t = useTranslator();
  const clockFormat = useClockFormat();
  const { phrase, count, target } = session;
  const lastCountMs = Date.parse(session.updatedAt);
  const dateTime = t('tasbih.history.dateTime', {
    date: formatGregorianDate(getCivilDate(clockFormat.tz, lastCountMs), t),
    time: formatClockTime(lastCountMs, clockFormat),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <PhraseText phrase={phrase} />
        {onDelete && (
          <IconButton
            icon="delete-outline"
            label={t('tasbih.history.delete', { dateTime })}
            color="textSecondary"
            isPlain
            onPress={() => onDelete(session)}
          />
        )}
      </View>
      <View style={styles.details}>
        <Chip
          label={target === null ? String(count) : `${count} ${t('tasbih.ofTarget', { target })}`}
          icon={hasReachedTarget(session) ? 'check' : undefined}
        />
        <AppText variant="caption" color={onDelete ? 'textSecondary' : 'gold'}>
          {onDelete ? dateTime : t('tasbih.history.current')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.md, paddingTop: SPACING.sm, paddingEnd: SPACING.sm },
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
