import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GLYPH_OVERFLOW_EM } from '@/components/recitation/glyph-overflow';
import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useLanguage } from '@/hooks/use-appearance';
import { findPresetPhrase } from '@/lib/tasbih/tasbih-phrases';

const LARGE_FONT_SIZE = 32;

type PhraseTextProps = Pick<AppTextProps, 'align' | 'numberOfLines' | 'maxScale'> & {
  phrase: string;
  isLarge?: boolean;
  showsMeaning?: boolean;
};

/** A preset phrase in the hadith font, with its transliteration in English, or a custom phrase as typed. */
export function PhraseText({
  phrase,
  isLarge = false,
  showsMeaning = false,
  ...textProps
}: PhraseTextProps): ReactElement {
  const isEnglish = useLanguage() === 'en';
  const preset = findPresetPhrase(phrase);
  const fontSize = isLarge ? LARGE_FONT_SIZE : TEXT_VARIANTS.hadith.fontSize;

  if (!preset) {
    return (
      <AppText {...textProps} variant="label" style={[styles.fill, styles.customPhrase]}>
        {phrase}
      </AppText>
    );
  }

  return (
    <View style={styles.fill}>
      <AppText
        {...textProps}
        variant="hadith"
        fontSize={fontSize}
        accessibilityLanguage="ar"
        style={{ paddingVertical: fontSize * GLYPH_OVERFLOW_EM }}
      >
        {preset.textAr}
      </AppText>
      {isEnglish && <AppText {...textProps}>{preset.transliteration}</AppText>}
      {isEnglish && showsMeaning && (
        <AppText {...textProps} variant="caption" color="textSecondary">
          {preset.meaning}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A custom phrase can be in any script, whatever the app's language.
  customPhrase: { writingDirection: 'auto' },
});
