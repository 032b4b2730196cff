import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AlertStatusScreen } from '@/app/alerts/alert-status-screen';
import { CalculationSettingsScreen } from '@/app/calculation/calculation-settings-screen';
import { CityPickerScreen } from '@/app/cities/city-picker-screen';
import { RoundsCounterScreen } from '@/app/counter/rounds-counter-screen';
import { VoluntaryTawafScreen } from '@/app/counter/voluntary-tawaf-screen';
import { MiqatScreen } from '@/app/miqat/miqat-screen';
import { OnboardingScreen } from '@/app/onboarding/onboarding-screen';
import { PersonalSupplicationsScreen } from '@/app/personal-supplications/personal-supplications-screen';
import { MonthTimetableScreen } from '@/app/prayer-times/month-timetable-screen';
import { ProhibitionsScreen } from '@/app/prohibitions/prohibitions-screen';
import { QiblaScreen } from '@/app/qibla/qibla-screen';
import { AboutScreen } from '@/app/settings/about-screen';
import { SettingsScreen } from '@/app/settings/settings-screen';
import { TasbihHistoryScreen } from '@/app/tasbih/tasbih-history-screen';
import { TasbihScreen } from '@/app/tasbih/tasbih-screen';
import { StageDetailScreen } from '@/app/umrah/stage-detail-screen';
import { UmrahCompletionScreen } from '@/app/umrah/umrah-completion-screen';
import { UmrahHistoryScreen } from '@/app/umrah/umrah-history-screen';
import { WhatIfScreen } from '@/app/what-if/what-if-screen';
import { WidgetGalleryScreen } from '@/app/widgets/widget-gallery-screen';
import { useActivateDoubleTapGuard } from '@/components/ui/double-tap-guard';
import { useSetting } from '@/hooks/use-store';

import { MainTabs } from './main-tabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

// iOS 26 would start its swipe back anywhere on the screen, which cancels a tap whose finger slips sideways.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const COUNTER_OPTIONS = { gestureEnabled: false };

export function RootStack(): ReactElement {
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  const activateDoubleTapGuard = useActivateDoubleTapGuard();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenListeners={{ focus: activateDoubleTapGuard }}>
      {isOnboardingComplete ? (
        <>
          <Stack.Screen name="MainTabs" component={MainTabs} />
          <Stack.Screen name="StageDetail" component={StageDetailScreen} />
          <Stack.Screen name="RoundsCounter" component={RoundsCounterScreen} options={COUNTER_OPTIONS} />
          <Stack.Screen name="VoluntaryTawaf" component={VoluntaryTawafScreen} options={COUNTER_OPTIONS} />
          <Stack.Screen name="UmrahCompletion" component={UmrahCompletionScreen} />
          <Stack.Screen name="UmrahHistory" component={UmrahHistoryScreen} />
          <Stack.Screen name="Prohibitions" component={ProhibitionsScreen} />
          <Stack.Screen name="WhatIf" component={WhatIfScreen} />
          <Stack.Screen name="Miqat" component={MiqatScreen} />
          <Stack.Screen name="PersonalSupplications" component={PersonalSupplicationsScreen} />
          <Stack.Screen name="MonthTimetable" component={MonthTimetableScreen} />
          <Stack.Screen name="CalculationSettings" component={CalculationSettingsScreen} />
          <Stack.Screen name="Qibla" component={QiblaScreen} />
          <Stack.Screen name="Tasbih" component={TasbihScreen} options={COUNTER_OPTIONS} />
          <Stack.Screen name="TasbihHistory" component={TasbihHistoryScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="AlertStatus" component={AlertStatusScreen} />
          <Stack.Screen name="WidgetGallery" component={WidgetGalleryScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
      {/* The key removes an open picker when onboarding completes, which reveals Home. */}
      <Stack.Screen name="Cities" component={CityPickerScreen} navigationKey={String(isOnboardingComplete)} />
    </Stack.Navigator>
  );
}
