import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { AdhkarScreen } from '@/app/adhkar/adhkar-screen';
import { HomeScreen } from '@/app/home/home-screen';
import { PrayerTimesScreen } from '@/app/prayer-times/prayer-times-screen';
import { UmrahGuideScreen } from '@/app/umrah/umrah-guide-screen';

import { FloatingTabBar } from './floating-tab-bar';
import type { MainTabParamList } from './routes';

const Tabs = createBottomTabNavigator<MainTabParamList>();

export function MainTabs(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="UmrahGuide" component={UmrahGuideScreen} />
      <Tabs.Screen name="PrayerTimes" component={PrayerTimesScreen} />
      <Tabs.Screen name="Adhkar" component={AdhkarScreen} />
    </Tabs.Navigator>
  );
}
