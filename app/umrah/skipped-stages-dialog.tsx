import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useTranslator } from '@/hooks/use-appearance';
import { formatStageList } from '@/lib/umrah/format-session';
import type { Stage } from '@/lib/umrah/stage';

type SkippedStagesDialogProps = { stages: Stage[]; onConfirm(): void; onClose(): void };

/** Asked before Tahallul ends a session whose `stages` are unfinished. It leads to the first of them. */
export function SkippedStagesDialog({ stages, onConfirm, onClose }: SkippedStagesDialogProps): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();
  const [firstStage] = stages;

  function openFirstStage(): void {
    onClose();
    navigation.dispatch(StackActions.replace('StageDetail', { stage: firstStage }));
  }

  return (
    <Sheet
      title={t('umrah.unfinished.title')}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" label={t('umrah.unfinished.confirm')} onPress={onConfirm} />
          {firstStage && (
            <Button
              label={t('umrah.goToStage', { stage: t(`umrah.stages.${firstStage}`) })}
              onPress={openFirstStage}
            />
          )}
        </>
      }
    >
      <AppText color="textSecondary">
        {t('umrah.unfinished.message', { stages: formatStageList(stages, t) })}
      </AppText>
    </Sheet>
  );
}
