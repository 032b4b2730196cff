import { type ReactElement, useState } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useSetting } from '@/hooks/use-store';
import { chooseCity } from '@/store/location/location-thunks';

import { CityList } from './city-list';

export function CityPickerScreen({ navigation }: RootScreenProps<'Cities'>): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const isOnboardingComplete = useSetting('isOnboardingComplete');
  const [query, setQuery] = useState('');

  function closePicker(): void {
    // During onboarding, the first location makes the navigator replace this screen with Home.
    if (isOnboardingComplete && navigation.isFocused()) navigation.goBack();
  }

  function selectCity(cityId: string): void {
    dispatch(chooseCity(cityId));
    closePicker();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <ScreenHeader title={t('location.picker.title')} />
          <SearchField
            testID="city-search"
            label={t('location.picker.search')}
            value={query}
            onChangeText={setQuery}
          />
        </>
      }
    >
      <CityList query={query} onSelectCity={selectCity} onLocated={closePicker} />
    </Screen>
  );
}
