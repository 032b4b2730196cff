import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';
import { StageIllustration } from '@/components/illustrations/stage-illustration';
import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppSelector } from '@/hooks/use-store';
import { STAGES } from '@/lib/umrah/stage';
import { getStageStatus } from '@/lib/umrah/stage-progress';
import { selectCurrentSession } from '@/store/umrah/umrah-selectors';
import { SaiOrderWarning } from '@/components/umrah/sai-order-warning';

import { StageActions } from './stage-actions';
import { StageSections } from './stage-sections';

export function StageDetailScreen({ route }: RootScreenProps<'StageDetail'>): ReactElement {
  const { stage } = route.params;
  const t = useTranslator();
  const status = useAppSelector((state) => getStageStatus(selectCurrentSession(state), stage));

  return (
    <Screen
      // A link can change the stage of this route; the key resets the scroll position and open dialogs.
      key={stage}
      header={
        <ScreenHeader
          title={t(`umrah.stages.${stage}`)}
          subtitle={t('umrah.stagePosition', { position: STAGES.indexOf(stage) + 1 })}
          actions={status === 'done' && <Chip icon="check" label={t('umrah.statuses.done')} />}
        />
      }
      footer={<StageActions stage={stage} />}
    >
      {stage === 'sai' && <SaiOrderWarning />}
      <StageIllustration stage={stage} />
      <StageSections stage={stage} />
    </Screen>
  );
}
