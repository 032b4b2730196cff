import type { Translator } from '@/locales/get-translator';

import { type CalculationOptions, hasMinuteOffsets } from './calculation-options';

/** Names the method and every other option that is off its default: "Karachi, Hanafi Asr, adjusted times". */
export function getCalculationLabel(options: CalculationOptions, t: Translator): string {
  return [
    t(`calculation.methods.${options.method}.name`),
    options.asrShadowFactor === 2 && t('calculation.label.hanafiAsr'),
    hasMinuteOffsets(options) && t('calculation.label.adjustedTimes'),
    options.hijriOffsetDays !== 0 && t('calculation.label.adjustedHijriDate'),
  ]
    .filter(Boolean)
    .join(t('prayerTimes.listSeparator'));
}
