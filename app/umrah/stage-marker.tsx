import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-appearance';
import { type Stage, STAGES } from '@/lib/umrah/stage';
import type { StageStatus } from '@/lib/umrah/stage-progress';

export const MARKER_SIZE = 36;

const STATUS_COLORS: Record<StageStatus, { content: ColorName; surface: ColorName; border: ColorName }> = {
  todo: { content: 'textSecondary', surface: 'overlaySurface', border: 'track' },
  doing: { content: 'onGold', surface: 'gold', border: 'gold' },
  done: { content: 'onPrimary', surface: 'primary', border: 'primary' },
};

/** A check mark for a stage that is done, otherwise its number. */
export function StageMarker({ stage, status }: { stage: Stage; status: StageStatus }): ReactElement {
  const { colors } = useTheme();
  const { content, surface, border } = STATUS_COLORS[status];

  return (
    <View
      aria-hidden
      style={[styles.marker, { backgroundColor: colors[surface], borderColor: colors[border] }]}
    >
      {status === 'done' ? (
        <Icon name="check-bold" size={20} color={content} />
      ) : (
        <AppText weight="bold" color={content} maxScale={1.15}>
          {STAGES.indexOf(stage) + 1}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: MARKER_SIZE / 2,
  },
});
