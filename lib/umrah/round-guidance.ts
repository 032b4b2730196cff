import type { Guidance } from '@/lib/content/guidance';
import {
  getStageContent,
  getStepsAfterTawaf,
  getSupplication,
  type Supplication,
} from '@/lib/content/umrah-content';

import type { CounterId, SaiDirection } from './stage';

/** The Sunnah acts that accompany a round. All three are for men only. */
export type RoundSunnah = 'idtiba' | 'ramal' | 'harwalah';

const LAST_RAMAL_ROUND = 3;

const FIRST_TAWAF_ROUND_SUPPLICATION_IDS = ['takbir-black-stone', 'between-the-corners'];
// The takbir was just said with the count, so the supplication that needs reading comes first.
const TAWAF_SUPPLICATION_IDS = ['between-the-corners', 'takbir-black-stone'];
const SAI_OPENING_SUPPLICATION_IDS = ['approach-safa', 'begin-with-safa'];
const SAI_SUPPLICATION_IDS = ['takbir-safa-marwah', 'dhikr-safa-marwah'];
const AFTER_SAI_STEP_IDS = ['finish-sai', 'cut-hair-men', 'cut-hair-women'];

// In this module `round` is the round in progress, 1 to 7: one more than the count.

export function listRoundSunnahs(counterId: CounterId, round: number): RoundSunnah[] {
  switch (counterId) {
    case 'tawaf':
      return round <= LAST_RAMAL_ROUND ? ['ramal', 'idtiba'] : ['idtiba'];
    case 'sai':
      return ['harwalah'];
    case 'voluntary-tawaf':
      return [];
  }
}

export function listRoundSupplications(counterId: CounterId, round: number): Supplication[] {
  if (counterId !== 'sai') {
    return (round === 1 ? FIRST_TAWAF_ROUND_SUPPLICATION_IDS : TAWAF_SUPPLICATION_IDS).map(getSupplication);
  }
  const openingIds = round === 1 ? SAI_OPENING_SUPPLICATION_IDS : [];
  return [...openingIds, ...SAI_SUPPLICATION_IDS].map(getSupplication);
}

export function getSaiDirection(round: number): SaiDirection {
  return round % 2 === 1 ? 'to-marwah' : 'to-safa';
}

/** The steps that follow round 7. A voluntary Tawaf has no Idtiba', so it has no shoulder to cover. */
export function listStepsAfterRounds(counterId: CounterId): Guidance[] {
  switch (counterId) {
    case 'tawaf':
      return getStepsAfterTawaf();
    case 'sai':
      return [...getStageContent('sai').steps, ...getStageContent('tahallul').steps].filter(({ id }) =>
        AFTER_SAI_STEP_IDS.includes(id),
      );
    case 'voluntary-tawaf':
      return getStepsAfterTawaf().filter(({ id }) => id !== 'cover-shoulder');
  }
}
