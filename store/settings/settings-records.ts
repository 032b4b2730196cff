import { definePersistedRecord, type PersistedRecord } from '@/store/storage/persisted-record';

import { settingsSchema } from './settings-schema';
import { selectSettings, settingsChanged } from './settings-slice';

export const SETTINGS_RECORDS: PersistedRecord[] = [
  definePersistedRecord({
    key: 'settings',
    schema: settingsSchema,
    select: selectSettings,
    createRestoreAction: settingsChanged,
  }),
];
