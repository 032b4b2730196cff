import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RootScreenProps } from '@/app/navigation/routes';
import { LanguageSwitch } from '@/components/language-switch';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { positionRequestCancelled, selectIsLocating } from '@/store/location/location-slice';
import { switchToGps } from '@/store/location/location-thunks';

import { FeatureList } from './feature-list';
import { WelcomeHero } from './welcome-hero';

/** The first location completes onboarding, and the navigator then replaces this screen with Home. */
export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>): ReactElement {
  const t = useTranslator();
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
      header={<LanguageSwitch />}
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
      <AppText variant="caption" color="textSecondary" align="center" style={styles.purpose}>
        {t('location.onboarding.locationPurpose')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingHorizontal: SPACING.lg },
});
