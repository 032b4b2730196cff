import { appOpened } from '@/store/device/device-slice';
import type { AppStartListening } from '@/store/store-types';

import { publishWidgets } from './publish-widgets';
import { selectWidgetSettings } from './widget-selectors';

/** Clear all data needs no case of its own: it removes the location, which publishes an empty cache. */
export function registerWidgetListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      appOpened.match(action) || selectWidgetSettings(previousState) !== selectWidgetSettings(state),
    effect: (_action, { dispatch }) => dispatch(publishWidgets()),
  });
}
