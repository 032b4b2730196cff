import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AlertPermissionNotice } from '@/components/alert-permission-notice';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, StaticRow, SwitchRow } from '@/components/ui/list-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector, useSetting } from '@/hooks/use-store';
import { PRAYER_NAMES, type PrayerName } from '@/lib/prayer-times/prayer-day';
import { formatDuration } from '@/lib/time/format-duration';
import { MS_PER_MINUTE } from '@/lib/time/units';
import type { Translator } from '@/locales/get-translator';
import { selectActiveAdhanPrayers } from '@/store/alerts/alert-selectors';
import { changeReminderSettings, switchAdhanAlerts } from '@/store/alerts/alert-thunks';
import { selectAlertPermission } from '@/store/alerts/alerts-slice';
import { PRE_REMINDER_MINUTES } from '@/store/settings/settings-schema';

function describePrayers(prayers: readonly PrayerName[], t: Translator): string {
  if (prayers.length === 0) return t('alerts.settings.adhanNone');
  if (prayers.length === PRAYER_NAMES.length) return t('alerts.settings.adhanAll');
  return prayers.map((prayer) => t(`prayerTimes.names.${prayer}`)).join(t('alerts.settings.listSeparator'));
}

export function AlertSettingsGroup(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const permission = useAppSelector(selectAlertPermission);
  const activePrayers = useAppSelector(selectActiveAdhanPrayers);
  const adhkarReminders = useSetting('adhkarReminders');
  const preReminderMin = useSetting('preReminderMin');
  const isGranted = permission === 'granted';
  const isDenied = permission === 'denied';

  const preReminderSegments = PRE_REMINDER_MINUTES.map((minutes) =>
    minutes === 0
      ? { value: minutes, label: t('alerts.settings.prePrayerOff') }
      : { value: minutes, label: String(minutes), spokenLabel: formatDuration(minutes * MS_PER_MINUTE, t) },
  );

  return (
    <>
      <ListGroup title={t('alerts.settings.title')}>
        <SwitchRow
          icon="bell-ring-outline"
          title={t('alerts.settings.adhan')}
          subtitle={describePrayers(activePrayers, t)}
          value={activePrayers.length > 0}
          disabled={isDenied}
          onChange={(isEnabled) => void dispatch(switchAdhanAlerts(PRAYER_NAMES, isEnabled))}
        />
        <StaticRow
          icon="timer-outline"
          title={t('alerts.settings.prePrayer')}
          subtitle={t('alerts.settings.prePrayerHint')}
        >
          <SegmentedControl
            label={t('alerts.settings.prePrayer')}
            segments={preReminderSegments}
            value={isGranted ? preReminderMin : 0}
            disabled={isDenied}
            onChange={(minutes) => void dispatch(changeReminderSettings({ preReminderMin: minutes }))}
          />
        </StaticRow>
        <SwitchRow
          icon="book-open-page-variant-outline"
          title={t('alerts.settings.adhkar')}
          subtitle={t('alerts.settings.adhkarHint')}
          value={isGranted && adhkarReminders}
          disabled={isDenied}
          onChange={(isEnabled) => void dispatch(changeReminderSettings({ adhkarReminders: isEnabled }))}
        />
        <ListRow
          icon="bell-check-outline"
          title={t('alerts.status.title')}
          subtitle={t('alerts.settings.statusHint')}
          onPress={() => navigation.navigate('AlertStatus')}
        />
      </ListGroup>
      <AlertPermissionNotice />
    </>
  );
}
