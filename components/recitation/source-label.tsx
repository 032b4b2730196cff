import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';

export function SourceLabel({ label }: { label: string }): ReactElement {
  const t = useTranslator();

  return (
    <View style={styles.row}>
      <Icon name="book-open-variant" size={16} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        aria-label={t('recitation.source', { label })}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
});
