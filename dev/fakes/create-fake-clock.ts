import type { Clock } from '@/services/clock/clock';

export type FakeClock = Clock & {
  /** Jumps to `isoInstant` and runs on from there. */
  setTime(isoInstant: string): void;
};

/** Starts at `isoInstant`, or at the real time when it is omitted. */
export function createFakeClock(isoInstant?: string): FakeClock {
  let offsetMs = 0;

  function setTime(instant: string): void {
    // A query string decodes the plus sign of a UTC offset as a space.
    const instantMs = Date.parse(instant.replace(' ', '+'));
    if (Number.isNaN(instantMs))
      throw new RangeError(`now must be an ISO 8601 instant, received "${instant}".`);
    offsetMs = instantMs - Date.now();
  }

  if (isoInstant) setTime(isoInstant);
  return { now: () => Date.now() + offsetMs, setTime };
}
