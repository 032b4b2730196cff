import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { selectActiveSession } from '@/store/umrah/umrah-selectors';

/** Shown on the screens of Sa'i while the active session's Tawaf is not done. It blocks nothing. */
export function SaiOrderWarning(): ReactElement | null {
  const t = useTranslator();
  const navigation = useNavigation();
  const isTawafUnfinished = useAppSelector((state) => selectActiveSession(state)?.doneAt.tawaf === null);

  function openTawaf(): void {
    navigation.dispatch(StackActions.replace('StageDetail', { stage: 'tawaf' }));
  }

  if (!isTawafUnfinished) return null;
  return (
    <Notice
      tone="danger"
      icon="alert-outline"
      title={t('umrah.orderWarning.title')}
      message={t('umrah.orderWarning.message')}
      actions={[{ label: t('umrah.goToStage', { stage: t('umrah.stages.tawaf') }), onPress: openTawaf }]}
    />
  );
}
