import { convertToHijri } from '@/lib/hijri/convert-to-hijri';
import { formatGregorianDate, formatHijriDate } from '@/lib/time/format-date';
import { getCivilDate, SAUDI_TIME_ZONE } from '@/lib/time/time-zone';
import type { Translator } from '@/locales/get-translator';

import type { Stage } from './stage';
import type { UmrahSession } from './umrah-session';

export function formatStageList(stages: Stage[], t: Translator): string {
  return stages.map((stage) => t(`umrah.stages.${stage}`)).join(t('umrah.listSeparator'));
}

/**
 * The date is Makkah's, so that it stays the same after the pilgrim flies home. An abandoned session is dated
 * by its start, because it may have been abandoned months later.
 */
export function formatSessionDates(
  session: UmrahSession,
  t: Translator,
): { hijri: string; gregorian: string } {
  const isoDate = getCivilDate(SAUDI_TIME_ZONE, Date.parse(session.doneAt.tahallul ?? session.startedAt));
  return { hijri: formatHijriDate(convertToHijri(isoDate), t), gregorian: formatGregorianDate(isoDate, t) };
}
