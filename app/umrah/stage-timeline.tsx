import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import StepIndicator from 'react-native-step-indicator';

import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';
import { type Stage, STAGES } from '@/lib/umrah/stage';
import { getStageStatus } from '@/lib/umrah/stage-progress';
import type { UmrahSession } from '@/lib/umrah/umrah-session';

import { StageCard } from './stage-card';
import { MARKER_SIZE, StageMarker } from './stage-marker';

export function StageTimeline({ session }: { session: UmrahSession | null }): ReactElement {
  const { colors } = useTheme();
  // StepIndicator spaces its markers evenly, so every card takes the height of the tallest.
  const [contentHeights, setContentHeights] = useState<Partial<Record<Stage, number>>>({});
  const firstUnfinishedIndex = STAGES.findIndex((stage) => getStageStatus(session, stage) !== 'done');
  const indicatorStyles = useMemo(
    () => ({
      stepIndicatorSize: MARKER_SIZE,
      currentStepIndicatorSize: MARKER_SIZE,
      currentStepStrokeWidth: 0,
      separatorStrokeWidth: 2,
      separatorFinishedColor: colors.accent,
      separatorUnFinishedColor: colors.track,
      stepIndicatorCurrentColor: 'transparent',
      stepIndicatorFinishedColor: 'transparent',
      stepIndicatorUnFinishedColor: 'transparent',
    }),
    [colors],
  );

  function renderMarker({ position }: { position: number }): ReactElement | undefined {
    const stage = STAGES[position];
    return stage && <StageMarker stage={stage} status={getStageStatus(session, stage)} />;
  }

  return (
    <View style={styles.timeline}>
      <View aria-hidden style={styles.indicator}>
        <StepIndicator
          direction="vertical"
          stepCount={STAGES.length}
          currentPosition={firstUnfinishedIndex === -1 ? STAGES.length : firstUnfinishedIndex}
          customStyles={indicatorStyles}
          renderStepIndicator={renderMarker}
        />
      </View>
      <View style={styles.cards}>
        {STAGES.map((stage) => (
          <StageCard
            key={stage}
            stage={stage}
            status={getStageStatus(session, stage)}
            minContentHeight={Math.max(0, ...Object.values(contentHeights))}
            onContentMeasured={(height) => setContentHeights((heights) => ({ ...heights, [stage]: height }))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', gap: SPACING.md, marginVertical: -SPACING.md / 2 },
  indicator: { width: MARKER_SIZE, pointerEvents: 'none' },
  cards: { flex: 1 },
});
