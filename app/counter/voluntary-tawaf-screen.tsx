import type { ReactElement } from 'react';

import { CounterView } from './counter-view';

export function VoluntaryTawafScreen(): ReactElement {
  return <CounterView counterId="voluntary-tawaf" />;
}
