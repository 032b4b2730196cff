import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/app-text';
import { useLanguage } from '@/hooks/use-appearance';
import { findPresetPhrase } from '@/lib/tasbih/tasbih-phrases';

type PhraseTextProps = Pick<AppTextProps, 'align' | 'numberOfLines' | 'maxScale'> & {
  phrase: string;
  showsMeaning?: boolean;
};

/** A preset phrase in the hadith font, with its transliteration in English, or a custom phrase as typed. */
export function PhraseText({ phrase, showsMeaning = false, ...textProps }: PhraseTextProps): ReactElement {
  const isEnglish = useLanguage() === 'en';
  const preset = findPresetPhrase(phrase);

  return (
    <View style={styles.texts}>
      <AppText {...textProps} variant={preset ? 'hadith' : 'label'} style={styles.phrase}>
        {phrase}
      </AppText>
      {preset && isEnglish && <AppText {...textProps}>{preset.transliteration}</AppText>}
      {preset && isEnglish && showsMeaning && (
        <AppText {...textProps} variant="caption" color="textSecondary">
          {preset.meaning}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  // The phrase can be in any script, whatever the app's language.
  phrase: { writingDirection: 'auto' },
});
