import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';

type CardHeadingProps = { badge: ReactNode; title: string; subtitle: string; accessory?: ReactNode };

export function CardHeading({ badge, title, subtitle, accessory }: CardHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      {badge}
      <View style={styles.texts}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
