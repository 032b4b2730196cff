import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { GpsFailureNotice } from '@/components/gps-failure-notice';
import { Icon } from '@/components/ui/icon';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { getLocalizedName } from '@/lib/location/cities';

import { GpsRow } from './gps-row';
import { useChosenCity } from './use-chosen-city';

/** The location mode: GPS, or a city from the City Picker. */
export function LocationSettingsGroup(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const navigation = useNavigation();
  const chosenCity = useChosenCity();

  return (
    <>
      <ListGroup title={t('location.settingsTitle')}>
        <GpsRow />
        <ListRow
          icon="city-variant-outline"
          title={t('location.pickCity')}
          subtitle={chosenCity ? getLocalizedName(chosenCity, language) : t('location.cityHint')}
          aria-selected={chosenCity !== null}
          accessory={chosenCity ? <Icon name="check-circle" color="accent" /> : undefined}
          onPress={() => navigation.navigate('Cities')}
        />
      </ListGroup>
      <GpsFailureNotice />
    </>
  );
}
