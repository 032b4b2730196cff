import type { Services } from '@/services/services';
import type { TimeSettings } from '@/services/system-settings/system-settings';

import { createFakeAlertScheduler } from '@/dev/fakes/create-fake-alert-scheduler';
import { createFakeClock } from '@/dev/fakes/create-fake-clock';
import { createFakeCompass } from '@/dev/fakes/create-fake-compass';
import { createFakeLocation } from '@/dev/fakes/create-fake-location';
import { createFakeWidgetPublisher } from '@/dev/fakes/create-fake-widget-publisher';
import { createMemoryStorage } from '@/dev/fakes/create-memory-storage';
import {
  createFakeAppState,
  createFakeHaptics,
  createFakeKeepAwake,
  createFakeLinks,
  createFakeScreenReader,
  createFakeSystemSettings,
} from '@/dev/fakes/simple-fakes';

/** `now`, `location`, `alerts`, `heading` and `widgets` take the values of the preview's query parameters. */
export type FakeServiceOptions = {
  now?: string;
  location?: string;
  alerts?: string;
  heading?: string;
  widgets?: string;
  launchUrl?: string;
  storedTexts?: Map<string, string>;
  timeSettings?: TimeSettings;
};

// The inferred return type exposes each fake's inspection fields.
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type
export function createFakeServices(options: FakeServiceOptions) {
  const clock = createFakeClock(options.now);

  return {
    clock,
    alertScheduler: createFakeAlertScheduler(options.alerts ?? null, clock),
    appState: createFakeAppState(),
    compass: createFakeCompass(options.heading ?? null),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(options.launchUrl ?? null),
    location: createFakeLocation(options.location ?? null),
    screenReader: createFakeScreenReader(),
    storage: createMemoryStorage(options.storedTexts ?? new Map()),
    systemSettings: createFakeSystemSettings(
      options.timeSettings ?? { timeZone: 'Asia/Riyadh', uses24HourClock: false },
    ),
    widgetPublisher: createFakeWidgetPublisher(options.widgets === 'android' ? 'android' : 'ios'),
  } satisfies Services;
}
