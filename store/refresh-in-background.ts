import { rescheduleAlerts } from '@/store/alerts/reschedule-alerts';
import { readTimeSettings } from '@/store/device/device-thunks';
import { publishWidgets } from '@/store/widgets/publish-widgets';

import type { AppStore } from './create-app-store';

/** The body of the background task. It can run without any screen mounted. */
export async function refreshInBackground(store: AppStore): Promise<void> {
  await store.load();
  store.dispatch(readTimeSettings());
  await Promise.all([store.dispatch(rescheduleAlerts()), store.dispatch(publishWidgets())]);
}
