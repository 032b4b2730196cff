import type { Clock } from './clock';

export function createDeviceClock(): Clock {
  return { now: () => Date.now() };
}
