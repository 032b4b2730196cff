import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { type CounterId, getCounterStage } from '@/lib/umrah/stage';

import { ResetButton } from './reset-button';

type CounterHeaderProps = { counterId: CounterId; roundCount: number; onOpenFullScreen(): void };

export function CounterHeader({ counterId, roundCount, onOpenFullScreen }: CounterHeaderProps): ReactElement {
  const t = useTranslator();

  return (
    <ScreenHeader
      title={t(`umrah.stages.${getCounterStage(counterId)}`)}
      subtitle={counterId === 'voluntary-tawaf' ? t('counter.voluntary') : undefined}
      actions={
        <>
          <IconButton icon="fullscreen" label={t('counter.fullScreen.open')} onPress={onOpenFullScreen} />
          <ResetButton counterId={counterId} roundCount={roundCount} />
        </>
      }
    />
  );
}
