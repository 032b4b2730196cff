import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { LocaleDirContext, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { AdhkarTabParamList } from '@/app/navigation/routes';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDirection, useTranslator } from '@/hooks/use-appearance';
import { ADHKAR_WINDOWS } from '@/lib/adhkar/adhkar-window';

import { AdhkarList } from './adhkar-list';
import { AdhkarTabBar } from './adhkar-tab-bar';
import { useAdhkarPeriod } from './use-adhkar-period';
import { WINDOW_ROUTES } from './window-routes';

const Tabs = createMaterialTopTabNavigator<AdhkarTabParamList>();

export function AdhkarScreen(): ReactElement {
  const t = useTranslator();
  const direction = useDirection();
  const navigation = useNavigation();
  const period = useAdhkarPeriod();
  // The tab view supports only I18nManager's direction, which is always left-to-right in this app. So the
  // pager keeps that direction, its pages are reversed in Arabic, and each page restores the app's direction.
  const pageWindows = direction === 'rtl' ? [...ADHKAR_WINDOWS].reverse() : ADHKAR_WINDOWS;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('adhkar.title')}
          hasBackButton={false}
          actions={
            <IconButton
              icon="counter"
              label={t('tasbih.title')}
              onPress={() => navigation.navigate('Tasbih')}
            />
          }
        />
      }
    >
      <LocaleDirContext value="ltr">
        <Tabs.Navigator
          key={direction}
          initialRouteName={WINDOW_ROUTES[period.latestWindow]}
          backBehavior="none"
          style={{ direction: 'ltr' }}
          screenOptions={{ lazy: true, sceneStyle: { direction, backgroundColor: 'transparent' } }}
          tabBar={(props) => <AdhkarTabBar {...props} period={period} />}
        >
          {pageWindows.map((window) => (
            <Tabs.Screen key={window} name={WINDOW_ROUTES[window]}>
              {() => <AdhkarList key={period.date} date={period.date} window={window} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </LocaleDirContext>
    </Screen>
  );
}
