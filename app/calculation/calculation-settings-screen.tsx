import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocationNotice } from '@/components/location-notice';
import { PrayerStrip } from '@/components/prayer-strip';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useCardStyle } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useLocationName } from '@/hooks/use-location-name';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { useToday } from '@/hooks/use-today';
import { areDefaultOptions } from '@/lib/prayer-times/calculation-options';
import type { PrayerDay } from '@/lib/prayer-times/prayer-day';
import { calculationOptionsReset, selectCalculationOptions } from '@/store/calculation/calculation-slice';
import { selectPrayerDayCalculator } from '@/store/prayer-times/prayer-times-selectors';

import { HijriOffsetGroup, MinuteOffsetGroup } from './offset-groups';
import { AsrGroup, MethodGroup } from './option-groups';

function TimesPreview({ prayerDay }: { prayerDay: PrayerDay }): ReactElement {
  const t = useTranslator();
  const location = useLocationName();

  return (
    <View style={useCardStyle()}>
      <AppText variant="caption" weight="medium" color="accent" align="center" style={styles.previewTitle}>
        {t('calculation.previewTitle', { location })}
      </AppText>
      <PrayerStrip prayerDay={prayerDay} />
    </View>
  );
}

export function CalculationSettingsScreen(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const today = useToday();
  const isNarrow = useIsNarrowLayout();
  const options = useAppSelector(selectCalculationOptions);
  const prayerDay = useAppSelector(selectPrayerDayCalculator)?.(today);
  const preview = prayerDay ? <TimesPreview prayerDay={prayerDay} /> : <LocationNotice />;

  // The preview stays in view above the options, unless it would leave them too little room.
  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t('calculation.title')} />
          {!isNarrow && preview}
        </>
      }
    >
      {isNarrow && preview}
      <MethodGroup />
      <AsrGroup />
      <MinuteOffsetGroup prayerDay={prayerDay} />
      <HijriOffsetGroup today={today} />
      <Button
        variant="secondary"
        icon="restore"
        label={t('calculation.restoreDefaults')}
        disabled={areDefaultOptions(options)}
        onPress={() => dispatch(calculationOptionsReset())}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  previewTitle: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
});
