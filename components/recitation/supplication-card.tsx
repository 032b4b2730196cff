import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { getSourceLabel } from '@/lib/content/sources';
import type { Supplication } from '@/lib/content/umrah-content';

import { RecitationText } from './recitation-text';
import { SourceLabel } from './source-label';

type SupplicationCardProps = {
  supplication: Supplication;
  /** Omits the title, the meaning and the source, for reading during a rite. */
  isCompact?: boolean;
};

export function SupplicationCard({ supplication, isCompact = false }: SupplicationCardProps): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const { title, context, repeat, sourceIds } = supplication;
  const repeatChip = repeat !== null && repeat > 1 && (
    <Chip icon="repeat" label={t('recitation.repeat', { count: repeat })} style={styles.repeat} />
  );

  if (isCompact) {
    return (
      <Card style={styles.compact}>
        <AppText variant="caption" color="textSecondary" align="center">
          {context[language]}
        </AppText>
        {repeatChip}
        <RecitationText recitation={supplication} />
      </Card>
    );
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="label">
          {title[language]}
        </AppText>
        <AppText color="textSecondary">{context[language]}</AppText>
      </View>
      {repeatChip}
      <RecitationText recitation={supplication} showsMeaning />
      <SourceLabel label={getSourceLabel(sourceIds, language)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  compact: { gap: SPACING.xs, paddingVertical: SPACING.md },
  repeat: { alignSelf: 'center' },
});
