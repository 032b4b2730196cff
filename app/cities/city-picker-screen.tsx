import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

// Not implemented yet.
export function CityPickerScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="CityPicker" />}>{null}</Screen>;
}
