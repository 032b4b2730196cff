import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RecitationText } from '@/components/recitation/recitation-text';
import { SourceLabel } from '@/components/recitation/source-label';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { type AdhkarItem, getAdhkarSourceLabel } from '@/lib/adhkar/adhkar-items';

type AdhkarCardProps = Pick<ViewProps, 'onLayout'> & {
  item: AdhkarItem;
  /** The item's counter. */
  children: ReactNode;
};

export function AdhkarCard({ item, onLayout, children }: AdhkarCardProps): ReactElement {
  const t = useTranslator();
  const language = useLanguage();

  return (
    <Card onLayout={onLayout}>
      {item.caption && (
        <AppText weight="medium" color="accent" align="center">
          {item.caption[language]}
        </AppText>
      )}
      <RecitationText recitation={item} showsMeaning />
      <View style={styles.details}>
        <View style={styles.source}>
          <SourceLabel label={getAdhkarSourceLabel(item.sourceIds, language)} />
        </View>
        <Chip label={t('recitation.repeat', { count: item.repeat })} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  source: { flexGrow: 1, flexBasis: 180 },
});
