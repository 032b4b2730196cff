import { normalizeSearchText } from '@/lib/text/normalize-search-text';

import { type City, REGIONS, type Region, SAUDI_COUNTRY_ID } from './cities';
import { searchCities } from './search-cities';

export interface CityItem {
  type: 'city';
  city: City;
  /** False where the heading above the row already names the city's area. */
  showsArea: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

export type PickerItem = CityItem | { type: 'region'; region: Region };

function createCityItems(cities: City[], hasRegionHeading: boolean): CityItem[] {
  return cities.map((city, index) => ({
    type: 'city',
    city,
    showsArea: !hasRegionHeading || city.country !== SAUDI_COUNTRY_ID,
    isFirstInGroup: index === 0,
    isLastInGroup: index === cities.length - 1,
  }));
}

/** Returns the matches for `query`, best first, or for a blank query every city under its region. */
export function listPickerItems(query: string): PickerItem[] {
  // The blank query builds the search index when the picker opens, so that no keystroke pays for it.
  const cities = searchCities(query);
  if (normalizeSearchText(query) !== '') return createCityItems(cities, false);

  return REGIONS.flatMap((region): PickerItem[] => {
    const regionCities = cities.filter((city) => city.region === region.id);
    return [{ type: 'region', region }, ...createCityItems(regionCities, true)];
  });
}
