import type { ReactElement } from 'react';

import { ExpandableCard } from '@/components/expandable-card';
import { SourceLabel } from '@/components/recitation/source-label';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionTitle } from '@/components/ui/section-title';
import { useLanguage, useTranslator } from '@/hooks/use-appearance';
import { getSourceLabel } from '@/lib/content/sources';
import { MIQAT_CONTENT } from '@/lib/miqat/miqat-content';

import { FlightReminderCard } from './flight-reminder-card';
import { MiqatList } from './miqat-list';

const ICONS_BY_RULING_ID: Record<string, IconName> = {
  'by-air': 'airplane',
  'between-miqats': 'road-variant',
  'from-jeddah': 'home-outline',
  'from-makkah': 'mosque',
  'passed-miqat': 'arrow-u-left-top',
  'decided-later': 'map-marker-plus-outline',
};

export function MiqatScreen(): ReactElement {
  const t = useTranslator();
  const language = useLanguage();

  return (
    <Screen header={<ScreenHeader title={t('miqat.title')} subtitle={t('miqat.subtitle')} />}>
      <FlightReminderCard />
      <MiqatList />
      <SectionTitle title={t('miqat.rulingsHeading')} />
      {MIQAT_CONTENT.rulings.map(({ id, title, text, sourceIds }) => (
        <ExpandableCard
          key={id}
          title={title[language]}
          icon={ICONS_BY_RULING_ID[id] ?? 'map-marker-outline'}
        >
          <AppText>{text[language]}</AppText>
          <SourceLabel label={getSourceLabel(sourceIds, language)} />
        </ExpandableCard>
      ))}
    </Screen>
  );
}
