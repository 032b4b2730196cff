import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch } from '@/hooks/use-store';
import { abandonUmrah, startUmrah } from '@/store/umrah/session-thunks';

/** Both actions abandon the active session, so both ask first. */
export function ActiveSessionActions(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [pendingAction, setPendingAction] = useState<'restart' | 'abandon' | null>(null);

  function confirmAction(): void {
    setPendingAction(null);
    if (pendingAction === 'abandon') return dispatch(abandonUmrah());
    dispatch(startUmrah());
    navigation.navigate('StageDetail', { stage: 'ihram' });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="plus-circle-outline"
          title={t('umrah.startNew')}
          onPress={() => setPendingAction('restart')}
        />
        <ListRow
          isDestructive
          icon="close-circle-outline"
          title={t('umrah.abandon.action')}
          onPress={() => setPendingAction('abandon')}
        />
      </ListGroup>
      {pendingAction && (
        <ConfirmDialog
          isDestructive
          title={t('umrah.abandon.title')}
          message={t('umrah.abandon.message')}
          confirmLabel={t(
            pendingAction === 'restart' ? 'umrah.abandon.confirmAndStart' : 'umrah.abandon.confirm',
          )}
          cancelLabel={t('umrah.abandon.cancel')}
          onConfirm={confirmAction}
          onCancel={() => setPendingAction(null)}
        />
      )}
    </>
  );
}
