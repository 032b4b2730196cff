import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useTheme, useTranslator } from '@/hooks/use-appearance';
import { useLocationName } from '@/hooks/use-location-name';
import { useAppDispatch, useAppSelector, useSetting } from '@/hooks/use-store';
import { selectIsLocating } from '@/store/location/location-slice';
import { switchToGps } from '@/store/location/location-thunks';

/** Switches to GPS mode, and calls `onLocated` once a fix has arrived. */
export function GpsRow({ onLocated }: { onLocated?(): void }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const isGpsMode = useSetting('locationMode') === 'gps';
  const isLocating = useAppSelector(selectIsLocating);
  const locationName = useLocationName();
  const idleSubtitle = isGpsMode ? locationName : t('location.gpsHint');

  async function locateUser(): Promise<void> {
    if ((await dispatch(switchToGps())) === 'success') onLocated?.();
  }

  return (
    <ListRow
      icon="crosshairs-gps"
      title={t('location.useMyLocation')}
      subtitle={isLocating ? t('location.locating') : idleSubtitle}
      aria-selected={isGpsMode}
      aria-busy={isLocating}
      onPress={() => void locateUser()}
      accessory={
        isLocating ? (
          <ActivityIndicator color={colors.accent} />
        ) : (
          isGpsMode && <Icon name="check-circle" color="accent" />
        )
      }
    />
  );
}
