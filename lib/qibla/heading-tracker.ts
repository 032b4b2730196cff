import type { CompassReading } from './compass-reading';
import { calculateRotation } from './turn';

export interface HeadingGuidance {
  /** From the heading to the Qibla, clockwise positive. Null while the sensors define no direction. */
  rotationDegrees: number | null;
  isAligned: boolean;
  isAccurate: boolean;
}

export interface HeadingState {
  /** The smoothed true heading. It is not wrapped to 0-360, so an animation never turns the long way. */
  headingDegrees: number | null;
  /** Keeps its identity between samples until the text on screen has to change. */
  guidance: HeadingGuidance;
  guidanceAgeSampleCount: number;
  /** Consecutive samples whose accuracy differs from `guidance.isAccurate`. */
  accuracyMismatchCount: number;
}

export interface HeadingTarget {
  bearingDegrees: number;
  declinationDegrees: number;
}

// The sample counts and the smoothing factor assume about 20 samples a second.
const SMOOTHING_FACTOR = 0.25;
const ACCURACY_DEBOUNCE_SAMPLE_COUNT = 10;
const MIN_GUIDANCE_AGE_SAMPLE_COUNT = 6;
const MIN_GUIDANCE_CHANGE_DEGREES = 1.5;
// Hysteresis: jitter around the entry limit does not repeat the alignment haptic.
const ALIGNMENT_ENTRY_DEGREES = 3;
const ALIGNMENT_EXIT_DEGREES = 7;

function smoothHeading(previousDegrees: number | null, sampleDegrees: number): number {
  if (previousDegrees === null) return sampleDegrees;
  return previousDegrees + SMOOTHING_FACTOR * calculateRotation(previousDegrees, sampleDegrees);
}

function needsNewGuidance(state: HeadingState, candidate: HeadingGuidance): boolean {
  const { rotationDegrees, isAligned, isAccurate } = state.guidance;
  if (candidate.isAligned !== isAligned || candidate.isAccurate !== isAccurate) return true;
  if (candidate.rotationDegrees === null || rotationDegrees === null) {
    return candidate.rotationDegrees !== rotationDegrees;
  }
  return (
    !isAligned &&
    state.guidanceAgeSampleCount >= MIN_GUIDANCE_AGE_SAMPLE_COUNT &&
    Math.abs(candidate.rotationDegrees - rotationDegrees) >= MIN_GUIDANCE_CHANGE_DEGREES
  );
}

/** Folds one sensor reading into `state`, which is null before the first reading. */
export function trackHeading(
  state: HeadingState | null,
  reading: CompassReading,
  { bearingDegrees, declinationDegrees }: HeadingTarget,
): HeadingState {
  const wasAccurate = state?.guidance.isAccurate ?? reading.isAccurate;
  const mismatchCount = reading.isAccurate === wasAccurate ? 0 : (state?.accuracyMismatchCount ?? 0) + 1;
  const isAccurate = mismatchCount >= ACCURACY_DEBOUNCE_SAMPLE_COUNT ? reading.isAccurate : wasAccurate;

  const previousDegrees = state?.headingDegrees ?? null;
  const headingDegrees =
    reading.magneticHeadingDegrees === null
      ? previousDegrees
      : smoothHeading(previousDegrees, reading.magneticHeadingDegrees + declinationDegrees);

  const rotationDegrees = headingDegrees === null ? null : calculateRotation(headingDegrees, bearingDegrees);
  const toleranceDegrees = state?.guidance.isAligned ? ALIGNMENT_EXIT_DEGREES : ALIGNMENT_ENTRY_DEGREES;
  const isAligned = rotationDegrees !== null && Math.abs(rotationDegrees) <= toleranceDegrees;

  const candidate = { rotationDegrees, isAligned, isAccurate };
  const keepsGuidance = state !== null && !needsNewGuidance(state, candidate);
  return {
    headingDegrees,
    guidance: keepsGuidance ? state.guidance : candidate,
    guidanceAgeSampleCount: keepsGuidance ? state.guidanceAgeSampleCount + 1 : 0,
    accuracyMismatchCount: isAccurate === wasAccurate ? mismatchCount : 0,
  };
}

/** Alignment counts only while the compass can be trusted. */
export function isFacingQibla(guidance: HeadingGuidance | null): boolean {
  return guidance !== null && guidance.isAligned && guidance.isAccurate;
}
