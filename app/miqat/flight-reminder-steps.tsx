import type { ReactElement } from 'react';

import { AlertPermissionNotice } from '@/components/alert-permission-notice';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import type { IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { FLIGHT_STEPS, getFlightStepTimeMs, type FlightStep } from '@/lib/miqat/flight-reminder';
import { formatDuration } from '@/lib/time/format-duration';
import {
  flightLandingChanged,
  selectAlertPermission,
  selectHasSchedulingFailed,
} from '@/store/alerts/alerts-slice';

const STEP_ICONS: Record<FlightStep, IconName> = { changeClothes: 'hanger', beReady: 'bullhorn-outline' };

type FlightReminderStepsProps = { landingAtMs: number; nowMs: number };

/** A step that is due shows its advice. A later step promises an alert only while alerts work. */
export function FlightReminderSteps({ landingAtMs, nowMs }: FlightReminderStepsProps): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectAlertPermission);
  const hasSchedulingFailed = useAppSelector(selectHasSchedulingFailed);
  const waitKey = permission === 'granted' && !hasSchedulingFailed ? 'alertIn' : 'dueWithoutAlert';

  return (
    <>
      <AlertPermissionNotice />
      {FLIGHT_STEPS.map((step) => {
        const stepAtMs = getFlightStepTimeMs(step, landingAtMs);
        const isDue = stepAtMs <= nowMs;
        const duration = formatDuration(stepAtMs - nowMs, t);
        return (
          <Notice
            key={step}
            icon={STEP_ICONS[step]}
            tone={isDue ? 'gold' : 'accent'}
            title={t(`miqat.flight.steps.${step}.title`)}
            message={
              isDue ? t(`miqat.flight.steps.${step}.advice`) : t(`miqat.flight.${waitKey}`, { duration })
            }
          />
        );
      })}
      <AppText variant="caption" color="textSecondary">
        {t('miqat.flight.disclaimer')}
      </AppText>
      <Button
        label={t('miqat.flight.cancel')}
        variant="secondary"
        onPress={() => dispatch(flightLandingChanged(null))}
      />
    </>
  );
}
