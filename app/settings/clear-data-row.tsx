import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { clearAllData } from '@/store/storage/clear-all-data';
import { selectActiveSession } from '@/store/umrah/umrah-selectors';

export function ClearDataRow(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const hasActiveUmrah = useAppSelector(selectActiveSession) !== null;
  const [isConfirming, setIsConfirming] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const failureMessage = hasFailed ? t('settings.clear.failed') : undefined;
  useAnnouncement(failureMessage);

  function handleConfirm(): void {
    // The dialog closes first: on success the navigator replaces this screen with onboarding.
    setIsConfirming(false);
    setHasFailed(false);
    dispatch(clearAllData()).catch(() => setHasFailed(true));
  }

  return (
    <>
      <ListRow
        icon="delete-outline"
        title={t('settings.clear.row')}
        subtitle={failureMessage}
        isDestructive
        accessory={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.clear.title')}
          message={t('settings.clear.message')}
          confirmLabel={t('settings.clear.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        >
          {hasActiveUmrah && <Notice icon="alert-outline" message={t('settings.clear.ihramWarning')} />}
        </ConfirmDialog>
      )}
    </>
  );
}
