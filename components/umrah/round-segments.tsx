import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/use-appearance';
import { ROUND_NUMBERS } from '@/lib/umrah/round-logs';

/** Decorative: the count must also stand in text beside it. */
export function RoundSegments({ roundCount }: { roundCount: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.row}>
      {ROUND_NUMBERS.map((round) => (
        <View
          key={round}
          style={[styles.segment, { backgroundColor: round <= roundCount ? colors.accent : colors.track }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.pill },
});
