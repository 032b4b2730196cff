/** The rites of Umrah in the order in which they are performed. */
export const STAGES = ['ihram', 'tawaf', 'sai', 'tahallul'] as const;

export type Stage = (typeof STAGES)[number];

/** The stages that consist of seven rounds. */
export const COUNTED_STAGES = ['tawaf', 'sai'] as const;

export type CountedStage = (typeof COUNTED_STAGES)[number];

export type CounterId = CountedStage | 'voluntary-tawaf';

export type SaiDirection = 'to-marwah' | 'to-safa';

export function isCountedStage(stage: Stage): stage is CountedStage {
  return stage === 'tawaf' || stage === 'sai';
}

/** Returns the rite whose rounds `counterId` counts. */
export function getCounterStage(counterId: CounterId): CountedStage {
  return counterId === 'sai' ? 'sai' : 'tawaf';
}
