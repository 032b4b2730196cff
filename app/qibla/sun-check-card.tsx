import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { useTranslator } from '@/hooks/use-appearance';
import { useNow } from '@/hooks/use-now';
import type { Coordinates } from '@/lib/geo/coordinates';
import { calculateTurnFromSun } from '@/lib/qibla/calculate-turn-from-sun';
import { formatTurn } from '@/lib/qibla/format-qibla';
import { MS_PER_MINUTE } from '@/lib/time/units';

/** A check that needs no magnetometer. Renders nothing while the sun is down or nearly overhead. */
export function SunCheckCard({ origin }: { origin: Coordinates }): ReactElement | null {
  const t = useTranslator();
  const turn = calculateTurnFromSun(origin, useNow(MS_PER_MINUTE));
  if (!turn) return null;

  return (
    <Card style={styles.card}>
      <IconBadge icon="white-balance-sunny" />
      <View style={styles.texts}>
        <AppText role="heading" variant="label">
          {t('qibla.sun.title')}
        </AppText>
        <AppText>{formatTurn(turn, 'sun', t)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('qibla.sun.caution')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
