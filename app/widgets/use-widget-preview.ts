import { useTranslator } from '@/hooks/use-appearance';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { createWidgetCache } from '@/lib/widgets/widget-cache';
import { getWidgetEntry, type WidgetPrayerEntry } from '@/lib/widgets/widget-timeline';
import { selectWidgetSettings } from '@/store/widgets/widget-selectors';

export type WidgetPreview = { entry: WidgetPrayerEntry; locationName: string };

/** Returns what the real widgets show now, or null without a location. */
export function useWidgetPreview(): WidgetPreview | null {
  const t = useTranslator();
  const settings = useAppSelector(selectWidgetSettings);
  const nowMs = useNow(MS_PER_MINUTE);
  const entry = getWidgetEntry(createWidgetCache(settings, nowMs), nowMs, t);

  return entry.kind === 'prayer' ? { entry, locationName: settings.locationName } : null;
}
