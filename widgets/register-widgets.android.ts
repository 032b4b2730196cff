import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { renderAndScheduleWidget } from './android/render-and-schedule-widget';
import { readWidgetCache } from './android/widget-cache-storage';

/** Call at module scope: Android starts the bundle without a screen to draw a widget. */
export function registerWidgets(): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED') return;
    const cache = await readWidgetCache();
    renderWidget(renderAndScheduleWidget(widgetInfo, cache, Date.now()));
  });
}
