import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { selectHasOverdueWrites } from '@/store/storage/storage-slice';

/** Shown while a write has failed or is slow. */
export function UnsavedNotice(): ReactElement | null {
  const t = useTranslator();
  const hasOverdueWrites = useAppSelector(selectHasOverdueWrites);

  if (!hasOverdueWrites) return null;
  return <Notice tone="danger" icon="content-save-alert-outline" message={t('common.unsaved')} />;
}

/** Speaks the notice. The root calls it once, because every mounted screen renders an UnsavedNotice. */
export function useUnsavedAnnouncement(): void {
  const t = useTranslator();
  useAnnouncement(useAppSelector(selectHasOverdueWrites) ? t('common.unsaved') : null);
}
