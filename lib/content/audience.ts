export const AUDIENCES = ['everyone', 'men', 'women'] as const;

export type Audience = (typeof AUDIENCES)[number];

export const PILGRIMS = ['man', 'woman', 'both'] as const;

/** The `pilgrim` setting: null until the user has answered. */
type PilgrimSetting = (typeof PILGRIMS)[number] | null;

const HIDDEN_AUDIENCES = { man: 'women', woman: 'men', both: null } as const;

export function filterByAudience<Item extends { audience: Audience }>(
  items: readonly Item[],
  pilgrim: PilgrimSetting,
): Item[] {
  return items.filter((item) => item.audience !== HIDDEN_AUDIENCES[pilgrim ?? 'both']);
}

/** An item needs a "men" or "women" label only where the items of both are shown. */
export function shouldLabelAudience(audience: Audience, pilgrim: PilgrimSetting): boolean {
  return audience !== 'everyone' && (pilgrim ?? 'both') === 'both';
}
