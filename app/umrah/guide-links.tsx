import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useTranslator } from '@/hooks/use-appearance';

const LINK_GROUPS = {
  reference: [
    { route: 'Prohibitions', titleKey: 'prohibitions', icon: 'hand-back-right-off-outline' },
    { route: 'Miqat', titleKey: 'miqat', icon: 'airplane' },
    { route: 'WhatIf', titleKey: 'whatIf', icon: 'help-circle-outline' },
  ],
  tools: [
    { route: 'PersonalSupplications', titleKey: 'personalSupplications', icon: 'notebook-heart-outline' },
    { route: 'VoluntaryTawaf', titleKey: 'voluntaryTawaf', icon: 'rotate-left' },
    { route: 'UmrahHistory', titleKey: 'history', icon: 'history' },
  ],
} as const;

export function GuideLinks({ group }: { group: keyof typeof LINK_GROUPS }): ReactElement {
  const t = useTranslator();
  const navigation = useNavigation();

  return (
    <ListGroup>
      {LINK_GROUPS[group].map(({ route, titleKey, icon }) => (
        <ListRow
          key={route}
          icon={icon}
          title={t(`umrah.links.${titleKey}`)}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </ListGroup>
  );
}
