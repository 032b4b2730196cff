import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { formatDuration } from '@/lib/time/format-duration';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { selectFlightLandingAtMs } from '@/store/alerts/alerts-slice';

import { FlightReminderSetup } from './flight-reminder-setup';
import { FlightReminderSteps } from './flight-reminder-steps';

export function FlightReminderCard(): ReactElement {
  const t = useTranslator();
  const nowMs = useNow(MS_PER_MINUTE);
  const landingAtMs = useAppSelector(selectFlightLandingAtMs);
  const isActive = landingAtMs !== null && landingAtMs > nowMs;

  return (
    <Card>
      <View style={styles.heading}>
        <IconBadge icon="airplane-landing" />
        <View style={styles.texts}>
          <AppText role="heading" variant="label">
            {t('miqat.flight.title')}
          </AppText>
          <AppText color="textSecondary">
            {isActive
              ? t('miqat.flight.landingIn', { duration: formatDuration(landingAtMs - nowMs, t) })
              : t('miqat.flight.destinationQuestion')}
          </AppText>
        </View>
      </View>
      {isActive ? <FlightReminderSteps landingAtMs={landingAtMs} nowMs={nowMs} /> : <FlightReminderSetup />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
