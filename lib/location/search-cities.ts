import { createSearchIndex, type SearchIndex } from '@/lib/text/create-search-index';
import { normalizeSearchText } from '@/lib/text/normalize-search-text';

import { CITIES, type City, getCountry, getRegion } from './cities';

/** Words that people add to a name, in normalised form: "مدينة جدة", "Makkah city". */
const AREA_TYPE_WORDS = /(^| )(مدينه|محافظه|منطقه|المنطقه|city|governorate|region|province)(?= |$)/g;

let cityIndex: SearchIndex<City> | undefined;

/** Takes the first city of every region, then the second, so that "ma" ranks Madinah above Maysan. */
function listCitiesByProminence(): City[] {
  const citiesByRank: City[][] = [];
  let rank = 0;
  CITIES.forEach((city, index) => {
    rank = city.region === CITIES[index - 1]?.region ? rank + 1 : 0;
    (citiesByRank[rank] ??= []).push(city);
  });
  return citiesByRank.flat();
}

function getSearchFields(city: City): string[][] {
  const country = getCountry(city);
  return [
    [city.nameAr, city.nameEn, ...city.aliases],
    [...getRegion(city).searchTerms, country.nameAr, country.nameEn, ...country.aliases],
  ];
}

/** Searches names, aliases, regions and countries in both languages. The first call builds the index. */
export function searchCities(query: string): City[] {
  cityIndex ??= createSearchIndex(listCitiesByProminence(), getSearchFields);
  const cities = cityIndex.search(query);
  if (cities.length > 0) return cities;

  const queryWithoutAreaType = normalizeSearchText(query).replace(AREA_TYPE_WORDS, '');
  return queryWithoutAreaType.trim() === '' ? [] : cityIndex.search(queryWithoutAreaType);
}
