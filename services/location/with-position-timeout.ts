import type { PositionResult } from './location';

const POSITION_TIMEOUT_MS = 10_000;

/** Resolves as `pendingResult` does, or as `unavailable` if it rejects or takes longer than 10 seconds. */
export function withPositionTimeout(pendingResult: Promise<PositionResult>): Promise<PositionResult> {
  return new Promise((resolve) => {
    const resolveUnavailable = (): void => resolve({ status: 'unavailable' });
    const timer = setTimeout(resolveUnavailable, POSITION_TIMEOUT_MS);
    void pendingResult.then(resolve, resolveUnavailable).finally(() => clearTimeout(timer));
  });
}
