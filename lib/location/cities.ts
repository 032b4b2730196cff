import countries from '@/data/cities/countries.json';
import regions from '@/data/cities/regions.json';
import saudiCities from '@/data/cities/saudi-cities.json';
import worldCities from '@/data/cities/world-cities.json';
import type { Coordinates } from '@/lib/geo/coordinates';
import type { Language } from '@/lib/text/language';

interface NamedRecord {
  id: string;
  nameAr: string;
  nameEn: string;
}

export interface City extends NamedRecord, Coordinates {
  /** Other names and spellings, for search only. */
  aliases: string[];
  /** The id of a `Region`. */
  region: string;
  /** The id of a `Country`: its ISO 3166-1 alpha-2 code. */
  country: string;
  tz: string;
}

export interface Region extends NamedRecord {
  /** Queries that list the region's cities. Empty for a region that is named after one of its cities. */
  searchTerms: string[];
}

export interface Country extends NamedRecord {
  aliases: string[];
}

export const SAUDI_COUNTRY_ID = 'SA';

/** Ordered by region, with a region's principal cities first. */
export const CITIES: readonly City[] = [...saudiCities, ...worldCities];

export const REGIONS: readonly Region[] = regions;

function getRecord<Entry extends NamedRecord>(records: readonly Entry[], id: string): Entry {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RangeError(`No bundled city, region or country has the id "${id}"`);
  return record;
}

/** Returns null for an unknown `cityId`, which a stored setting from another release can hold. */
export function findCity(cityId: string | null): City | null {
  return CITIES.find((city) => city.id === cityId) ?? null;
}

export function getCity(cityId: string): City {
  return getRecord(CITIES, cityId);
}

export function getRegion(city: City): Region {
  return getRecord(REGIONS, city.region);
}

export function getCountry(city: City): Country {
  return getRecord<Country>(countries, city.country);
}

export function getLocalizedName({ nameAr, nameEn }: NamedRecord, language: Language): string {
  return language === 'ar' ? nameAr : nameEn;
}

/** Returns the name that tells `city` apart: its region in Saudi Arabia, and its country elsewhere. */
export function getCityAreaName(city: City, language: Language): string {
  return getLocalizedName(city.country === SAUDI_COUNTRY_ID ? getRegion(city) : getCountry(city), language);
}
