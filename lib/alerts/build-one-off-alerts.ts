import { FLIGHT_STEPS, getFlightStepTimeMs } from '@/lib/miqat/flight-reminder';
import type { Translator } from '@/locales/get-translator';

import type { PlannedAlert } from './alert';

export function buildFlightAlerts(landingAtMs: number, t: Translator): PlannedAlert[] {
  return FLIGHT_STEPS.map((step) => ({
    id: `flight-${landingAtMs}-${step}`,
    fireAtMs: getFlightStepTimeMs(step, landingAtMs),
    channel: 'flight',
    title: t(`miqat.flight.steps.${step}.title`),
    body: t(`miqat.flight.steps.${step}.advice`),
    linkPath: '/miqat',
  }));
}

/** Uses the adhan channel, so that it also tests the sound and importance that the user gave that channel. */
export function buildTestAlert(fireAtMs: number, t: Translator): PlannedAlert {
  return {
    id: `test-${fireAtMs}`,
    fireAtMs,
    channel: 'adhan',
    title: t('alerts.messages.testTitle'),
    body: t('alerts.messages.testBody'),
    linkPath: '/alerts',
  };
}

export function buildRenewalAlert(fireAtMs: number, t: Translator): PlannedAlert {
  return {
    id: 'renewal',
    fireAtMs,
    channel: 'renewal',
    title: t('alerts.messages.renewalTitle'),
    body: t('alerts.messages.renewalBody'),
    linkPath: '/home',
  };
}
