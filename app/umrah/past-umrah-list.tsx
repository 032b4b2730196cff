import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { formatSessionDates } from '@/lib/umrah/format-session';
import type { UmrahSession } from '@/lib/umrah/umrah-session';

import { PastUmrahCard } from './past-umrah-card';

type PastUmrahListProps = { sessions: UmrahSession[]; onDelete(sessionId: string): void };

export function PastUmrahList({ sessions, onDelete }: PastUmrahListProps): ReactElement {
  const t = useTranslator();
  const bottomInset = useBottomInset();
  const [sessionToDelete, setSessionToDelete] = useState<UmrahSession | null>(null);

  return (
    <>
      <FlashList
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PastUmrahCard session={item} onDelete={() => setSessionToDelete(item)} />}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomInset }}
      />
      {sessionToDelete && (
        <ConfirmDialog
          isDestructive
          title={t('umrah.history.deleteTitle')}
          message={t('umrah.history.deleteMessage', {
            date: formatSessionDates(sessionToDelete, t).gregorian,
          })}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setSessionToDelete(null);
            onDelete(sessionToDelete.id);
          }}
          onCancel={() => setSessionToDelete(null)}
        />
      )}
    </>
  );
}
