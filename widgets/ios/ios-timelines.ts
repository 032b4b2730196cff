import type { ImageProps } from '@expo/ui/swift-ui';
import type { WidgetTimelineEntry } from 'expo-widgets';

import type { PrayerTimeName } from '@/lib/prayer-times/prayer-day';
import { getTextDirection } from '@/lib/text/language';
import type { WidgetCache } from '@/lib/widgets/widget-cache';
import type { WidgetDay } from '@/lib/widgets/widget-day';
import { buildWidgetTimeline, type WidgetEntry, type WidgetPrayerEntry } from '@/lib/widgets/widget-timeline';
import { getTranslator } from '@/locales/get-translator';
import { WIDGET_LINK } from '@/widgets/widget-link';
import {
  BACKGROUNDLESS_PALETTE,
  getWidgetPalettes,
  type WidgetPalette,
  type WidgetPalettes,
} from '@/widgets/widget-palettes';

const PRAYER_SYMBOLS = {
  fajr: 'sun.haze.fill',
  sunrise: 'sunrise.fill',
  dhuhr: 'sun.max.fill',
  asr: 'sun.min.fill',
  maghrib: 'sunset.fill',
  isha: 'moon.stars.fill',
} satisfies Record<PrayerTimeName, ImageProps['systemName']>;

/** Props are stored in UserDefaults, which raises an exception on null: an absent value is an absent key. */
export interface LockScreenProps {
  link: string;
  isRtl: boolean;
  symbols: typeof PRAYER_SYMBOLS;
  /** Shown when there is no `prayer`. */
  message: string;
  shortMessage: string;
  prayer?: Pick<WidgetPrayerEntry, 'startMs' | 'endMs' | 'nextPrayer'>;
}

export interface HomeScreenProps extends LockScreenProps {
  locationName: string;
  palettes: WidgetPalettes & { backgroundless: WidgetPalette };
  day?: WidgetDay;
}

interface IosTimelines {
  homeScreen: WidgetTimelineEntry<HomeScreenProps>[];
  lockScreen: WidgetTimelineEntry<LockScreenProps>[];
}

/** A layout cannot import anything, so every entry carries its own strings and colours. */
export function buildIosTimelines(cache: WidgetCache, nowMs: number): IosTimelines {
  const t = getTranslator(cache.language);
  const timeline = buildWidgetTimeline(cache, nowMs, t);
  const palettes = { ...getWidgetPalettes(cache.theme), backgroundless: BACKGROUNDLESS_PALETTE };
  const commonProps = {
    link: WIDGET_LINK,
    isRtl: getTextDirection(cache.language) === 'rtl',
    symbols: PRAYER_SYMBOLS,
    message: t(timeline[0]?.kind === 'empty' ? 'widgets.messages.empty' : 'widgets.messages.expired'),
    shortMessage: t('widgets.messages.short'),
  };

  function getLockScreenProps(entry: WidgetEntry): LockScreenProps {
    if (entry.kind !== 'prayer') return commonProps;
    const { startMs, endMs, nextPrayer } = entry;
    return { ...commonProps, prayer: { startMs, endMs, nextPrayer } };
  }

  function getHomeScreenProps(entry: WidgetEntry): HomeScreenProps {
    const props = { ...getLockScreenProps(entry), locationName: cache.locationName, palettes };
    return entry.kind === 'prayer' ? { ...props, day: entry.day } : props;
  }

  return {
    homeScreen: timeline.map((entry) => ({
      date: new Date(entry.startMs),
      props: getHomeScreenProps(entry),
    })),
    lockScreen: timeline.map((entry) => ({
      date: new Date(entry.startMs),
      props: getLockScreenProps(entry),
    })),
  };
}
