import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import type { CountAction } from '@/lib/content/situations';
import type { CounterId } from '@/lib/umrah/stage';
import { resetRounds, undoRound } from '@/store/umrah/counter-thunks';

const ACTIONS = {
  'undo-round': { icon: 'undo', createThunk: undoRound },
  'restart-tawaf': { icon: 'restart', createThunk: resetRounds },
} as const;

type CountActionButtonProps = {
  action: CountAction;
  counterId: CounterId;
  roundCount: number;
  onApplied(): void;
};

export function CountActionButton({
  action,
  counterId,
  roundCount,
  onApplied,
}: CountActionButtonProps): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { icon, createThunk } = ACTIONS[action];
  const counts = { roundCount, previousCount: roundCount - 1 };

  function applyAction(): void {
    setIsConfirming(false);
    dispatch(createThunk(counterId));
    onApplied();
  }

  return (
    <>
      <Button
        variant="tinted"
        icon={icon}
        label={t(`whatIf.actions.${action}.label`)}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t(`whatIf.actions.${action}.title`)}
          message={t(`whatIf.actions.${action}.message`, counts)}
          confirmLabel={t(`whatIf.actions.${action}.confirm`, counts)}
          isDestructive={action === 'restart-tawaf'}
          onConfirm={applyAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
