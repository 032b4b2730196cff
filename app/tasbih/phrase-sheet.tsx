import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useTranslator } from '@/hooks/use-appearance';
import { MAX_PHRASE_LENGTH, parseCustomPhrase } from '@/lib/tasbih/tasbih-phrases';

import { PhraseList } from './phrase-list';

type PhraseSheetProps = {
  draft: string;
  onChangeDraft(draft: string): void;
  onChoose(phrase: string): void;
  onClose(): void;
};

/** The list of phrases, or the form for a custom one. Both use one Sheet, so the modal is presented once. */
export function PhraseSheet({ draft, onChangeDraft, onChoose, onClose }: PhraseSheetProps): ReactElement {
  const t = useTranslator();
  const [isWriting, setIsWriting] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    setError(null);
    onChangeDraft(text);
  }

  function handleSubmit(): void {
    const result = parseCustomPhrase(draft);
    if ('phrase' in result) onChoose(result.phrase);
    else setError(t(`tasbih.phrase.errors.${result.error}`, { max: MAX_PHRASE_LENGTH }));
  }

  if (!isWriting) {
    const writeButton = (
      <Button
        label={t('tasbih.phrase.writeCustom')}
        variant="tinted"
        icon="pencil-outline"
        onPress={() => setIsWriting(true)}
      />
    );
    return (
      <Sheet title={t('tasbih.phrase.title')} onClose={onClose} footer={writeButton}>
        <PhraseList onChoose={onChoose} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('tasbih.phrase.customTitle')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSubmit} />}
    >
      <TextField
        label={t('tasbih.phrase.customLabel')}
        hint={t('tasbih.phrase.customHint', { max: MAX_PHRASE_LENGTH })}
        error={error}
        value={draft}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        enterKeyHint="done"
        submitBehavior="submit"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
