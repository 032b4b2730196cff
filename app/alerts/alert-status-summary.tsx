import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import type { LabeledAction } from '@/components/ui/labeled-action';
import type { Tone } from '@/components/ui/tone';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { PRAYER_NAMES } from '@/lib/prayer-times/prayer-day';
import { selectAlertStatus, type AlertStatus } from '@/store/alerts/alert-selectors';
import { requestAlertPermission, switchAdhanAlerts } from '@/store/alerts/alert-thunks';
import { rescheduleAlerts } from '@/store/alerts/reschedule-alerts';

const BADGES: Record<AlertStatus, { icon: IconName; tone: Tone }> = {
  scheduled: { icon: 'bell-check', tone: 'accent' },
  undetermined: { icon: 'bell-outline', tone: 'accent' },
  denied: { icon: 'bell-off', tone: 'danger' },
  noLocation: { icon: 'map-marker-question', tone: 'accent' },
  switchedOff: { icon: 'bell-sleep', tone: 'accent' },
  incomplete: { icon: 'bell-alert', tone: 'danger' },
};

/** States whether alerts will arrive, with the one action that helps. */
export function AlertStatusSummary({ onSendTest }: { onSendTest(): void }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { systemSettings } = useServices();
  const status = useAppSelector(selectAlertStatus);

  const actions: Record<AlertStatus, LabeledAction> = {
    scheduled: { label: t('alerts.status.sendTest'), onPress: onSendTest },
    undetermined: { label: t('alerts.allow'), onPress: () => dispatch(requestAlertPermission()) },
    denied: { label: t('common.openSystemSettings'), onPress: () => systemSettings.open() },
    noLocation: { label: t('alerts.status.chooseCity'), onPress: () => navigation.navigate('Cities') },
    switchedOff: { label: t('alerts.allow'), onPress: () => dispatch(switchAdhanAlerts(PRAYER_NAMES, true)) },
    incomplete: { label: t('common.retry'), onPress: () => dispatch(rescheduleAlerts()) },
  };

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconBadge {...BADGES[status]} size={64} />
        <AppText role="heading" variant="title" align="center" maxScale={1.15}>
          {t(`alerts.status.summaries.${status}.title`)}
        </AppText>
        <AppText color="textSecondary" align="center">
          {t(`alerts.status.summaries.${status}.message`)}
        </AppText>
      </View>
      <Button {...actions[status]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingTop: SPACING.xl },
  summary: { alignItems: 'center', gap: SPACING.sm },
});
