/**
 * - `press`: any control.
 * - `count`: one bead or one repetition.
 * - `round`: one round of Tawaf or Sa'i, strong enough to feel in a crowd.
 * - `success`: a target, the seventh round, or alignment with the Qibla.
 */
export type HapticEvent = 'press' | 'count' | 'round' | 'success';

export type Haptics = {
  trigger(event: HapticEvent): void;
};
