import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { type Segment, SegmentedControl } from '@/components/ui/segmented-control';
import { ThemeOverride } from '@/components/ui/theme-override';
import { RADIUS, SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { useDirection, useTranslator } from '@/hooks/use-appearance';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { ADHKAR_WINDOWS, type AdhkarWindow } from '@/lib/adhkar/adhkar-window';
import type { AdhkarPeriod } from '@/lib/adhkar/find-adhkar-period';

import { AdhkarProgressRow } from './adhkar-progress-row';
import { WINDOW_ROUTES } from './window-routes';

/** Keeps the dark theme's gold in both themes: the light theme's lacks contrast on the selected segment. */
function NowBadge(): ReactElement {
  const t = useTranslator();

  return (
    <ThemeOverride theme={DARK_THEME}>
      <View style={styles.badge}>
        <AppText variant="caption" weight="bold" color="onGold" maxScale={1.15}>
          {t('adhkar.now')}
        </AppText>
      </View>
    </ThemeOverride>
  );
}

/** Selects a window that opened since the last visit. It never switches tabs while the user is reading. */
function useSelectWindowOnReturn(period: AdhkarPeriod, selectWindow: (window: AdhkarWindow) => void): void {
  const isVisible = useIsScreenVisible();
  const periodKey = `${period.date}/${period.latestWindow}`;
  const visitedPeriodKey = useRef(periodKey);

  const handleVisit = useEffectEvent(() => {
    if (visitedPeriodKey.current !== periodKey) selectWindow(period.latestWindow);
    visitedPeriodKey.current = periodKey;
  });

  useEffect(() => {
    if (isVisible) handleVisit();
  }, [isVisible]);
}

type AdhkarTabBarProps = MaterialTopTabBarProps & { period: AdhkarPeriod };

export function AdhkarTabBar({ state, navigation, period }: AdhkarTabBarProps): ReactElement {
  const t = useTranslator();
  const direction = useDirection();
  const selectedWindow = state.routes[state.index]?.name === WINDOW_ROUTES.morning ? 'morning' : 'evening';

  function selectWindow(window: AdhkarWindow): void {
    navigation.navigate(WINDOW_ROUTES[window]);
  }

  function createSegment(window: AdhkarWindow): Segment<AdhkarWindow> {
    const label = t(`adhkar.tabs.${window}`);
    if (window !== period.currentWindow) return { value: window, label };

    const spokenLabel = t('adhkar.currentTab', { label });
    return { value: window, label, spokenLabel, accessory: <NowBadge />, testID: 'adhkar-current-window' };
  }

  useSelectWindowOnReturn(period, selectWindow);

  return (
    <View style={[styles.bar, { direction }]}>
      <SegmentedControl
        label={t('adhkar.title')}
        segmentRole="tab"
        segments={ADHKAR_WINDOWS.map(createSegment)}
        value={selectedWindow}
        onChange={selectWindow}
      />
      <AdhkarProgressRow session={{ date: period.date, window: selectedWindow }} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  badge: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_THEME.colors.gold,
  },
});
