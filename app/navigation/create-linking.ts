import type { LinkingOptions } from '@react-navigation/native';

import { STAGES } from '@/lib/umrah/stage';
import type { Services } from '@/services/services';

import type { RootStackParamList } from './routes';

const URL_PREFIX = 'ashwat://';

const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  // A linked screen opens above the tabs, so that Back has a destination.
  initialRouteName: 'MainTabs',
  screens: {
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
  },
};

function convertPathToUrl(path: string): string {
  return URL_PREFIX + path.slice(1);
}

/** Routes both `ashwat://` URLs and taps on alerts. */
export function createLinking({ links, alertScheduler }: Services): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [URL_PREFIX],
    config: LINK_CONFIG,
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
