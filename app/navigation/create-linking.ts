import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';

import { STAGES } from '@/lib/umrah/stage';
import type { Services } from '@/services/services';

import type { RootStackParamList } from './routes';

const URL_PREFIX = 'ashwat://';

const SCREEN_PATHS: PathConfigMap<RootStackParamList> = {
  MainTabs: {
    screens: {
      Home: 'home',
      UmrahGuide: 'umrah',
      PrayerTimes: 'prayer-times',
      Adhkar: { path: 'adhkar', screens: { Morning: 'morning', Evening: 'evening' } },
    },
  },
  Onboarding: 'onboarding',
  Cities: 'cities',
  StageDetail: `umrah/:stage(${STAGES.join('|')})`,
  RoundsCounter: 'umrah/:stage(tawaf|sai)/counter',
  VoluntaryTawaf: 'voluntary-tawaf',
  UmrahCompletion: 'umrah-completion',
  UmrahHistory: 'umrah-history',
  Prohibitions: 'prohibitions',
  WhatIf: 'what-if/:counter(tawaf|sai|voluntary-tawaf)?',
  Miqat: 'miqat',
  PersonalSupplications: 'my-supplications',
  MonthTimetable: 'prayer-times/month',
  CalculationSettings: 'settings/calculation',
  Qibla: 'qibla',
  Tasbih: 'tasbih',
  TasbihHistory: 'tasbih/history',
  Settings: 'settings',
  About: 'settings/about',
  AlertStatus: 'alerts',
  WidgetGallery: 'widgets',
};

function convertPathToUrl(path: string): string {
  return URL_PREFIX + path.slice(1);
}

/** Routes both `ashwat://` URLs and taps on alerts. */
export function createLinking(
  { links, alertScheduler }: Services,
  isOnboardingComplete: boolean,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [URL_PREFIX],
    // A linked screen opens above the first screen, so that Back has a destination.
    config: { initialRouteName: isOnboardingComplete ? 'MainTabs' : 'Onboarding', screens: SCREEN_PATHS },
    getInitialURL() {
      const alertPath = alertScheduler.getLaunchLink();
      return alertPath ? convertPathToUrl(alertPath) : links.getLaunchUrl();
    },
    subscribe(openUrl) {
      const unsubscribeFromUrls = links.subscribe(openUrl);
      const unsubscribeFromAlerts = alertScheduler.subscribeToLinks((path) =>
        openUrl(convertPathToUrl(path)),
      );
      return () => {
        unsubscribeFromUrls();
        unsubscribeFromAlerts();
      };
    },
  };
}
