import type { WidgetCache } from '@/lib/widgets/widget-cache';

/** The names under which app.json declares the Android widgets. */
export const ANDROID_WIDGET_NAMES = ['NextPrayer', 'PrayerDay'] as const;

export type AndroidWidgetName = (typeof ANDROID_WIDGET_NAMES)[number];

export type WidgetPlatform = 'ios' | 'android';

export interface WidgetPublisher {
  /** Decides which widgets the gallery shows. */
  readonly platform: WidgetPlatform;
  /** Replaces the shared cache and redraws every widget as of `nowMs`. */
  publish(cache: WidgetCache, nowMs: number): Promise<void>;
  /** Opens the launcher's "add widget" prompt. Resolves to false where there is none, as on iOS. */
  requestPin(widgetName: AndroidWidgetName): Promise<boolean>;
}
