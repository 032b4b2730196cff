import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useDirection, useTheme, useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-store';

import { createLinking } from './create-linking';
import { RootStack } from './root-stack';

const HOME_STATE = { routes: [{ name: 'MainTabs' }] };

type AppNavigationProps = {
  /** True after a crash, when the launch link could reopen the screen that failed. */
  ignoresLaunchLink: boolean;
};

export function AppNavigation({ ignoresLaunchLink }: AppNavigationProps): ReactElement {
  const t = useTranslator();
  const services = useServices();
  const direction = useDirection();
  const { scheme, background } = useTheme();
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  const linking = useMemo(
    () => createLinking(services, isOnboardingComplete),
    [services, isOnboardingComplete],
  );
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: background.colors[0] },
    }),
    [scheme, background],
  );

  return (
    <NavigationContainer
      linking={linking}
      initialState={ignoresLaunchLink ? HOME_STATE : undefined}
      direction={direction}
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <RootStack />
    </NavigationContainer>
  );
}
