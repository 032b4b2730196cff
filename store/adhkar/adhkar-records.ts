import { ADHKAR_SCOPES, adhkarRecordSchema } from '@/lib/adhkar/adhkar-progress';
import { definePersistedRecord, type PersistedRecord } from '@/store/storage/persisted-record';

import { adhkarRecordChanged, selectAdhkarProgress } from './adhkar-slice';

export const ADHKAR_RECORDS: PersistedRecord[] = ADHKAR_SCOPES.map((scope) =>
  definePersistedRecord({
    key: `adhkar/${scope}`,
    schema: adhkarRecordSchema,
    select: (state) => selectAdhkarProgress(state)[scope],
    createRestoreAction: (record) => adhkarRecordChanged({ scope, record }),
  }),
);
