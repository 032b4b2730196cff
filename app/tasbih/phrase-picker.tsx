import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SPACING } from '@/constants/layout';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { useIsNarrowLayout } from '@/hooks/use-is-narrow-layout';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { getSpokenPhrase } from '@/lib/tasbih/tasbih-phrases';
import { selectTasbihCounter } from '@/store/tasbih/tasbih-slice';
import { chooseTasbihPhrase } from '@/store/tasbih/tasbih-thunks';

import { PhraseSheet } from './phrase-sheet';
import { PhraseText } from './phrase-text';

export function PhrasePicker(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const isNarrow = useIsNarrowLayout();
  const dispatch = useAppDispatch();
  const phrase = useAppSelector((state) => selectTasbihCounter(state).phrase);
  const [isOpen, setIsOpen] = useState(false);
  // Held here, so that closing the sheet keeps what was typed.
  const [draft, setDraft] = useState('');

  function handleChoose(chosenPhrase: string): void {
    dispatch(chooseTasbihPhrase(chosenPhrase));
    setIsOpen(false);
  }

  return (
    <>
      <PressableCard
        aria-label={t('tasbih.phrase.change', { phrase: getSpokenPhrase(phrase, language) })}
        onPress={() => setIsOpen(true)}
        style={styles.card}
      >
        <PhraseText phrase={phrase} align="center" numberOfLines={3} maxScale={1.15} isLarge={!isNarrow} />
        <Icon name="chevron-down" color="accent" />
      </PressableCard>
      {isOpen && (
        <PhraseSheet
          draft={draft}
          onChangeDraft={setDraft}
          onChoose={handleChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The start padding equals the chevron and the end padding, which centres the phrase.
  card: {
    minHeight: 64,
    flexShrink: 1,
    overflow: 'hidden',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.xxl,
    paddingEnd: SPACING.sm,
  },
});
