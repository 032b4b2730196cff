import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { ModalWindow } from '@/components/ui/modal-window';
import { ThemeOverride } from '@/components/ui/theme-override';
import { RoundSegments } from '@/components/umrah/round-segments';
import { UnsavedNotice } from '@/components/unsaved-notice';
import { SPACING } from '@/constants/layout';
import { DARK_THEME } from '@/constants/theme';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { ROUNDS_PER_RITE } from '@/lib/umrah/round-logs';
import type { CounterId } from '@/lib/umrah/stage';
import { triggerHaptic } from '@/store/device/device-thunks';
import { countRound, undoRound } from '@/store/umrah/counter-thunks';
import { selectRoundCount } from '@/store/umrah/umrah-selectors';

import { FullScreenControls } from './full-screen-controls';
import { FullScreenNumber } from './full-screen-number';
import { HoldTarget } from './hold-target';
import { RapidCountNotice } from './rapid-count-notice';
import { RoundHeading } from './round-heading';
import { UpcomingPrayerNotice } from './upcoming-prayer-notice';

const NEAR_BLACK = '#030706';

type FullScreenCounterProps = { counterId: CounterId; onExit(): void };

/** Counting for the crowd. The controls are at the top, which leaves the thumb's whole reach for counting. */
export function FullScreenCounter({ counterId, onExit }: FullScreenCounterProps): ReactElement {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const roundCount = useAppSelector((state) => selectRoundCount(state, counterId));
  const isComplete = roundCount === ROUNDS_PER_RITE;
  const instruction = t(isComplete ? 'counter.fullScreen.complete' : 'counter.fullScreen.instruction');

  function handleUndo(): void {
    dispatch(undoRound(counterId));
    dispatch(triggerHaptic('press'));
  }

  return (
    <ModalWindow onClose={onExit}>
      <StatusBar style="light" />
      <ThemeOverride theme={DARK_THEME}>
        <View onAccessibilityEscape={onExit} style={[styles.screen, { paddingTop: insets.top + SPACING.md }]}>
          <FullScreenControls canUndo={roundCount > 0} onUndo={handleUndo} onExit={onExit} />
          <HoldTarget
            label={`${t('counter.progress', { count: roundCount })}. ${instruction}`}
            disabled={isComplete}
            onHold={() => dispatch(countRound(counterId))}
            style={[styles.countArea, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            <UnsavedNotice />
            <UpcomingPrayerNotice isBrief />
            <RapidCountNotice counterId={counterId} hasActions={false} />
            <FullScreenNumber roundCount={roundCount} />
            <RoundSegments roundCount={roundCount} />
            <RoundHeading counterId={counterId} />
            <AppText variant="caption" color="textSecondary" align="center" maxScale={1.15}>
              {instruction}
            </AppText>
          </HoldTarget>
        </View>
      </ThemeOverride>
    </ModalWindow>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: SPACING.sm, backgroundColor: NEAR_BLACK },
  countArea: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, userSelect: 'none' },
});
