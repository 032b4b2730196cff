import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState, LoadingState, ReadErrorState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Toast } from '@/components/ui/toast';
import { useTranslator } from '@/hooks/use-appearance';
import {
  createDraft,
  type PersonalSupplication,
  type SupplicationDraft,
} from '@/lib/personal-supplications/personal-supplication';

import { PersonalSupplicationList } from './personal-supplication-list';
import { SupplicationEditor } from './supplication-editor';
import { usePersonalSupplications } from './use-personal-supplications';

export function PersonalSupplicationsScreen(): ReactElement {
  const t = useTranslator();
  const listRef = useRef<FlashListRef<PersonalSupplication>>(null);
  const [lastDeleted, setLastDeleted] = useState<PersonalSupplication | null>(null);
  const { status, supplications, draft, ...actions } = usePersonalSupplications();
  const count = supplications.length;

  function handleSave(validDraft: SupplicationDraft): void {
    actions.saveDraft(validDraft);
    if (!validDraft.original) listRef.current?.scrollToOffset({ offset: 0 });
  }

  function handleDelete(supplication: PersonalSupplication): void {
    actions.removeSupplication(supplication);
    setLastDeleted(supplication);
  }

  function handleUndo(supplication: PersonalSupplication): void {
    actions.restoreSupplication(supplication);
    setLastDeleted(null);
  }

  return (
    <Screen
      isScrollable={count === 0}
      header={
        <ScreenHeader
          title={t('personalSupplications.title')}
          subtitle={count > 0 ? t('personalSupplications.count', { count }) : undefined}
        />
      }
      footer={
        status === 'loaded' && (
          <Button
            icon="plus"
            label={t('personalSupplications.add')}
            onPress={() => actions.changeDraft(createDraft(null))}
          />
        )
      }
      toast={
        lastDeleted && (
          <Toast
            key={lastDeleted.id}
            icon="trash-can-outline"
            message={t('personalSupplications.deleted')}
            action={{ label: t('common.undo'), onPress: () => handleUndo(lastDeleted) }}
            onDismiss={() => setLastDeleted(null)}
          />
        )
      }
    >
      {status === 'loading' && <LoadingState />}
      {status === 'failed' && <ReadErrorState onRetry={actions.reload} />}
      {status === 'loaded' && count === 0 && (
        <EmptyState
          icon="hand-heart-outline"
          title={t('personalSupplications.empty.title')}
          message={t('personalSupplications.empty.message')}
        />
      )}
      {count > 0 && (
        <PersonalSupplicationList
          ref={listRef}
          supplications={supplications}
          onEdit={(supplication) => actions.changeDraft(createDraft(supplication))}
        />
      )}
      {draft && (
        <SupplicationEditor
          draft={draft}
          onChange={actions.changeDraft}
          onSave={handleSave}
          onDelete={handleDelete}
          onClose={() => actions.changeDraft(null)}
        />
      )}
    </Screen>
  );
}
