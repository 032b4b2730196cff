import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KaabaBadge } from '@/components/brand/kaaba-badge';
import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTheme, useTranslator } from '@/hooks/use-appearance';
import { getCity, getLocalizedName } from '@/lib/location/cities';

import { CityRow } from './city-row';
import { useChosenCity } from './use-chosen-city';

const BADGE_SIZE = 48;

const HOLY_CITIES = [
  { cityId: 'makkah', badge: <KaabaBadge size={BADGE_SIZE} /> },
  { cityId: 'madinah', badge: <IconBadge icon="mosque" size={BADGE_SIZE} /> },
];

type SelectProps = { onSelect(cityId: string): void };

function CityTile({ cityId, badge, onSelect }: SelectProps & (typeof HOLY_CITIES)[number]): ReactElement {
  const { colors } = useTheme();
  const name = getLocalizedName(getCity(cityId), useLanguage());
  const isChosen = useChosenCity()?.id === cityId;

  return (
    <PressableCard
      aria-label={name}
      aria-selected={isChosen}
      onPress={() => onSelect(cityId)}
      style={[styles.tile, isChosen && { borderColor: colors.accent }]}
    >
      {badge}
      <AppText weight="medium" align="center">
        {name}
      </AppText>
      {isChosen && (
        <View style={styles.checkMark}>
          <Icon name="check-circle" color="accent" />
        </View>
      )}
    </PressableCard>
  );
}

/** Makkah and Madinah, and the chosen city if it is another. */
export function CityShortcuts({ onSelect }: SelectProps): ReactElement {
  const t = useTranslator();
  const chosenCity = useChosenCity();

  return (
    <>
      <View style={styles.tiles}>
        {HOLY_CITIES.map((holyCity) => (
          <CityTile key={holyCity.cityId} {...holyCity} onSelect={onSelect} />
        ))}
      </View>
      {chosenCity && HOLY_CITIES.every(({ cityId }) => cityId !== chosenCity.id) && (
        <View style={styles.chosenCity}>
          <SectionTitle title={t('location.picker.chosenCity')} />
          <CityRow type="city" city={chosenCity} showsArea isFirstInGroup isLastInGroup onSelect={onSelect} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.md },
  tile: { flex: 1, alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  checkMark: { position: 'absolute', top: SPACING.sm, end: SPACING.sm },
  chosenCity: { gap: SPACING.sm },
});
