import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/routes';

import { CounterView } from './counter-view';

export function RoundsCounterScreen({ route }: RootScreenProps<'RoundsCounter'>): ReactElement {
  return <CounterView key={route.params.stage} counterId={route.params.stage} />;
}
