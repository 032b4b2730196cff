import type { Translator } from '@/locales/get-translator';

import type { Turn } from './turn';

const MAX_FRACTIONAL_DISTANCE_KM = 10;

export function formatBearing(bearingDegrees: number): string {
  return `${Math.round(bearingDegrees) % 360}°`;
}

export function formatKaabaDistance(distanceKm: number, t: Translator): string {
  const maximumFractionDigits = distanceKm < MAX_FRACTIONAL_DISTANCE_KM ? 1 : 0;
  // The fixed locale keeps the digits Western in both languages.
  return t('qibla.distance', { distance: distanceKm.toLocaleString('en-US', { maximumFractionDigits }) });
}

/** Words `turn` as an instruction that starts from the phone's heading, from north or from the sun. */
export function formatTurn(turn: Turn, start: 'heading' | 'north' | 'sun', t: Translator): string {
  return t(`qibla.turnFrom.${start}.${turn.direction}`, { angle: t('qibla.angle', { count: turn.degrees }) });
}
