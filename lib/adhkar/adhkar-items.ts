import * as v from 'valibot';

import itemRecords from '@/data/adhkar/items.json';
import sources from '@/data/adhkar/sources.json';
import { localizedTextSchema } from '@/lib/content/guidance';
import { recitationSchema } from '@/lib/content/recitation';
import { createSourceLabelLookup } from '@/lib/content/sources';

import { ADHKAR_WINDOWS, type AdhkarWindow } from './adhkar-window';

const adhkarItemSchema = v.intersect([
  recitationSchema,
  v.object({
    windows: v.array(v.picklist(ADHKAR_WINDOWS)),
    repeat: v.number(),
    /** When true, `repeat` is per prayer day and both windows share one count. */
    isDaily: v.optional(v.boolean()),
    caption: v.optional(localizedTextSchema),
  }),
]);

export type AdhkarItem = v.InferOutput<typeof adhkarItemSchema>;

const ITEMS = v.parse(v.array(adhkarItemSchema), itemRecords);

const ITEMS_BY_WINDOW: Record<AdhkarWindow, readonly AdhkarItem[]> = {
  morning: ITEMS.filter((item) => item.windows.includes('morning')),
  evening: ITEMS.filter((item) => item.windows.includes('evening')),
};

/** Returns the items of `window` in the order of Hisn al-Muslim. */
export function getAdhkarItems(window: AdhkarWindow): readonly AdhkarItem[] {
  return ITEMS_BY_WINDOW[window];
}

export const getAdhkarSourceLabel = createSourceLabelLookup(sources);
