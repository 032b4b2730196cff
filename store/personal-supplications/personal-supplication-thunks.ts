import uuid from 'react-native-uuid';

import {
  hasUnsavedChanges,
  type PersonalSupplication,
  personalSupplicationSchema,
  sortNewestFirst,
  type SupplicationDraft,
  supplicationDraftSchema,
  trimInput,
} from '@/lib/personal-supplications/personal-supplication';
import type { AppThunk } from '@/store/store-types';

// One record per supplication, read when the screen opens: there is no slice, and start-up reads nothing.
const ENTRY_KEY_PREFIX = 'personal-supplications/entries/';
const DRAFT_KEY = 'personal-supplications/draft';

// The editor accepts a paste of any length, but Android cannot read back a row of 2 MB.
const MAX_STORED_DRAFT_LENGTH = 50_000;

export interface StoredSupplications {
  supplications: PersonalSupplication[];
  /** What the editor held when the screen or the app was last closed without an answer. */
  draft: SupplicationDraft | null;
}

export function readSupplications(): AppThunk<Promise<StoredSupplications>> {
  return async (_dispatch, _getState, { recordStore }) => {
    const [supplications, draft] = await Promise.all([
      recordStore.readCollection(ENTRY_KEY_PREFIX, personalSupplicationSchema),
      recordStore.read(DRAFT_KEY, supplicationDraftSchema),
    ]);
    return { supplications: sortNewestFirst(supplications), draft };
  };
}

export function writeSupplication(supplication: PersonalSupplication): AppThunk {
  return (_dispatch, _getState, { recordStore }) =>
    recordStore.write(ENTRY_KEY_PREFIX + supplication.id, supplication);
}

export function deleteSupplication(id: string): AppThunk {
  return (_dispatch, _getState, { recordStore }) => recordStore.remove(ENTRY_KEY_PREFIX + id);
}

/** Writes the supplication that a valid `draft` describes, and returns it. */
export function commitDraft({
  original,
  text,
  personName,
}: SupplicationDraft): AppThunk<PersonalSupplication> {
  return (dispatch, _getState, { services }) => {
    const supplication = {
      id: original?.id ?? uuid.v4(),
      text: trimInput(text),
      personName: trimInput(personName),
      createdAtMs: original?.createdAtMs ?? services.clock.now(),
    };
    dispatch(writeSupplication(supplication));
    return supplication;
  };
}

/** Keeps unsaved typing across a restart. Null, or a draft without changes, removes the record. */
export function storeDraft(draft: SupplicationDraft | null): AppThunk {
  return (_dispatch, _getState, { recordStore }) => {
    if (!draft || !hasUnsavedChanges(draft)) {
      recordStore.remove(DRAFT_KEY);
      return;
    }
    recordStore.write(DRAFT_KEY, {
      original: draft.original,
      text: draft.text.slice(0, MAX_STORED_DRAFT_LENGTH),
      personName: draft.personName.slice(0, MAX_STORED_DRAFT_LENGTH),
    });
  };
}
