import type { ReactElement } from 'react';

import { AlertSettingsGroup } from '@/app/alerts/alert-settings-group';
import { LocationSettingsGroup } from '@/app/cities/location-settings-group';
import type { RootScreenProps } from '@/app/navigation/routes';
import { PilgrimPicker } from '@/app/umrah/pilgrim-picker';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, StaticRow, SwitchRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { useCalculationLabel } from '@/hooks/use-calculation-label';
import { useAppDispatch, useSetting } from '@/hooks/use-store';
import { settingsChanged } from '@/store/settings/settings-slice';

import { ClearDataRow } from './clear-data-row';
import { DisplaySettingsGroup } from './display-settings-group';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const hasHaptics = useSetting('haptics');
  const calculationLabel = useCalculationLabel();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <DisplaySettingsGroup />
      <LocationSettingsGroup />
      <ListGroup title={t('settings.prayerTimes')}>
        <ListRow
          icon="tune-variant"
          title={t('settings.calculation')}
          subtitle={calculationLabel}
          onPress={() => navigation.navigate('CalculationSettings')}
        />
        <ListRow
          icon="widgets-outline"
          title={t('settings.widgets')}
          subtitle={t('settings.widgetsHint')}
          onPress={() => navigation.navigate('WidgetGallery')}
        />
      </ListGroup>
      <AlertSettingsGroup />
      <ListGroup title={t('settings.worship')}>
        <StaticRow icon="account-outline" title={t('settings.pilgrim')}>
          <PilgrimPicker />
        </StaticRow>
        <SwitchRow
          icon="vibrate"
          title={t('settings.haptics')}
          subtitle={t('settings.hapticsHint')}
          value={hasHaptics}
          onChange={(haptics) => dispatch(settingsChanged({ haptics }))}
        />
      </ListGroup>
      <ListGroup title={t('settings.app')}>
        <ListRow
          icon="information-outline"
          title={t('settings.about')}
          subtitle={t('settings.aboutHint')}
          onPress={() => navigation.navigate('About')}
        />
        <ClearDataRow />
      </ListGroup>
    </Screen>
  );
}
