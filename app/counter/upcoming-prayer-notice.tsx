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
/** The congregation, which is what interrupts the rite, starts some minutes after the adhan. */
const NOTICE_GRACE_PERIOD_MS = 15 * MS_PER_MINUTE;

/** Shown when the next prayer is near enough to interrupt the rite. `isBrief` omits the advice. */
export function UpcomingPrayerNotice({ isBrief = false }: { isBrief?: boolean }): ReactElement | null {
  const t = useTranslator();
  const nextPrayer = useNextPrayer(NOTICE_GRACE_PERIOD_MS);
  const nowMs = useNow(10 * MS_PER_SECOND);

  if (!nextPrayer || nextPrayer.atMs - nowMs >= NOTICE_LEAD_MS) return null;

  const prayer = getPrayerLabel(nextPrayer.name, nextPrayer.prayerDay.date, t);
  const title =
    nowMs < nextPrayer.atMs
      ? t('counter.upcomingPrayer.title', { prayer, duration: formatDuration(nextPrayer.atMs - nowMs, t) })
      : t('counter.upcomingPrayer.startedTitle', { prayer });
  const texts = isBrief ? { message: title } : { title, message: t('counter.upcomingPrayer.message') };

  return <Notice tone="gold" icon={PRAYER_ICONS[nextPrayer.name]} {...texts} />;
}
