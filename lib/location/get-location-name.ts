import type { Language } from '@/lib/text/language';
import type { Translator } from '@/locales/get-translator';

import type { ActiveLocation } from './active-location';
import { getLocalizedName } from './cities';

export function getLocationName(
  location: Pick<ActiveLocation, 'city' | 'source'> | null,
  language: Language,
  t: Translator,
): string {
  if (!location) return t('location.name.none');
  if (location.city) return getLocalizedName(location.city, language);
  return t(location.source === 'gps' ? 'location.name.current' : 'location.name.last');
}
