import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

// Not implemented yet.
export function PrayerTimesScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="PrayerTimes" />}>{null}</Screen>;
}
