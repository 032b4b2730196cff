import * as v from 'valibot';

import { AUDIENCES } from './audience';

export const localizedTextSchema = v.object({ ar: v.string(), en: v.string() });

export const guidanceSchema = v.object({
  id: v.string(),
  audience: v.picklist(AUDIENCES),
  title: localizedTextSchema,
  text: localizedTextSchema,
  sourceIds: v.array(v.string()),
});

/** A step, Sunnah reminder, common mistake or ruling, with the works that state it. */
export type Guidance = v.InferOutput<typeof guidanceSchema>;
