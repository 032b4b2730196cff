import * as v from 'valibot';

import situationData from '@/data/umrah/situations.json';
import { getCounterStage, STAGES, type CounterId } from '@/lib/umrah/stage';

import { localizedTextSchema } from './guidance';

const situationSchema = v.object({
  id: v.string(),
  /** The stages in which the situation arises. */
  stages: v.array(v.picklist(STAGES)),
  title: localizedTextSchema,
  points: v.array(localizedTextSchema),
  /** The change of the round count that the answer can call for. */
  action: v.optional(v.picklist(['undo-round', 'restart-tawaf'])),
  sourceIds: v.array(v.string()),
});

/** A "What if…" question and its answer. */
export type Situation = v.InferOutput<typeof situationSchema>;

export type CountAction = NonNullable<Situation['action']>;

const SITUATIONS = v.parse(v.array(situationSchema), situationData);

function isRelevantToCounter(situation: Situation, counterId: CounterId): boolean {
  return situation.stages.includes(getCounterStage(counterId));
}

/** Returns every situation; with `counterId`, those that arise at that counter come first. */
export function getSituations(counterId?: CounterId): Situation[] {
  if (!counterId) return SITUATIONS;
  return [
    ...SITUATIONS.filter((situation) => isRelevantToCounter(situation, counterId)),
    ...SITUATIONS.filter((situation) => !isRelevantToCounter(situation, counterId)),
  ];
}

/** Returns null if the situation belongs to another rite, or if there is no round to remove. */
export function getCountAction(
  situation: Situation,
  counterId: CounterId,
  roundCount: number,
): CountAction | null {
  return roundCount > 0 && isRelevantToCounter(situation, counterId) ? (situation.action ?? null) : null;
}
