import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { useTranslator } from '@/hooks/use-appearance';
import { useAppDispatch, useSetting } from '@/hooks/use-store';
import { PILGRIMS } from '@/lib/content/audience';
import { settingsChanged } from '@/store/settings/settings-slice';

export function PilgrimPicker(): ReactElement {
  const t = useTranslator();
  const dispatch = useAppDispatch();

  return (
    <SegmentedControl
      label={t('umrah.pilgrim.label')}
      segments={PILGRIMS.map((value) => ({ value, label: t(`umrah.pilgrim.${value}`) }))}
      value={useSetting('pilgrim')}
      onChange={(pilgrim) => dispatch(settingsChanged({ pilgrim }))}
    />
  );
}
