import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

// Not implemented yet.
export function AdhkarScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Adhkar" />}>{null}</Screen>;
}
