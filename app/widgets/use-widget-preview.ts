import { useTranslator } from '@/hooks/use-appearance';
import { useNow } from '@/hooks/use-now';
import { useAppSelector } from '@/hooks/use-store';
import { MS_PER_MINUTE } from '@/lib/time/units';
import { createWidgetCache } from '@/lib/widgets/widget-cache';
import { getWidgetEntry, type WidgetEntry } from '@/lib/widgets/widget-timeline';
import { selectWidgetSettings } from '@/store/widgets/widget-selectors';

export type WidgetPreview<Entry = WidgetEntry> = { entry: Entry; locationName: string };

/** Returns what the real widgets show now. */
export function useWidgetPreview(): WidgetPreview {
  const t = useTranslator();
  const settings = useAppSelector(selectWidgetSettings);
  const nowMs = useNow(MS_PER_MINUTE);

  return {
    entry: getWidgetEntry(createWidgetCache(settings, nowMs), nowMs, t),
    locationName: settings.locationName,
  };
}
