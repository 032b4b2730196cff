import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';

/** Decorative: the figure that it shows must also stand in text beside it. `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.track }]}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, height: 6, flexDirection: 'row', borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { borderRadius: RADIUS.pill },
});
