import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';
import type { AppStore } from '@/store/create-app-store';

import { AppearanceProvider } from './appearance-provider';
import { RunningApp } from './running-app';
import { StartupGate } from './startup-gate';

type AppRootProps = { services: Services; store: AppStore };

export function AppRoot({ services, store }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <SafeAreaProvider>
          <AppearanceProvider>
            <StartupGate loadStore={store.load}>
              <RunningApp />
            </StartupGate>
          </AppearanceProvider>
        </SafeAreaProvider>
      </Provider>
    </ServicesContext>
  );
}
