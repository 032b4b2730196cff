import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import { PressableScale } from '@/components/ui/pressable-scale';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useLocationName } from '@/hooks/use-location-name';
import { useAppSelector } from '@/hooks/use-store';
import type { LocationSource } from '@/lib/location/active-location';
import { selectActiveLocation } from '@/store/location/location-selectors';

const SOURCE_ICONS: Record<LocationSource, IconName> = {
  city: 'map-marker',
  gps: 'crosshairs-gps',
  'fallback-city': 'map-marker-alert',
  'last-fix': 'map-marker-alert',
};

/** Names the active location and opens the City Picker. */
export function LocationChip(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const name = useLocationName();
  const source = useAppSelector(selectActiveLocation)?.source ?? 'city';

  return (
    <PressableScale
      aria-label={t('location.changeLocation', { name })}
      onPress={() => navigation.navigate('Cities')}
      style={styles.touchTarget}
    >
      <Chip icon={SOURCE_ICONS[source]} label={name} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, justifyContent: 'center' },
});
