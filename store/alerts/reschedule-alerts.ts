import { planAlerts } from '@/lib/alerts/plan-alerts';
import { selectTranslator } from '@/store/settings/settings-slice';
import type { AppThunk, StoreDependencies } from '@/store/store-types';

import { selectAlertPlanSettings } from './alert-selectors';
import {
  alertPermissionRead,
  reschedulingFinished,
  scheduledAlertsChanged,
  selectScheduledAlerts,
} from './alerts-slice';
import { applyAlertPlan, includesAlert } from './apply-alert-plan';

type RunQueue = { lastRun: Promise<void>; isLastRunWaiting: boolean };

const queuesByStore = new WeakMap<StoreDependencies, RunQueue>();

/** Resolves to false when some alert could not be scheduled or cancelled. */
function synchronizeAlerts(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const { alertScheduler, clock } = services;
    const permission = await alertScheduler.permission();
    dispatch(alertPermissionRead(permission));

    if (permission !== 'granted') {
      dispatch(scheduledAlertsChanged([]));
      return applyAlertPlan([], [], services);
    }

    const t = selectTranslator(getState());
    await alertScheduler.registerChannels(t('alerts.channels', { returnObjects: true }));

    // The system's own list is the truth, so alerts left by an interrupted run are found too.
    const pendingAlerts = await alertScheduler.getPendingAlerts();
    const nowMs = clock.now();
    const deliveredAlerts = selectScheduledAlerts(getState()).filter(({ fireAtMs }) => fireAtMs <= nowMs);
    const plan = planAlerts({
      ...selectAlertPlanSettings(getState()),
      nowMs,
      existingAlerts: [...deliveredAlerts, ...pendingAlerts],
      pendingAlertLimit: alertScheduler.pendingAlertLimit,
    });
    const hasSucceeded = await applyAlertPlan(plan, pendingAlerts, services);

    const acceptedAlerts = await alertScheduler.getPendingAlerts();
    const scheduledAlerts = plan
      .filter((alert) => alert.fireAtMs <= clock.now() || includesAlert(acceptedAlerts, alert))
      .map(({ id, fireAtMs, channel }) => ({ id, fireAtMs, channel }));
    dispatch(scheduledAlertsChanged(scheduledAlerts));
    return hasSucceeded;
  };
}

/**
 * Brings the scheduled alerts up to date with the state, and never rejects: a failure is retried at the
 * next call. Runs are serialised, and calls made during a run share the one run that follows it.
 */
export function rescheduleAlerts(): AppThunk<Promise<void>> {
  return (dispatch, _getState, dependencies) => {
    const queue = queuesByStore.get(dependencies) ?? { lastRun: Promise.resolve(), isLastRunWaiting: false };
    queuesByStore.set(dependencies, queue);

    if (!queue.isLastRunWaiting) {
      queue.isLastRunWaiting = true;
      queue.lastRun = queue.lastRun.then(async () => {
        queue.isLastRunWaiting = false;
        const hasSucceeded = await dispatch(synchronizeAlerts()).catch(() => false);
        dispatch(reschedulingFinished({ hasFailed: !hasSucceeded }));
      });
    }
    return queue.lastRun;
  };
}
