import type { ReactElement } from 'react';

import { CountControls } from '@/components/count-controls';
import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { MAX_TASBIH_COUNT } from '@/lib/tasbih/tasbih-session';
import { selectTasbihCounter } from '@/store/tasbih/tasbih-slice';
import { undoTasbih } from '@/store/tasbih/tasbih-thunks';

export function TasbihControls({ onCount }: { onCount(): void }): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const isAtZero = useAppSelector((state) => selectTasbihCounter(state).count === 0);
  const isAtMaximum = useAppSelector((state) => selectTasbihCounter(state).count === MAX_TASBIH_COUNT);

  return (
    <>
      {isAtMaximum && <Notice message={t('tasbih.maximumReached')} />}
      <CountControls
        increment={{
          label: t('tasbih.count'),
          onPress: onCount,
          disabled: isAtMaximum,
          testID: 'tasbih-increment',
        }}
        undo={{ onPress: () => dispatch(undoTasbih()), disabled: isAtZero }}
      />
    </>
  );
}
