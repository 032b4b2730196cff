import * as v from 'valibot';

import rulingData from '@/data/umrah/prohibitions.json';
import type { SearchIndex } from '@/lib/text/create-search-index';
import { normalizeSearchText } from '@/lib/text/normalize-search-text';

import { localizedTextSchema } from './guidance';

/** In display order. The first three are the prohibitions; `unconfirmed` items carry no ruling. */
const RULING_GROUPS = ['everyone', 'men', 'women', 'expiation', 'allowed', 'unconfirmed'] as const;

const rulingSchema = v.object({
  id: v.string(),
  group: v.picklist(RULING_GROUPS),
  title: localizedTextSchema,
  text: localizedTextSchema,
  /** What is due for a deliberate act: the standard Fidyah, or a ruling of its own. */
  consequence: v.optional(v.union([v.literal('fidyah'), localizedTextSchema])),
  /** Everyday and dialect words in both languages. They are searched but never shown. */
  keywords: v.array(v.string()),
  sourceIds: v.array(v.string()),
});

export type RulingGroup = (typeof RULING_GROUPS)[number];

export type Ruling = v.InferOutput<typeof rulingSchema>;

export type RulingRow = { type: 'heading'; group: RulingGroup } | { type: 'ruling'; ruling: Ruling };

export function getRulings(): Ruling[] {
  return v.parse(v.array(rulingSchema), rulingData);
}

function createRulingRow(ruling: Ruling): RulingRow {
  return { type: 'ruling', ruling };
}

/** Returns the matches of `query`, best first; for a blank `query`, every group after its heading. */
export function listRulingRows(index: SearchIndex<Ruling>, query: string): RulingRow[] {
  const rulings = index.search(query);
  if (normalizeSearchText(query) !== '') return rulings.map(createRulingRow);

  return RULING_GROUPS.flatMap((group): RulingRow[] => [
    { type: 'heading', group },
    ...rulings.filter((ruling) => ruling.group === group).map(createRulingRow),
  ]);
}
