import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PressableCard } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { useTranslator } from '@/hooks/use-appearance';
import type { AdhkarWindow } from '@/lib/adhkar/adhkar-window';
import { CardHeading } from '@/components/ui/card-heading';

import { useAdhkarPeriod } from './use-adhkar-period';
import { useWindowProgress } from './use-window-progress';
import { WINDOW_ROUTES } from './window-routes';

const WINDOW_ICONS: Record<AdhkarWindow, IconName> = { morning: 'weather-sunny', evening: 'weather-night' };

/** Opens the current window or, between the windows, the one that opened last. */
export function AdhkarShortcut(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const { date, latestWindow: window, currentWindow } = useAdhkarPeriod();
  const { isFinished, label: progress } = useWindowProgress({ date, window });
  const title = t(`adhkar.windowTitles.${window}`);
  const status = currentWindow && !isFinished ? t('adhkar.currentProgress', { progress }) : progress;

  function openWindow(): void {
    navigation.navigate('MainTabs', { screen: 'Adhkar', params: { screen: WINDOW_ROUTES[window] } });
  }

  return (
    <PressableCard aria-label={`${title}. ${status}`} onPress={openWindow}>
      <CardHeading
        badge={<IconBadge icon={isFinished ? 'check' : WINDOW_ICONS[window]} />}
        title={title}
        subtitle={status}
        accessory={<Icon name="chevron-right" color="textSecondary" />}
      />
    </PressableCard>
  );
}
