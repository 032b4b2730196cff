import { useCallback, useEffect, useState } from 'react';

export type AsyncResult<Value> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; value: Value };

/**
 * Calls `load` on mount and whenever its identity changes. `reload` calls it again and keeps the previous
 * result until the new one arrives.
 */
export function useAsyncResult<Value>(load: () => Promise<Value>): {
  result: AsyncResult<Value>;
  reload(): void;
} {
  const [result, setResult] = useState<AsyncResult<Value>>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setResult({ status: 'loaded', value }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, attemptCount]);

  const reload = useCallback(() => setAttemptCount((count) => count + 1), []);

  return { result, reload };
}
