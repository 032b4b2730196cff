import * as v from 'valibot';

import ihram from '@/data/umrah/ihram.json';
import sai from '@/data/umrah/sai.json';
import supplicationData from '@/data/umrah/supplications.json';
import tahallul from '@/data/umrah/tahallul.json';
import tawaf from '@/data/umrah/tawaf.json';
import { STAGES, type Stage } from '@/lib/umrah/stage';

import { AUDIENCES } from './audience';
import { guidanceSchema, localizedTextSchema, type Guidance } from './guidance';
import { recitationSchema } from './recitation';

const supplicationSchema = v.intersect([
  recitationSchema,
  v.object({
    stage: v.picklist(STAGES),
    audience: v.picklist(AUDIENCES),
    title: localizedTextSchema,
    /** When and where it is said. */
    context: localizedTextSchema,
  }),
]);

const stageGuidanceSchema = v.object({
  steps: v.array(guidanceSchema),
  sunnahs: v.array(guidanceSchema),
  mistakes: v.array(guidanceSchema),
});

export type Supplication = v.InferOutput<typeof supplicationSchema>;

export interface StageContent {
  steps: Guidance[];
  sunnahs: Guidance[];
  supplications: Supplication[];
  mistakes: Guidance[];
}

const SUPPLICATIONS = v.parse(v.array(supplicationSchema), supplicationData);

function parseStageContent(stage: Stage, guidanceData: unknown): StageContent {
  return {
    ...v.parse(stageGuidanceSchema, guidanceData),
    supplications: SUPPLICATIONS.filter((supplication) => supplication.stage === stage),
  };
}

const CONTENT_BY_STAGE: Record<Stage, StageContent> = {
  ihram: parseStageContent('ihram', ihram),
  tawaf: parseStageContent('tawaf', tawaf),
  sai: parseStageContent('sai', sai),
  tahallul: parseStageContent('tahallul', tahallul),
};

const AFTER_TAWAF_STEP_IDS = ['cover-shoulder', 'two-rakahs', 'zamzam'];

/** Each list is in the order of performance and holds the items of every audience. */
export function getStageContent(stage: Stage): StageContent {
  return CONTENT_BY_STAGE[stage];
}

export function getSupplication(id: string): Supplication {
  const supplication = SUPPLICATIONS.find((candidate) => candidate.id === id);
  if (!supplication) {
    throw new RangeError(`Unknown supplication id "${id}"`);
  }
  return supplication;
}

/** Returns the steps between the end of round 7 and Sa'i. */
export function getStepsAfterTawaf(): Guidance[] {
  return CONTENT_BY_STAGE.tawaf.steps.filter((step) => AFTER_TAWAF_STEP_IDS.includes(step.id));
}
