import type { ReactElement, ReactNode } from 'react';

import { ExpandableCard } from '@/components/expandable-card';
import { SourceLabel } from '@/components/recitation/source-label';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { useLanguage } from '@/hooks/use-appearance';
import type { Situation } from '@/lib/content/situations';
import { getSourceLabel } from '@/lib/content/sources';

const ICONS_BY_SITUATION_ID: Record<string, IconName> = {
  'unsure-of-count': 'head-question-outline',
  'prayer-starts': 'mosque',
  'wudu-lost-in-tawaf': 'water-off-outline',
  'wudu-lost-in-sai': 'water-off-outline',
  'rest-in-tawaf': 'seat-outline',
  'rest-in-sai': 'seat-outline',
  menstruation: 'calendar-month-outline',
  'passed-miqat': 'airplane',
  'forgot-haircut': 'content-cut',
  'prohibition-by-mistake': 'hand-back-right-off-outline',
};

type SituationCardProps = {
  situation: Situation;
  /** The action that follows the answer. */
  children: ReactNode;
};

export function SituationCard({ situation, children }: SituationCardProps): ReactElement {
  const language = useLanguage();
  const { id, title, points, sourceIds } = situation;

  return (
    <ExpandableCard title={title[language]} icon={ICONS_BY_SITUATION_ID[id] ?? 'help-circle-outline'}>
      {points.map((point) => (
        <AppText key={point.en}>{point[language]}</AppText>
      ))}
      {children}
      <SourceLabel label={getSourceLabel(sourceIds, language)} />
    </ExpandableCard>
  );
}
