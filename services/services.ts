import type { AlertScheduler } from './alert-scheduler/alert-scheduler';
import type { AppStateService } from './app-state/app-state';
import type { Clock } from './clock/clock';
import type { Compass } from './compass/compass';
import type { Haptics } from './haptics/haptics';
import type { KeepAwake } from './keep-awake/keep-awake';
import type { Links } from './links/links';
import type { LocationService } from './location/location';
import type { ScreenReader } from './screen-reader/screen-reader';
import type { KeyValueStorage } from './storage/storage';
import type { SystemSettings } from './system-settings/system-settings';
import type { WidgetPublisher } from './widget-publisher/widget-publisher';

/** Every device capability. An entry point builds this object and hands it to the store and the root component. */
export type Services = {
  alertScheduler: AlertScheduler;
  appState: AppStateService;
  clock: Clock;
  compass: Compass;
  haptics: Haptics;
  keepAwake: KeepAwake;
  links: Links;
  location: LocationService;
  screenReader: ScreenReader;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  widgetPublisher: WidgetPublisher;
};
