import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import * as v from 'valibot';

import { createEmptyWidgetCache, widgetCacheSchema, type WidgetCache } from '@/lib/widgets/widget-cache';

const STORAGE_KEY = 'widget-cache';

const storedCacheSchema = v.pipe(v.string(), v.parseJson(), widgetCacheSchema);

export function writeWidgetCache(cache: WidgetCache): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(cache));
}

/** A missing, invalid or unreadable cache reads as empty, so that the previous time never stays on screen. */
export async function readWidgetCache(): Promise<WidgetCache> {
  const result = v.safeParse(storedCacheSchema, await AsyncStorage.getItem(STORAGE_KEY).catch(() => null));
  if (result.success) return result.output;
  return createEmptyWidgetCache(getLocales()[0].languageCode === 'ar' ? 'ar' : 'en');
}
