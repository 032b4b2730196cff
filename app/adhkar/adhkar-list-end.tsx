import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import type { AdhkarSession } from '@/lib/adhkar/adhkar-progress';
import { selectUnfinishedItemCount } from '@/store/adhkar/adhkar-selectors';

type AdhkarListEndProps = { session: AdhkarSession; onContinue(): void };

export function AdhkarListEnd({ session, onContinue }: AdhkarListEndProps): ReactElement {
  const t = useTranslator();
  const unfinishedCount = useAppSelector((state) => selectUnfinishedItemCount(state, session));

  if (unfinishedCount === 0) {
    return (
      <Card>
        <EmptyState
          icon="check-decagram"
          title={t('adhkar.finished.title')}
          message={t(`adhkar.finished.${session.window}`)}
        />
      </Card>
    );
  }

  return (
    <Card>
      <AppText variant="label" align="center">
        {t('adhkar.remaining', { count: unfinishedCount })}
      </AppText>
      <Button label={t('adhkar.continue')} variant="tinted" icon="arrow-up" onPress={onContinue} />
    </Card>
  );
}
