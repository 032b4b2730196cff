import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useTranslator } from '@/hooks/use-appearance';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const t = useTranslator();

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.crash.action'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}
