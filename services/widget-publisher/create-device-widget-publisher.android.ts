import { requestPinWidget, requestWidgetUpdate } from 'react-native-android-widget';

import { writeWidgetCache } from '@/widgets/android/widget-cache-storage';
import { renderAndScheduleWidget } from '@/widgets/android/render-and-schedule-widget';

import { ANDROID_WIDGET_NAMES, type WidgetPublisher } from './widget-publisher';

export function createDeviceWidgetPublisher(): WidgetPublisher {
  return {
    platform: 'android',

    async publish(cache, nowMs) {
      await writeWidgetCache(cache);
      await Promise.all(
        ANDROID_WIDGET_NAMES.map((widgetName) =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: (widgetInfo) => renderAndScheduleWidget(widgetInfo, cache, nowMs),
          }),
        ),
      );
    },

    requestPin: (widgetName) => requestPinWidget({ widgetName }),
  };
}
