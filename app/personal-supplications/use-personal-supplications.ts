import { useCallback, useState } from 'react';

import { type AsyncResult, useAsyncResult } from '@/hooks/use-async-result';
import { useAppDispatch } from '@/hooks/use-store';
import {
  type PersonalSupplication,
  sortNewestFirst,
  type SupplicationDraft,
} from '@/lib/personal-supplications/personal-supplication';
import {
  commitDraft,
  deleteSupplication,
  readSupplications,
  storeDraft,
  type StoredSupplications,
  writeSupplication,
} from '@/store/personal-supplications/personal-supplication-thunks';

interface PersonalSupplications extends StoredSupplications {
  status: AsyncResult<unknown>['status'];
  reload(): void;
  /** The editor is open while `draft` is not null. */
  changeDraft(draft: SupplicationDraft | null): void;
  saveDraft(draft: SupplicationDraft): void;
  removeSupplication(supplication: PersonalSupplication): void;
  restoreSupplication(supplication: PersonalSupplication): void;
}

/** Reads the records once, then applies each change to both the storage and the returned values. */
export function usePersonalSupplications(): PersonalSupplications {
  const dispatch = useAppDispatch();
  const { result, reload } = useAsyncResult(useCallback(() => dispatch(readSupplications()), [dispatch]));
  const [changes, setChanges] = useState<Partial<StoredSupplications>>({});
  const stored = result.status === 'loaded' ? result.value : { supplications: [], draft: null };
  const { supplications, draft } = { ...stored, ...changes };

  function replaceInList(id: string, replacements: PersonalSupplication[]): void {
    const others = supplications.filter((supplication) => supplication.id !== id);
    setChanges((previous) => ({ ...previous, supplications: sortNewestFirst([...replacements, ...others]) }));
  }

  function changeDraft(nextDraft: SupplicationDraft | null): void {
    dispatch(storeDraft(nextDraft));
    setChanges((previous) => ({ ...previous, draft: nextDraft }));
  }

  return {
    status: result.status,
    supplications,
    draft,
    reload,
    changeDraft,
    saveDraft(validDraft) {
      const supplication = dispatch(commitDraft(validDraft));
      replaceInList(supplication.id, [supplication]);
      changeDraft(null);
    },
    removeSupplication({ id }) {
      dispatch(deleteSupplication(id));
      replaceInList(id, []);
      changeDraft(null);
    },
    restoreSupplication(supplication) {
      dispatch(writeSupplication(supplication));
      replaceInList(supplication.id, [supplication]);
    },
  };
}
