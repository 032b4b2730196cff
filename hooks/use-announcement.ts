import { useEffect, useRef } from 'react';

import { useServices } from './use-services';

/** Speaks `message` whenever it changes, but not on mount. iOS has no live regions that would do so. */
export function useAnnouncement(message: string | null | undefined): void {
  const { screenReader } = useServices();
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessageRef.current) screenReader.announce(message);
    previousMessageRef.current = message;
  }, [message, screenReader]);
}
