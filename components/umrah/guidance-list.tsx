import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Chip } from '@/components/ui/chip';
import { Icon, type IconName } from '@/components/ui/icon';
import { type Tone, TONE_COLORS } from '@/components/ui/tone';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTheme, useTranslator } from '@/hooks/use-appearance';
import { useSetting } from '@/hooks/use-store';
import { filterByAudience, shouldLabelAudience } from '@/lib/content/audience';
import type { Guidance } from '@/lib/content/guidance';

const BULLET_SIZE = 28;

type GuidanceListProps = {
  items: Guidance[];
  /** Marks every item. Without it the items are numbered. */
  icon?: IconName;
  tone?: Tone;
};

/** Lists the items that apply to the pilgrim. */
export function GuidanceList({ items, icon, tone = 'accent' }: GuidanceListProps): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const { colors } = useTheme();
  const pilgrim = useSetting('pilgrim');
  const { content, surface } = TONE_COLORS[tone];

  return (
    <View style={styles.list}>
      {filterByAudience(items, pilgrim).map(({ id, audience, title, text }, index) => (
        <View key={id} accessible style={styles.item}>
          <View style={styles.heading}>
            <View style={[styles.bullet, { backgroundColor: colors[surface] }]}>
              {icon ? (
                <Icon name={icon} size={16} color={content} />
              ) : (
                <AppText variant="caption" weight="bold" color={content} maxScale={1.15}>
                  {index + 1}
                </AppText>
              )}
            </View>
            <View style={styles.title}>
              <AppText variant="label">{title[language]}</AppText>
              {audience !== 'everyone' && shouldLabelAudience(audience, pilgrim) && (
                <Chip label={t(`umrah.audiences.${audience}`)} />
              )}
            </View>
          </View>
          <AppText color="textSecondary">{text[language]}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  item: { gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bullet: {
    width: BULLET_SIZE,
    height: BULLET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BULLET_SIZE / 2,
  },
  title: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
