import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { ALERT_CHANNELS, type AlertChannel } from '@/lib/alerts/alert';

import { ANDROID_PENDING_ALERT_LIMIT, IOS_PENDING_ALERT_LIMIT, type AlertScheduler } from './alert-scheduler';
import { readDeviceAlertPermission, requestDeviceAlertPermission } from './device-alert-permission';

/** Android fixes a channel's sound and importance at creation: to change either, change `id` too. */
const CHANNEL_SETTINGS: Record<AlertChannel, { id: string; isTimeSensitive: boolean }> = {
  adhan: { id: 'adhan-v1', isTimeSensitive: true },
  prePrayer: { id: 'pre-prayer-v1', isTimeSensitive: true },
  flight: { id: 'flight-v1', isTimeSensitive: true },
  adhkar: { id: 'adhkar-v1', isTimeSensitive: false },
  renewal: { id: 'renewal-v1', isTimeSensitive: false },
};

function consumeLinkPath(response: Notifications.NotificationResponse | null): string | null {
  // The library keeps the last response, which would open the same screen again on a remount.
  Notifications.clearLastNotificationResponse();
  const linkPath = response?.notification.request.content.data?.linkPath;
  return typeof linkPath === 'string' ? linkPath : null;
}

async function registerChannels(namesByChannel: Record<AlertChannel, string>): Promise<void> {
  if (Platform.OS !== 'android') return;

  for (const channel of ALERT_CHANNELS) {
    const { id, isTimeSensitive } = CHANNEL_SETTINGS[channel];
    // Without a `sound` key the channel plays the system's notification sound.
    await Notifications.setNotificationChannelAsync(id, {
      name: namesByChannel[channel],
      importance: Notifications.AndroidImportance[isTimeSensitive ? 'HIGH' : 'DEFAULT'],
      enableVibrate: true,
    });
  }
}

export function createDeviceAlertScheduler(): AlertScheduler {
  // Without a handler, both platforms discard an alert that fires while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    pendingAlertLimit: Platform.OS === 'ios' ? IOS_PENDING_ALERT_LIMIT : ANDROID_PENDING_ALERT_LIMIT,

    async schedule(id, fireAt, title, body, { channel, linkPath }) {
      const { id: channelId, isTimeSensitive } = CHANNEL_SETTINGS[channel];
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          interruptionLevel: isTimeSensitive ? 'timeSensitive' : 'active',
          // iOS turns a date trigger into a relative interval, so the instant cannot be read back from it.
          data: { linkPath, fireAt: fireAt.toISOString() },
        },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
      });
    },

    async getPendingAlerts() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fireAtMs: Date.parse(String(content.data?.fireAt)),
      }));
    },

    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    permission: readDeviceAlertPermission,
    requestPermission: requestDeviceAlertPermission,
    registerChannels,
    getLaunchLink: () => consumeLinkPath(Notifications.getLastNotificationResponse()),

    subscribeToLinks(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        const linkPath = consumeLinkPath(response);
        if (linkPath !== null) listener(linkPath);
      });
      return () => subscription.remove();
    },
  };
}
