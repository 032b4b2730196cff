import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

// Not implemented yet.
export function HomeScreen(): ReactElement {
  return <Screen header={<ScreenHeader title="Home" />}>{null}</Screen>;
}
