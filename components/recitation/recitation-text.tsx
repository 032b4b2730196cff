import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTheme, useTranslator } from '@/hooks/use-appearance';
import { getArabicParagraphs, getTransliteration, type Recitation } from '@/lib/content/recitation';

import { ArabicParagraphText } from './arabic-paragraph-text';

type RecitationTextProps = { recitation: Recitation; showsMeaning?: boolean };

/** The Arabic text. In English it is followed by the transliteration and, with `showsMeaning`, the meaning. */
export function RecitationText({ recitation, showsMeaning = false }: RecitationTextProps): ReactElement {
  const t = useTranslator();
  const { colors } = useTheme();
  const isEnglish = useLanguage() === 'en';

  return (
    <View>
      {getArabicParagraphs(recitation).map((paragraph) => (
        <ArabicParagraphText key={paragraph.text} {...paragraph} />
      ))}
      {isEnglish && <AppText align="center">{getTransliteration(recitation)}</AppText>}
      {isEnglish && showsMeaning && (
        <View style={[styles.meaning, { borderColor: colors.border }]}>
          <AppText variant="caption" weight="medium" color="accent">
            {t('recitation.meaning')}
          </AppText>
          <AppText color="textSecondary">{recitation.meaning}</AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meaning: { marginTop: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
});
