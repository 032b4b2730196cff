import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import { LocationChip } from '@/components/location-chip';
import { FallbackLocationNotice } from '@/components/location-notice';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { useLocationRefresh } from '@/hooks/use-location-refresh';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import type { ActiveLocation } from '@/lib/location/active-location';
import { calculateQiblaRoute } from '@/lib/qibla/calculate-qibla-route';
import { resolveQiblaMode } from '@/lib/qibla/resolve-qibla-mode';
import { selectActiveLocation } from '@/store/location/location-selectors';
import { selectIsLocating, selectLatestFix } from '@/store/location/location-slice';
import { refreshLocation } from '@/store/location/location-thunks';

import { NearKaabaState } from './near-kaaba-state';
import { QiblaCompass } from './qibla-compass';
import { QiblaRouteSummary } from './qibla-route-summary';
import { SunCheckCard } from './sun-check-card';

function QiblaDirection({ location }: { location: ActiveLocation }): ReactElement {
  const fix = useAppSelector(selectLatestFix);
  const isLocating = useAppSelector(selectIsLocating);
  // The stored location lags by up to 5 km, which suits prayer times but not a bearing in Makkah.
  const origin = fix?.coordinates ?? location;
  const route = calculateQiblaRoute(origin);
  const mode = resolveQiblaMode({ kaabaDistanceKm: route.kaabaDistanceKm, fix, isLocating });

  if (mode !== 'compass') return <NearKaabaState mode={mode} />;
  return (
    <>
      <FallbackLocationNotice />
      <QiblaRouteSummary route={route} />
      <QiblaCompass origin={origin} bearingDegrees={route.bearingDegrees} />
      <SunCheckCard origin={origin} />
    </>
  );
}

export function QiblaScreen(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const location = useAppSelector(selectActiveLocation);
  const pullToRefresh = useLocationRefresh();

  useFocusEffect(useCallback(() => void dispatch(refreshLocation()), [dispatch]));

  return (
    <Screen
      header={<ScreenHeader title={t('qibla.title')} actions={<LocationChip />} />}
      pullToRefresh={pullToRefresh}
    >
      {location ? (
        <QiblaDirection location={location} />
      ) : (
        <EmptyState
          icon="compass-outline"
          title={t('qibla.noLocation.title')}
          message={t('qibla.noLocation.message')}
          action={{ label: t('location.pickCity'), onPress: () => navigation.navigate('Cities') }}
        />
      )}
    </Screen>
  );
}
