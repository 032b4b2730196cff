import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { KaabaBadge } from '@/components/brand/kaaba-badge';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';

export function SummaryHeading({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View style={styles.row}>
      <KaabaBadge size={52} />
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
