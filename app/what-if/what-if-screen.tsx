import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

// Not implemented yet.
export function WhatIfScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="WhatIf" />}>{null}</Screen>;
}
