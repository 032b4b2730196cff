import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';

type LegendRowProps = {
  label: string;
  /** SVG shapes, centred on the origin, within 14 units of it. */
  children: ReactNode;
};

/** Labels are outside the SVG, because native SVG text neither wraps nor follows the text size settings. */
export function LegendRow({ label, children }: LegendRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View aria-hidden>
        <Svg viewBox="-14 -14 28 28" width={28} height={28}>
          {children}
        </Svg>
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 2 },
  label: { flex: 1 },
});
