import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectTasbihCounter } from '@/store/tasbih/tasbih-slice';
import { resetTasbih } from '@/store/tasbih/tasbih-thunks';

export function TasbihResetButton(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { count } = useAppSelector(selectTasbihCounter);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    dispatch(resetTasbih());
    setIsConfirming(false);
  }

  return (
    <>
      <Button
        label={t('common.reset')}
        variant="secondary"
        icon="restart"
        isCompact
        disabled={count === 0}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('tasbih.reset.title')}
          message={t('tasbih.reset.message', { value: count })}
          confirmLabel={t('tasbih.reset.confirm')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
