import { createDeviceAlertScheduler } from './alert-scheduler/create-device-alert-scheduler';
import { createDeviceAppState } from './app-state/create-device-app-state';
import { createDeviceClock } from './clock/create-device-clock';
import { createDeviceCompass } from './compass/create-device-compass';
import { createDeviceHaptics } from './haptics/create-device-haptics';
import { createDeviceKeepAwake } from './keep-awake/create-device-keep-awake';
import { createDeviceLinks } from './links/create-device-links';
import { createDeviceLocation } from './location/create-device-location';
import { createDeviceScreenReader } from './screen-reader/create-device-screen-reader';
import { createDeviceStorage } from './storage/create-device-storage';
import { createDeviceSystemSettings } from './system-settings/create-device-system-settings';
import { createDeviceWidgetPublisher } from './widget-publisher/create-device-widget-publisher';
import type { Services } from './services';

export function createDeviceServices(): Services {
  return {
    alertScheduler: createDeviceAlertScheduler(),
    appState: createDeviceAppState(),
    clock: createDeviceClock(),
    compass: createDeviceCompass(),
    haptics: createDeviceHaptics(),
    keepAwake: createDeviceKeepAwake(),
    links: createDeviceLinks(),
    location: createDeviceLocation(),
    screenReader: createDeviceScreenReader(),
    storage: createDeviceStorage(),
    systemSettings: createDeviceSystemSettings(),
    widgetPublisher: createDeviceWidgetPublisher(),
  };
}
