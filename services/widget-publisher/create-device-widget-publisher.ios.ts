import { createWidget } from 'expo-widgets';

import { HomeScreenLayout } from '@/widgets/ios/home-screen-layout';
import { buildIosTimelines } from '@/widgets/ios/ios-timelines';
import { LockScreenLayout } from '@/widgets/ios/lock-screen-layout';

import type { WidgetPublisher } from './widget-publisher';

export function createDeviceWidgetPublisher(): WidgetPublisher {
  // createWidget stores the layout in the app group, under the name that app.json gives the widget.
  const homeScreenWidget = createWidget('PrayerTimes', HomeScreenLayout);
  const lockScreenWidget = createWidget('NextPrayer', LockScreenLayout);

  return {
    platform: 'ios',

    async publish(cache, nowMs) {
      const { homeScreen, lockScreen } = buildIosTimelines(cache, nowMs);
      homeScreenWidget.updateTimeline(homeScreen);
      lockScreenWidget.updateTimeline(lockScreen);
    },

    requestPin: async () => false,
  };
}
