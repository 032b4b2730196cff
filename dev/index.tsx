import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import { AppRoot } from '@/app/app-root';
import { createDeviceAppState } from '@/services/app-state/create-device-app-state';
import { createDeviceStorage } from '@/services/storage/create-device-storage';
import { createAppStore } from '@/store/create-app-store';

import { injectStorageFault } from '@/dev/fakes/inject-storage-fault';

import { createFakeServices } from './create-fake-services';
import { PreviewDirection } from './preview-direction';

const parameters = Object.fromEntries(new URLSearchParams(window.location.search));
const { timeZone, hour12 } = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

const services = {
  ...createFakeServices({ ...parameters, timeSettings: { timeZone, uses24HourClock: !hour12 } }),
  appState: createDeviceAppState(),
  storage: injectStorageFault(createDeviceStorage(), parameters.storage),
};
const store = createAppStore(services);

// Hides the inactive tabs, as a phone does by default.
enableScreens();
Object.assign(globalThis, { devServices: services });

registerRootComponent(() => (
  <PreviewDirection store={store}>
    <AppRoot services={services} store={store} />
  </PreviewDirection>
));
