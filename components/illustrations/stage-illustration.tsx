import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import type { SaiDirection, Stage } from '@/lib/umrah/stage';

import { CompactSaiPlan } from './compact-sai-plan';
import { IhramFigures } from './ihram-figures';
import { SaiPlan } from './sai-plan';
import { TahallulFigures } from './tahallul-figures';
import { TawafPlan } from './tawaf-plan';

const ILLUSTRATIONS: Record<Stage, () => ReactElement> = {
  ihram: IhramFigures,
  tawaf: TawafPlan,
  sai: SaiPlan,
  tahallul: TahallulFigures,
};

type StageIllustrationProps = {
  stage: Stage;
  /** Replaces the card of the `sai` stage with a one-line plan that points in this direction. */
  saiDirection?: SaiDirection;
};

export function StageIllustration({ stage, saiDirection }: StageIllustrationProps): ReactElement {
  if (stage === 'sai' && saiDirection) {
    return <CompactSaiPlan direction={saiDirection} />;
  }
  const Illustration = ILLUSTRATIONS[stage];

  return (
    <Card>
      <Illustration />
    </Card>
  );
}
