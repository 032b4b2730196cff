import { useCallback, useSyncExternalStore } from 'react';

import { useIsScreenVisible } from './use-is-screen-visible';
import { useServices } from './use-services';

/**
 * Returns the current instant, rounded down to a multiple of `intervalMs`, and re-renders the caller at each
 * multiple. No timer runs while the screen is hidden; the value is current again on the first visible render.
 */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();

  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;

      function scheduleTick(): void {
        timer = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          intervalMs - (clock.now() % intervalMs),
        );
      }

      if (isVisible) scheduleTick();
      return () => clearTimeout(timer);
    },
    [clock, intervalMs, isVisible],
  );

  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / intervalMs) * intervalMs);
}
