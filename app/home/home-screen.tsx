import type { ReactElement } from 'react';

import { AdhkarShortcut } from '@/app/adhkar/adhkar-shortcut';
import { AlertPermissionCard } from '@/app/alerts/alert-permission-card';
import { OfficialTimesOffer } from '@/app/calculation/official-times-offer';
import { VoluntaryTawafCard } from '@/app/counter/voluntary-tawaf-card';
import { PrayerHero } from '@/app/prayer-times/prayer-hero';
import { UmrahSummaryCard } from '@/app/umrah/umrah-summary-card';
import { LocationNotice } from '@/components/location-notice';
import { Screen } from '@/components/ui/screen';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocationRefresh } from '@/hooks/use-location-refresh';

import { HomeHeader } from './home-header';
import { HomeShortcuts } from './home-shortcuts';

export function HomeScreen(): ReactElement {
  const pullToRefresh = useLocationRefresh();
  // There the header wraps onto several lines, so it scrolls with the content.
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <Screen header={!isNarrowLayout && <HomeHeader />} pullToRefresh={pullToRefresh}>
      {isNarrowLayout && <HomeHeader />}
      <PrayerHero />
      <LocationNotice />
      <OfficialTimesOffer />
      <VoluntaryTawafCard />
      <UmrahSummaryCard />
      <AdhkarShortcut />
      <HomeShortcuts />
      <AlertPermissionCard />
    </Screen>
  );
}
