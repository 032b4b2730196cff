import type { ReactElement } from 'react';

import { PRAYER_ICONS } from '@/components/prayer-icons';
import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useNextPrayer } from '@/hooks/use-next-prayer';
import { useNow } from '@/hooks/use-now';
import { getPrayerLabel } from '@/lib/prayer-times/get-prayer-label';
import { formatDuration } from '@/lib/time/format-duration';
import { MS_PER_MINUTE, MS_PER_SECOND } from '@/lib/time/units';

const NOTICE_LEAD_MS = 20 * MS_PER_MINUTE;

/** Shown when the next prayer is near enough to interrupt the rite. `isBrief` omits the advice. */
export function UpcomingPrayerNotice({ isBrief = false }: { isBrief?: boolean }): ReactElement | null {
  const t = useTranslator();
  const nextPrayer = useNextPrayer();
  const nowMs = useNow(10 * MS_PER_SECOND);

  if (!nextPrayer || nextPrayer.atMs - nowMs >= NOTICE_LEAD_MS) return null;

  const title = t('counter.upcomingPrayer.title', {
    prayer: getPrayerLabel(nextPrayer.name, nextPrayer.prayerDay.date, t),
    duration: formatDuration(nextPrayer.atMs - nowMs, t),
  });
  const texts = isBrief ? { message: title } : { title, message: t('counter.upcomingPrayer.message') };

  return <Notice tone="gold" icon={PRAYER_ICONS[nextPrayer.name]} {...texts} />;
}
