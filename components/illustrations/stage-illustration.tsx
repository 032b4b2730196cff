import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import type { Stage } from '@/lib/umrah/stage';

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

export function StageIllustration({ stage }: { stage: Stage }): ReactElement {
  const Illustration = ILLUSTRATIONS[stage];

  return (
    <Card>
      <Illustration />
    </Card>
  );
}
