import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './app-text';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <AppText role="heading" weight="medium" color="textSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
