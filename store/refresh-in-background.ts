import { rescheduleAlerts } from './alerts/reschedule-alerts';
import type { AppStore } from './create-app-store';
import { readTimeSettings } from './device/device-thunks';
import { publishWidgets } from './widgets/publish-widgets';

/** The body of the background task. It can run without any screen mounted. */
export async function refreshInBackground(store: AppStore): Promise<void> {
  await store.load();
  store.dispatch(readTimeSettings());
  await Promise.all([store.dispatch(rescheduleAlerts()), store.dispatch(publishWidgets())]);
}
