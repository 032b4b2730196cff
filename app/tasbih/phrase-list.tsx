import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { Notice } from '@/components/ui/notice';
import { PressableScale } from '@/components/ui/pressable-scale';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { getSpokenPhrase, PRESET_PHRASES } from '@/lib/tasbih/tasbih-phrases';
import { selectCustomPhrase, selectTasbihCounter } from '@/store/tasbih/tasbih-slice';
import { CheckIndicator } from '@/components/ui/check-indicator';

import { PhraseText } from './phrase-text';

export function PhraseList({ onChoose }: { onChoose(phrase: string): void }): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const { phrase: currentPhrase, count } = useAppSelector(selectTasbihCounter);
  const customPhrase = useAppSelector(selectCustomPhrase);
  const phrases = [customPhrase, ...PRESET_PHRASES.map(({ textAr }) => textAr)].filter(
    (phrase) => phrase !== null,
  );

  return (
    <>
      {count > 0 && <Notice message={t('tasbih.phrase.savedNote', { value: count })} />}
      <ListGroup>
        {phrases.map((phrase) => {
          const isSelected = phrase === currentPhrase;
          return (
            <PressableScale
              key={phrase}
              role="radio"
              aria-label={getSpokenPhrase(phrase, language)}
              aria-checked={isSelected}
              onPress={() => onChoose(phrase)}
              style={styles.row}
            >
              <PhraseText phrase={phrase} showsMeaning />
              <CheckIndicator isChecked={isSelected} />
            </PressableScale>
          );
        })}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
