import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useTranslator } from '@/hooks/use-appearance';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { selectAlertPermission } from '@/store/alerts/alerts-slice';

/** Links to the system settings while the permission is denied, and renders nothing otherwise. */
export function AlertPermissionNotice(): ReactElement | null {
  const t = useTranslator();
  const { systemSettings } = useServices();
  const permission = useAppSelector(selectAlertPermission);
  if (permission !== 'denied') return null;

  return (
    <Notice
      icon="bell-off-outline"
      title={t('alerts.status.summaries.denied.title')}
      message={t('alerts.status.summaries.denied.message')}
      actions={[{ label: t('common.openSystemSettings'), onPress: () => systemSettings.open() }]}
    />
  );
}
