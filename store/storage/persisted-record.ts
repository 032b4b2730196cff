import type { UnknownAction } from '@reduxjs/toolkit';

import type { RootState } from '@/store/root-reducer';

import type { RecordStore } from './create-record-store';
import type { RecordSchema } from './record-format';

/** A part of the state that is read at start-up and written whenever its identity changes. */
export type PersistedRecord = {
  key: string;
  select(state: RootState): unknown;
  /** Resolves to the action that restores the stored value, or to null when none is stored. */
  readRestoreAction(recordStore: RecordStore): Promise<UnknownAction | null>;
};

type PersistedRecordDefinition<Value> = {
  key: string;
  schema: RecordSchema<Value>;
  /** Must return a reference held in the state, not a new object. Null removes the key. */
  select(state: RootState): NoInfer<Value> | null;
  createRestoreAction(value: NoInfer<Value>): UnknownAction;
};

export function definePersistedRecord<Value>({
  key,
  schema,
  select,
  createRestoreAction,
}: PersistedRecordDefinition<Value>): PersistedRecord {
  return {
    key,
    select,
    async readRestoreAction(recordStore) {
      const value = await recordStore.read(key, schema);
      return value === null ? null : createRestoreAction(value);
    },
  };
}
