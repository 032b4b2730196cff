import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useTranslator } from '@/hooks/use-appearance';

export function BackToTodayButton({ onPress }: { onPress(): void }): ReactElement {
  const t = useTranslator();

  return <Button isCompact icon="calendar-today" label={t('prayerTimes.backToToday')} onPress={onPress} />;
}
