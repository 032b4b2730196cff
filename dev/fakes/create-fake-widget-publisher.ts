import type { PrayerDay } from '@/lib/prayer-times/prayer-day';
import type { WidgetCache } from '@/lib/widgets/widget-cache';
import type {
  AndroidWidgetName,
  WidgetPlatform,
  WidgetPublisher,
} from '@/services/widget-publisher/widget-publisher';

export interface FakeWidgetPublisher extends WidgetPublisher {
  /** Null until the first publication. */
  publishedCache: WidgetCache | null;
  readonly publishedPrayerDays: PrayerDay[];
  publishCount: number;
  /** Assign false to simulate a launcher without an "add widget" prompt. */
  supportsPinning: boolean;
  readonly pinnedWidgetNames: AndroidWidgetName[];
}

/** `platform` is the `widgets=` query value. */
export function createFakeWidgetPublisher(platform: WidgetPlatform = 'ios'): FakeWidgetPublisher {
  const publisher: FakeWidgetPublisher = {
    platform,
    publishedCache: null,
    publishCount: 0,
    supportsPinning: true,
    pinnedWidgetNames: [],

    get publishedPrayerDays() {
      return publisher.publishedCache?.prayerDays ?? [];
    },

    async publish(cache) {
      publisher.publishedCache = cache;
      publisher.publishCount += 1;
    },

    async requestPin(widgetName) {
      if (publisher.supportsPinning) publisher.pinnedWidgetNames.push(widgetName);
      return publisher.supportsPinning;
    },
  };
  return publisher;
}
