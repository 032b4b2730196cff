import type { ReactElement } from 'react';

import { Toggle } from '@/components/ui/toggle';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { PrayerName } from '@/lib/prayer-times/prayer-day';
import { selectActiveAdhanPrayers } from '@/store/alerts/alert-selectors';
import { switchAdhanAlerts } from '@/store/alerts/alert-thunks';
import { selectAlertPermission } from '@/store/alerts/alerts-slice';

export function AdhanToggle({ prayer }: { prayer: PrayerName }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectAlertPermission);
  const activePrayers = useAppSelector(selectActiveAdhanPrayers);

  return (
    <Toggle
      label={t('alerts.adhanToggle', { prayer: t(`prayerTimes.names.${prayer}`) })}
      value={activePrayers.includes(prayer)}
      disabled={permission === 'denied'}
      onChange={(isEnabled) => void dispatch(switchAdhanAlerts([prayer], isEnabled))}
    />
  );
}
