import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { NumberBadge } from '@/components/illustrations/number-badge';
import { SourceLabel } from '@/components/recitation/source-label';
import { AppText } from '@/components/ui/app-text';
import { ListGroup } from '@/components/ui/list-group';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { getSourceLabel } from '@/lib/content/sources';
import { MIQAT_CONTENT } from '@/lib/miqat/miqat-content';

import { MiqatDiagram } from './miqat-diagram';

export function MiqatList(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const { miqats, miqatNote, miqatSourceIds } = MIQAT_CONTENT;

  return (
    <ListGroup title={t('miqat.miqatsHeading')}>
      <View style={styles.section}>
        <MiqatDiagram />
        <AppText variant="caption" color="textSecondary" align="center">
          {t('miqat.diagramCaption')}
        </AppText>
      </View>
      {miqats.map(({ id, name, serves }, index) => (
        <View key={id} accessible style={styles.row}>
          <Svg viewBox="-12 -12 24 24" width={28} height={28} aria-hidden>
            <NumberBadge x={0} y={0} number={index + 1} />
          </Svg>
          <View style={styles.texts}>
            <AppText variant="label">{name[language]}</AppText>
            <AppText color="textSecondary">{serves[language]}</AppText>
          </View>
        </View>
      ))}
      <View style={styles.section}>
        <AppText>{miqatNote[language]}</AppText>
        <SourceLabel label={getSourceLabel(miqatSourceIds, language)} />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
