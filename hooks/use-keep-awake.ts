import { useEffect, useId } from 'react';

import { useServices } from './use-services';

/** Keeps the display on while the caller is mounted. */
export function useKeepAwake(): void {
  const { keepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    keepAwake.activate(tag);
    return () => keepAwake.deactivate(tag);
  }, [keepAwake, tag]);
}
