import type { AlertTiming, PlannedAlert } from '@/lib/alerts/alert';
import { MS_PER_SECOND } from '@/lib/time/units';
import type { Services } from '@/services/services';

/** A pending alert this close to firing is not replaced: a replacement that arrives late would remove it. */
const REPLACEMENT_MARGIN_MS = 10 * MS_PER_SECOND;

export function includesAlert(alerts: readonly AlertTiming[], { id, fireAtMs }: AlertTiming): boolean {
  return alerts.some((alert) => alert.id === id && alert.fireAtMs === fireAtMs);
}

/**
 * Makes the system's pending alerts equal to `plan`, and resolves to false if any call failed. A failed
 * call does not stop the others. Outdated alerts are cancelled first and valid ones are only replaced in
 * place, so an interruption never removes an alert that is still right.
 */
export async function applyAlertPlan(
  plan: readonly PlannedAlert[],
  pendingAlerts: readonly AlertTiming[],
  { alertScheduler, clock }: Pick<Services, 'alertScheduler' | 'clock'>,
): Promise<boolean> {
  if (plan.length === 0) {
    await alertScheduler.cancelAll();
    return true;
  }

  let hasSucceeded = true;
  function recordFailure(): void {
    hasSucceeded = false;
  }

  for (const alert of pendingAlerts) {
    if (!includesAlert(plan, alert)) await alertScheduler.cancel(alert.id).catch(recordFailure);
  }

  // Unchanged alerts are scheduled again: after a force stop, Android still lists alerts whose alarms are gone.
  for (const alert of plan) {
    const { id, fireAtMs, title, body, channel, linkPath } = alert;
    const marginMs = includesAlert(pendingAlerts, alert) ? REPLACEMENT_MARGIN_MS : 0;
    if (fireAtMs <= clock.now() + marginMs) continue;

    await alertScheduler
      .schedule(id, new Date(fireAtMs), title, body, { channel, linkPath })
      .catch(recordFailure);
  }
  return hasSucceeded;
}
