import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { positionRequestCancelled, selectIsLocating } from '@/store/location/location-slice';
import { switchToGps } from '@/store/location/location-thunks';
import { settingsChanged } from '@/store/settings/settings-slice';

import { FeatureList } from './feature-list';
import { WelcomeHero } from './welcome-hero';

const LANGUAGE_SEGMENTS = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English', testID: 'onboarding-language-en' },
] as const;

/** The first location completes onboarding, and the navigator then replaces this screen with Home. */
export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const isLocating = useAppSelector(selectIsLocating);

  async function locateUser(): Promise<void> {
    if ((await dispatch(switchToGps())) === 'failure') navigation.navigate('Cities');
  }

  function openCityPicker(): void {
    // A late fix would otherwise close the picker while the user reads it.
    dispatch(positionRequestCancelled());
    navigation.navigate('Cities');
  }

  return (
    <Screen
      header={
        <SegmentedControl
          label={t('location.onboarding.language')}
          segments={LANGUAGE_SEGMENTS}
          value={language}
          onChange={(lang) => dispatch(settingsChanged({ lang }))}
        />
      }
      footer={
        <>
          <Button
            testID="onboarding-use-location"
            icon="crosshairs-gps"
            label={t(isLocating ? 'location.locating' : 'location.useMyLocation')}
            isLoading={isLocating}
            onPress={() => void locateUser()}
          />
          <Button
            testID="onboarding-pick-city"
            variant="secondary"
            icon="city-variant-outline"
            label={t('location.pickCity')}
            onPress={openCityPicker}
          />
        </>
      }
    >
      <WelcomeHero />
      <FeatureList />
      <View style={styles.purpose}>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('location.onboarding.locationPurpose')}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingHorizontal: SPACING.lg },
});
