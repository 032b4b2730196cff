import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { CountControls } from '@/components/count-controls';
import { Screen } from '@/components/ui/screen';
import { StartUmrahSheet } from '@/components/umrah/start-umrah-sheet';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useKeepAwake } from '@/hooks/use-keep-awake';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { ROUNDS_PER_RITE } from '@/lib/umrah/round-logs';
import type { CounterId } from '@/lib/umrah/stage';
import { countRound, undoRound } from '@/store/umrah/counter-thunks';
import { selectCanCount, selectRoundCount } from '@/store/umrah/umrah-selectors';

import { CompletionSheet } from './completion-sheet';
import { CounterDial } from './counter-dial';
import { CounterHeader } from './counter-header';
import { FullScreenCounter } from './full-screen-counter';
import { RoundInProgress } from './round-in-progress';
import { StaleTawafQuestion } from './stale-tawaf-question';
import { useStaleCount } from './use-stale-count';

export function CounterView({ counterId }: { counterId: CounterId }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const roundCount = useAppSelector((state) => selectRoundCount(state, counterId));
  const canCount = useAppSelector((state) => selectCanCount(state, counterId));
  const [overlay, setOverlay] = useState<'start' | 'start-and-count' | 'full-screen' | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const { isStale, keepCount } = useStaleCount(counterId);
  const isComplete = roundCount === ROUNDS_PER_RITE;

  // The counter stays mounted under the screens that it opens, so the display stays on there too.
  useKeepAwake();

  // Brings the new count into view for a pilgrim who had scrolled down to a supplication.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [roundCount]);

  function incrementCount(): void {
    dispatch(countRound(counterId));
  }

  function closeOverlay(): void {
    setOverlay(null);
  }

  return (
    <>
      <Screen
        scrollRef={scrollRef}
        isScrollable={!isComplete}
        header={
          <CounterHeader
            counterId={counterId}
            roundCount={roundCount}
            onOpenFullScreen={() => setOverlay(canCount ? 'full-screen' : 'start')}
          />
        }
        footer={
          <CountControls
            increment={{
              testID: 'round-increment',
              label: t('counter.increment'),
              disabled: isComplete || isStale,
              onPress: canCount ? incrementCount : () => setOverlay('start-and-count'),
            }}
            undo={{
              testID: 'round-undo',
              disabled: roundCount === 0,
              onPress: () => dispatch(undoRound(counterId)),
            }}
          />
        }
      >
        <View style={[styles.body, isComplete && styles.completedBody]}>
          <CounterDial counterId={counterId} roundCount={roundCount} />
          {isComplete && <CompletionSheet counterId={counterId} />}
          {isStale && <StaleTawafQuestion roundCount={roundCount} onKeepCount={keepCount} />}
          {!isComplete && !isStale && <RoundInProgress counterId={counterId} roundCount={roundCount} />}
        </View>
      </Screen>
      {/* Outside Screen, whose content remounts at round 7. */}
      {overlay === 'full-screen' && !isStale && (
        <FullScreenCounter counterId={counterId} onExit={closeOverlay} />
      )}
      {overlay === 'start' && <StartUmrahSheet onClose={closeOverlay} />}
      {overlay === 'start-and-count' && <StartUmrahSheet onStarted={incrementCount} onClose={closeOverlay} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm },
  completedBody: { flex: 1, paddingHorizontal: SPACING.lg },
});
