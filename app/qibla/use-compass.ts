import { useCallback, useEffect, useMemo, useState } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { useAsyncResult } from '@/hooks/use-async-result';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';
import { useServices } from '@/hooks/use-services';
import type { Coordinates } from '@/lib/geo/coordinates';
import { calculateGeomagneticField } from '@/lib/qibla/calculate-geomagnetic-field';
import { type HeadingGuidance, type HeadingState, trackHeading } from '@/lib/qibla/heading-tracker';

// Longer than the sample interval, so that the dial is still moving when the next sample arrives.
const DIAL_TIMING = { duration: 120, easing: Easing.linear };
const FIRST_READING_TIMEOUT_MS = 3000;

interface CompassState {
  /** The true heading, for animations on the UI thread. It changes without a render. */
  headingDegrees: SharedValue<number>;
  /** Null before the first reading. */
  guidance: HeadingGuidance | null;
  /** The phone has no sensor, or its sensor sends nothing. */
  isUnavailable: boolean;
}

/** Runs the sensors while the screen is visible. */
export function useCompass({ lat, lng }: Coordinates, bearingDegrees: number): CompassState {
  const { compass, clock } = useServices();
  const isVisible = useIsScreenVisible();
  const { result: availability } = useAsyncResult(useCallback(() => compass.isAvailable(), [compass]));
  const hasSensors = availability.status === 'loaded' && availability.value;
  const field = useMemo(() => calculateGeomagneticField({ lat, lng }, clock.now()), [lat, lng, clock]);
  const headingDegrees = useSharedValue(0);
  const [guidance, setGuidance] = useState<HeadingGuidance | null>(null);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!hasSensors || !isVisible) return;

    const target = { bearingDegrees, declinationDegrees: field.declinationDegrees };
    const timer = setTimeout(() => setHasTimedOut(true), FIRST_READING_TIMEOUT_MS);
    let state: HeadingState | null = null;

    const unsubscribe = compass.subscribe(field.strengthMicrotesla, (reading) => {
      clearTimeout(timer);
      const previousState = state;
      state = trackHeading(previousState, reading, target);

      if (state.guidance !== previousState?.guidance) setGuidance(state.guidance);
      if (state.headingDegrees === null) return;
      // The first heading is not animated: the previous one can be several whole turns away.
      const isFirstHeading = previousState === null || previousState.headingDegrees === null;
      headingDegrees.set(
        isFirstHeading ? state.headingDegrees : withTiming(state.headingDegrees, DIAL_TIMING),
      );
    });

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [compass, hasSensors, isVisible, field, bearingDegrees, headingDegrees]);

  const isUnavailable = hasSensors ? hasTimedOut && guidance === null : availability.status !== 'loading';
  return { headingDegrees, guidance, isUnavailable };
}
