import type { WidgetPrayerEntry } from '@/lib/widgets/widget-timeline';

import type { WidgetStyle } from './widget-parts';

export interface PrayerWidgetProps {
  entry: WidgetPrayerEntry;
  locationName: string;
  accessibilityLabel: string;
  widgetStyle: WidgetStyle;
}
