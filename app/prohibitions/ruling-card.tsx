import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceLabel } from '@/components/recitation/source-label';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { type Tone, TONE_COLORS } from '@/components/ui/tone';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTheme, useTranslator } from '@/hooks/use-appearance';
import type { Ruling, RulingGroup } from '@/lib/content/prohibitions';
import { getSourceLabel } from '@/lib/content/sources';

import { getRulingIcon } from './ruling-icons';

const GROUP_TONES: Record<RulingGroup, Tone> = {
  everyone: 'danger',
  men: 'danger',
  women: 'danger',
  expiation: 'neutral',
  allowed: 'accent',
  unconfirmed: 'neutral',
};

/** States its own status, because search results mix forbidden and allowed acts without headings. */
export function RulingCard({ ruling }: { ruling: Ruling }): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const { colors } = useTheme();
  const { group, title, text, consequence, sourceIds } = ruling;
  const tone = GROUP_TONES[group];

  return (
    <Card testID="prohibition-row" accessible>
      <View style={styles.header}>
        <IconBadge icon={getRulingIcon(ruling)} tone={tone} shape="square" />
        <View style={styles.titles}>
          <AppText variant="label">{title[language]}</AppText>
          <AppText variant="caption" weight="medium" color={TONE_COLORS[tone].content}>
            {t(`prohibitions.statuses.${group}`)}
          </AppText>
        </View>
      </View>
      <AppText>{text[language]}</AppText>
      {consequence && (
        <View style={[styles.consequence, { borderColor: colors.border }]}>
          <AppText variant="caption" weight="medium" color="textSecondary">
            {t('prohibitions.consequence')}
          </AppText>
          <AppText>{consequence === 'fidyah' ? t('prohibitions.fidyah') : consequence[language]}</AppText>
        </View>
      )}
      {sourceIds.length > 0 && <SourceLabel label={getSourceLabel(sourceIds, language)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  consequence: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
