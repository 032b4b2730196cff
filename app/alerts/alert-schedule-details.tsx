import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { StaticRow } from '@/components/ui/list-row';
import { useTranslator } from '@/hooks/use-appearance';
import { useClockFormat } from '@/hooks/use-clock-format';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { formatClockTime } from '@/lib/time/format-clock-time';
import { formatGregorianDate, formatWeekday } from '@/lib/time/format-date';
import { getCivilDate } from '@/lib/time/time-zone';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { selectScheduledAlertsWithoutTest } from '@/store/alerts/alert-selectors';
import { selectAlertPermission } from '@/store/alerts/alerts-slice';

/** Reports what the system has accepted, not what the settings ask for. */
export function AlertScheduleDetails(): ReactElement {
  const t = useTranslator();
  const nowMs = useNow(MS_PER_MINUTE);
  const permission = useAppSelector(selectAlertPermission) ?? 'undetermined';
  const clockFormat = useClockFormat();

  const alerts = useAppSelector(selectScheduledAlertsWithoutTest).filter(({ fireAtMs }) => fireAtMs > nowMs);
  const nextAlert = alerts.at(0);
  const lastAdhan = alerts.filter(({ channel }) => channel === 'adhan').at(-1);
  const lastReminder = alerts.filter(({ channel }) => channel === 'prePrayer' || channel === 'adhkar').at(-1);

  function formatInstant(instantMs: number): string {
    const isoDate = getCivilDate(clockFormat.tz, instantMs);
    return t('alerts.status.dateAndTime', {
      weekday: formatWeekday(isoDate, t),
      date: formatGregorianDate(isoDate, t),
      time: formatClockTime(instantMs, clockFormat),
    });
  }

  return (
    <ListGroup>
      <StaticRow
        icon={permission === 'granted' ? 'shield-check-outline' : 'shield-alert-outline'}
        title={t('alerts.status.permission')}
        subtitle={t(`alerts.status.permissions.${permission}`)}
      />
      {nextAlert && (
        <StaticRow
          icon="bell-ring-outline"
          title={t('alerts.status.nextAlert')}
          subtitle={`${t(`alerts.channels.${nextAlert.channel}`)}\n${formatInstant(nextAlert.fireAtMs)}`}
        />
      )}
      {lastAdhan && (
        <StaticRow
          icon="calendar-check-outline"
          title={t('alerts.status.adhanUntil')}
          subtitle={formatInstant(lastAdhan.fireAtMs)}
        />
      )}
      {lastReminder && (
        <StaticRow
          icon="calendar-clock-outline"
          title={t('alerts.status.remindersUntil')}
          subtitle={formatInstant(lastReminder.fireAtMs)}
        />
      )}
    </ListGroup>
  );
}
