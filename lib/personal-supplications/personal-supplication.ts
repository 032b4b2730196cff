import { type InferOutput, nonEmpty, nullable, number, object, pipe, string } from 'valibot';

import { isBlank } from '@/lib/text/normalize-characters';

export const personalSupplicationSchema = object({
  id: pipe(string(), nonEmpty()),
  text: pipe(string(), nonEmpty()),
  /** Whom the supplication is for. Empty when the user gave no name. */
  personName: string(),
  createdAtMs: number(),
});

export type PersonalSupplication = InferOutput<typeof personalSupplicationSchema>;

export const supplicationDraftSchema = object({
  /** The supplication that is being edited, or null for a new one. */
  original: nullable(personalSupplicationSchema),
  text: string(),
  personName: string(),
});

/** The editor's content, exactly as typed. */
export type SupplicationDraft = InferOutput<typeof supplicationDraftSchema>;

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
