import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { getLocalizedName } from '@/lib/location/cities';
import { listPickerItems, type PickerItem } from '@/lib/location/list-picker-items';
import { SearchResultList } from '@/components/ui/search-result-list';

import { CityRow } from './city-row';
import { CityShortcuts } from './city-shortcuts';
import { GpsOption } from './gps-option';

type CityListProps = { query: string; onSelectCity(cityId: string): void; onLocated(): void };

function getItemKey(item: PickerItem): string {
  return item.type === 'city' ? item.city.id : `region-${item.region.id}`;
}

export function CityList({ query, onSelectCity, onLocated }: CityListProps): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const items = useMemo(() => listPickerItems(query), [query]);
  const isGroupedByRegion = items[0]?.type === 'region';

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if (item.type === 'city') return <CityRow {...item} onSelect={onSelectCity} />;
    return (
      <View style={styles.regionHeading}>
        <SectionTitle title={getLocalizedName(item.region, language)} />
      </View>
    );
  }

  return (
    <SearchResultList
      query={query}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => item.type}
      ListHeaderComponent={
        isGroupedByRegion ? (
          <View style={styles.options}>
            <GpsOption onLocated={onLocated} />
            <CityShortcuts onSelect={onSelectCity} />
          </View>
        ) : null
      }
      ListEmptyComponent={
        <View style={styles.options}>
          <EmptyState
            icon="map-search-outline"
            title={t('location.picker.empty.title')}
            message={t('location.picker.empty.message')}
          />
          <GpsOption onLocated={onLocated} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
  regionHeading: { paddingVertical: SPACING.sm },
});
