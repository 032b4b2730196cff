import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { RADIUS } from '@/constants/layout';
import { useLanguage, useTheme } from '@/hooks/use-appearance';
import { getCityAreaName, getLocalizedName } from '@/lib/location/cities';
import type { CityItem } from '@/lib/location/list-picker-items';
import { Divider } from '@/components/ui/divider';

import { useChosenCity } from './use-chosen-city';

type CityRowProps = CityItem & { onSelect(cityId: string): void };

/** The list recycles rows, so each draws its own slice of the card that surrounds its group. */
export function CityRow({
  city,
  showsArea,
  isFirstInGroup,
  isLastInGroup,
  onSelect,
}: CityRowProps): ReactElement {
  const language = useLanguage();
  const { colors } = useTheme();
  const isChosen = useChosenCity() === city;

  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirstInGroup && styles.firstSlice,
        isLastInGroup && styles.lastSlice,
      ]}
    >
      {!isFirstInGroup && <Divider />}
      <ListRow
        testID="city-row"
        title={getLocalizedName(city, language)}
        subtitle={showsArea ? getCityAreaName(city, language) : undefined}
        aria-selected={isChosen}
        accessory={isChosen && <Icon name="check-circle" color="accent" />}
        onPress={() => onSelect(city.id)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { borderLeftWidth: 1, borderRightWidth: 1 },
  firstSlice: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSlice: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
