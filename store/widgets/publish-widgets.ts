import { createWidgetCache } from '@/lib/widgets/widget-cache';
import type { AppThunk } from '@/store/store-types';

import { selectWidgetSettings } from './widget-selectors';

/** Never rejects: after a failure the widgets keep their cache, and the next open or refresh publishes again. */
export function publishWidgets(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const nowMs = services.clock.now();
    try {
      await services.widgetPublisher.publish(
        createWidgetCache(selectWidgetSettings(getState()), nowMs),
        nowMs,
      );
    } catch (error) {
      console.warn('Publishing the widget cache failed.', error);
    }
  };
}
