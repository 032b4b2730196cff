import * as v from 'valibot';

import miqatData from '@/data/miqat.json';
import { guidanceSchema, localizedTextSchema } from '@/lib/content/guidance';

const miqatContentSchema = v.object({
  miqats: v.array(
    v.object({
      id: v.string(),
      name: localizedTextSchema,
      serves: localizedTextSchema,
      /** Approximate, for the diagram only. */
      bearingFromMakkahDegrees: v.number(),
    }),
  ),
  miqatNote: localizedTextSchema,
  miqatSourceIds: v.array(v.string()),
  rulings: v.array(guidanceSchema),
});

export const MIQAT_CONTENT = v.parse(miqatContentSchema, miqatData);
