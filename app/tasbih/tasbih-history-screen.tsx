import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { RootStackParamList } from '@/app/navigation/routes';
import { EmptyState, LoadingState, ReadErrorState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Toast } from '@/components/ui/toast';
import { SPACING } from '@/constants/layout';
import { useTranslator } from '@/hooks/use-appearance';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useAppSelector } from '@/hooks/use-store';
import { selectTasbihSession } from '@/store/tasbih/tasbih-slice';

import { TasbihSessionRow } from './tasbih-session-row';
import { useTasbihHistory } from './use-tasbih-history';

export function TasbihHistoryScreen(): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const paddingBottom = useBottomInset();
  const currentSession = useAppSelector(selectTasbihSession);
  const { status, sessions, reload, deleteSession, lastDeletedId, undoDeletion, dismissUndo } =
    useTasbihHistory();
  const currentRow =
    currentSession && currentSession.count > 0 ? <TasbihSessionRow session={currentSession} /> : null;

  function renderContent(): ReactElement {
    if (status === 'loading') return <LoadingState />;
    if (status === 'failed') return <ReadErrorState onRetry={reload} />;
    if (sessions.length === 0 && !currentRow) {
      return (
        <EmptyState
          icon="history"
          title={t('tasbih.history.emptyTitle')}
          message={t('tasbih.history.emptyMessage')}
          action={{ label: t('tasbih.history.emptyAction'), onPress: () => navigation.popTo('Tasbih') }}
        />
      );
    }
    return (
      <FlashList
        data={sessions}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <TasbihSessionRow session={item} onDelete={deleteSession} />}
        ListHeaderComponent={currentRow}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('tasbih.history.title')} />}
      toast={
        lastDeletedId && (
          <Toast
            key={lastDeletedId}
            icon="delete-outline"
            message={t('tasbih.history.deleted')}
            action={{ label: t('common.undo'), onPress: undoDeletion }}
            onDismiss={dismissUndo}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
