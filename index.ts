import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { AppRoot } from '@/app/app-root';
import { registerBackgroundRefresh } from '@/services/background-refresh/register-background-refresh';
import { createDeviceServices } from '@/services/create-device-services';
import { createAppStore } from '@/store/create-app-store';
import { refreshInBackground } from '@/store/refresh-in-background';
import { registerWidgets } from '@/widgets/register-widgets';

// The screens and the background task share one store, so that their alert rescheduling is serialised.
const services = createDeviceServices();
const store = createAppStore(services);

void preventAutoHideAsync();
registerBackgroundRefresh(() => refreshInBackground(store));
registerWidgets();
registerRootComponent(() => createElement(AppRoot, { services, store }));
