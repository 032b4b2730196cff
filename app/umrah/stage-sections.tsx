import type { ReactElement } from 'react';

import { SourceLabel } from '@/components/recitation/source-label';
import { SupplicationCard } from '@/components/recitation/supplication-card';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { useSetting } from '@/hooks/use-store';
import { filterByAudience } from '@/lib/content/audience';
import { getSourceLabel } from '@/lib/content/sources';
import { getStageContent } from '@/lib/content/umrah-content';
import type { Stage } from '@/lib/umrah/stage';
import { GuidanceList } from '@/components/umrah/guidance-list';

import { GuideLinks } from './guide-links';

export function StageSections({ stage }: { stage: Stage }): ReactElement {
  const t = useTranslator();
  const language = useLanguage();
  const pilgrim = useSetting('pilgrim');
  const { steps, sunnahs, supplications, mistakes } = getStageContent(stage);
  const shownGuidance = filterByAudience([...steps, ...sunnahs, ...mistakes], pilgrim);
  const sourceIds = [...new Set(shownGuidance.flatMap((item) => item.sourceIds))];

  return (
    <>
      <SectionTitle title={t('umrah.detail.steps')} />
      <Card>
        <GuidanceList items={steps} />
      </Card>
      {stage === 'ihram' && <GuideLinks group="reference" />}

      <SectionTitle title={t('umrah.detail.sunnahs')} />
      <Card>
        <GuidanceList items={sunnahs} icon="star-four-points" />
      </Card>

      <SectionTitle title={t('umrah.detail.supplications')} />
      {filterByAudience(supplications, pilgrim).map((supplication) => (
        <SupplicationCard key={supplication.id} supplication={supplication} />
      ))}

      <SectionTitle title={t('umrah.detail.mistakes')} />
      <Card>
        <GuidanceList items={mistakes} icon="close" tone="danger" />
      </Card>

      <SectionTitle title={t('umrah.detail.sources')} />
      <Card>
        {sourceIds.map((sourceId) => (
          <SourceLabel key={sourceId} label={getSourceLabel([sourceId], language)} />
        ))}
      </Card>
    </>
  );
}
