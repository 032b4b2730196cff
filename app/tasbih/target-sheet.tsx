import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { useTranslator } from '@/hooks/use-appearance';
import { PRESET_TARGETS, TARGET_RANGE } from '@/lib/tasbih/tasbih-session';
import { parseInteger } from '@/lib/text/parse-integer';

type TargetSheetProps = { target: number | null; onChoose(target: number | null): void; onClose(): void };

export function TargetSheet({ target, onChoose, onClose }: TargetSheetProps): ReactElement {
  const t = useTranslator();
  const [text, setText] = useState(target === null || PRESET_TARGETS.includes(target) ? '' : String(target));
  const [hasError, setHasError] = useState(false);
  const segments = [
    ...PRESET_TARGETS.map((value) => ({ value, label: String(value) })),
    { value: null, label: t('tasbih.target.none') },
  ];

  function handleChangeText(changedText: string): void {
    setHasError(false);
    setText(changedText);
  }

  function handleSubmit(): void {
    if (text.trim() === '') return onClose();

    const customTarget = parseInteger(text, TARGET_RANGE);
    if (customTarget === null) setHasError(true);
    else onChoose(customTarget);
  }

  return (
    <Sheet
      title={t('tasbih.target.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSubmit} />}
    >
      <SegmentedControl
        label={t('tasbih.target.title')}
        segments={segments}
        value={target}
        onChange={onChoose}
      />
      <TextField
        label={t('tasbih.target.customLabel')}
        hint={t('tasbih.target.customHint')}
        error={hasError ? t('tasbih.target.rangeError') : null}
        value={text}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        inputMode="numeric"
      />
    </Sheet>
  );
}
