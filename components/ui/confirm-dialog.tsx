import type { ReactElement, ReactNode } from 'react';

import { useTranslator } from '@/hooks/use-appearance';

import { AppText } from './app-text';
import { Button } from './button';
import { Sheet } from './sheet';

type ConfirmDialogProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm(): void;
  onCancel(): void;
  children?: ReactNode;
};

/** A question with two answers, open while it is mounted. It sits at the bottom, within reach of one thumb. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const t = useTranslator();

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant={isDestructive ? 'danger' : 'primary'} onPress={onConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
