import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { clearAllData } from '@/store/storage/clear-all-data';
import { selectActiveSession } from '@/store/umrah/umrah-selectors';

export function ClearDataRow(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const hasActiveUmrah = useAppSelector(selectActiveSession) !== null;
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'failed'>('closed');

  function handleConfirm(): void {
    // The dialog closes first: on success the navigator replaces this screen with onboarding.
    setDialogState('closed');
    dispatch(clearAllData()).catch(() => setDialogState('failed'));
  }

  return (
    <>
      <ListRow
        icon="delete-outline"
        title={t('settings.clear.row')}
        isDestructive
        accessory={null}
        onPress={() => setDialogState('open')}
      />
      {dialogState !== 'closed' && (
        <ConfirmDialog
          title={t('settings.clear.title')}
          message={t(dialogState === 'failed' ? 'settings.clear.failed' : 'settings.clear.message')}
          confirmLabel={t('settings.clear.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setDialogState('closed')}
        >
          {hasActiveUmrah && <Notice icon="alert-outline" message={t('settings.clear.ihramWarning')} />}
        </ConfirmDialog>
      )}
    </>
  );
}
