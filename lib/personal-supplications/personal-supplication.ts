import * as v from 'valibot';

import { isBlank } from '@/lib/text/normalize-characters';

export const personalSupplicationSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  text: v.pipe(v.string(), v.nonEmpty()),
  /** Whom the supplication is for. Empty when the user gave no name. */
  personName: v.string(),
  createdAtMs: v.number(),
});

export type PersonalSupplication = v.InferOutput<typeof personalSupplicationSchema>;

export const supplicationDraftSchema = v.object({
  /** The supplication that is being edited, or null for a new one. */
  original: v.nullable(personalSupplicationSchema),
  text: v.string(),
  personName: v.string(),
});

/** The editor's content, exactly as typed. */
export type SupplicationDraft = v.InferOutput<typeof supplicationDraftSchema>;

export const MAX_LENGTHS = { text: 2000, personName: 60 } as const;

export type DraftField = keyof typeof MAX_LENGTHS;

export function trimInput(input: string): string {
  return isBlank(input) ? '' : input.trim();
}

/** Counts the code points that would be saved, so that an emoji is one character and outer spaces are none. */
export function countCharacters(input: string): number {
  return [...trimInput(input)].length;
}

export function countExcessCharacters(draft: SupplicationDraft, field: DraftField): number {
  return Math.max(0, countCharacters(draft[field]) - MAX_LENGTHS[field]);
}

export function isDraftValid(draft: SupplicationDraft): boolean {
  return (
    !isBlank(draft.text) &&
    countExcessCharacters(draft, 'text') === 0 &&
    countExcessCharacters(draft, 'personName') === 0
  );
}

export function createDraft(original: PersonalSupplication | null): SupplicationDraft {
  return { original, text: original?.text ?? '', personName: original?.personName ?? '' };
}

export function hasUnsavedChanges({ original, text, personName }: SupplicationDraft): boolean {
  const unchanged = createDraft(original);
  return trimInput(text) !== unchanged.text || trimInput(personName) !== unchanged.personName;
}

export function sortNewestFirst(supplications: readonly PersonalSupplication[]): PersonalSupplication[] {
  return [...supplications].sort((a, b) => b.createdAtMs - a.createdAtMs);
}
