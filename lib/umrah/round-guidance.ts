import type { CounterId, SaiDirection } from './stage';

/** The Sunnah acts that accompany a round. All three are for men only. */
export type RoundSunnah = 'idtiba' | 'ramal' | 'harwalah';

const LAST_RAMAL_ROUND = 3;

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

export function getSaiDirection(round: number): SaiDirection {
  return round % 2 === 1 ? 'to-marwah' : 'to-safa';
}
