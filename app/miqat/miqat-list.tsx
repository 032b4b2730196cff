import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceLabel } from '@/components/recitation/source-label';
import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { StaticRow } from '@/components/ui/list-row';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { getSourceLabel } from '@/lib/content/sources';
import { MIQAT_CONTENT } from '@/lib/miqat/miqat-content';

export function MiqatList(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const { miqats, miqatNote, miqatSourceIds } = MIQAT_CONTENT;

  return (
    <ListGroup title={t('miqat.miqatsHeading')}>
      {miqats.map(({ id, name, serves }) => (
        <StaticRow
          key={id}
          icon="map-marker-radius-outline"
          title={name[language]}
          subtitle={serves[language]}
        />
      ))}
      <View style={styles.note}>
        <AppText>{miqatNote[language]}</AppText>
        <SourceLabel label={getSourceLabel(miqatSourceIds, language)} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  note: { gap: SPACING.sm, padding: SPACING.lg },
});
