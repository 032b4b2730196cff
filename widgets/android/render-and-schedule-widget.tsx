import type { ReactElement } from 'react';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { getTextDirection } from '@/lib/text/language';
import type { WidgetCache } from '@/lib/widgets/widget-cache';
import { describeWidgetEntry, getWidgetEntry } from '@/lib/widgets/widget-timeline';
import { getTranslator } from '@/locales/get-translator';
import { WidgetAlarm } from '@/modules/widget-alarm';
import { getWidgetPalettes, type WidgetPalette } from '@/widgets/widget-palettes';

import { NextPrayerWidget } from './next-prayer-widget';
import { PrayerDayWidget } from './prayer-day-widget';
import { Frame, PrayerIcon, Text } from './widget-parts';

/** The smallest size in dp at which each layout fits unscaled. A line of Rubik is 1.6 times its font size. */
const DESIGN_SIZES = {
  compact: { width: 155, height: 135 },
  strip: { width: 300, height: 145 },
  table: { width: 280, height: 250 },
};

function chooseLayout({ widgetName, height }: WidgetInfo): keyof typeof DESIGN_SIZES {
  if (widgetName === 'NextPrayer') return 'compact';
  return height >= DESIGN_SIZES.table.height ? 'table' : 'strip';
}

/** Returns the widget as of `nowMs`, and sets the alarm that redraws it when the shown prayer starts. */
export function renderAndScheduleWidget(
  widgetInfo: WidgetInfo,
  cache: WidgetCache,
  nowMs: number,
): WidgetRepresentation {
  const t = getTranslator(cache.language);
  const entry = getWidgetEntry(cache, nowMs, t);
  if (entry.kind === 'prayer') WidgetAlarm.scheduleUpdate(entry.endMs);

  const layout = chooseLayout(widgetInfo);
  const designSize = DESIGN_SIZES[layout];
  const scale = Math.min(1, widgetInfo.width / designSize.width, widgetInfo.height / designSize.height);
  const accessibilityLabel = describeWidgetEntry(entry, cache.locationName, t);

  function renderWithPalette(palette: WidgetPalette): ReactElement {
    const widgetStyle = { palette, scale, isRtl: getTextDirection(cache.language) === 'rtl' };
    if (entry.kind !== 'prayer') {
      return (
        <Frame
          widgetStyle={widgetStyle}
          accessibilityLabel={accessibilityLabel}
          style={{ alignItems: 'center', justifyContent: 'center' }}
        >
          <PrayerIcon widgetStyle={widgetStyle} name="isha" size={26} color="gold" />
          <Text widgetStyle={widgetStyle} text={t(`widgets.messages.${entry.kind}`)} size={15} maxLines={3} />
        </Frame>
      );
    }
    const props = { entry, locationName: cache.locationName, accessibilityLabel, widgetStyle };
    return layout === 'compact' ? (
      <NextPrayerWidget {...props} />
    ) : (
      <PrayerDayWidget {...props} hasTable={layout === 'table'} />
    );
  }

  const palettes = getWidgetPalettes(cache.theme);
  return { light: renderWithPalette(palettes.light), dark: renderWithPalette(palettes.dark) };
}
