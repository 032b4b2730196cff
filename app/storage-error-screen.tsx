import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { getTranslator } from '@/locales/get-translator';

/** Written in both languages, because the language setting is among the records that could not be read. */
export function StorageErrorScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const arabic = getTranslator('ar');
  const english = getTranslator('en');

  return (
    <Screen>
      <EmptyState
        icon="database-alert-outline"
        tone="danger"
        title={`${arabic('common.readError.title')}\n${english('common.readError.title')}`}
        message={`${arabic('common.readError.message')}\n${isolateLeftToRight(english('common.readError.message'))}`}
        action={{ label: `${arabic('common.retry')} · ${english('common.retry')}`, onPress: onRetry }}
      />
    </Screen>
  );
}

/** Keeps the final full stop at the end of English text inside an Arabic paragraph. */
function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}
