import { phraseSchema, tasbihSessionSchema } from '@/lib/tasbih/tasbih-session';
import { definePersistedRecord, type PersistedRecord } from '@/store/storage/persisted-record';

import {
  customPhraseRestored,
  selectCustomPhrase,
  selectTasbihSession,
  tasbihSessionChanged,
} from './tasbih-slice';

export const TASBIH_RECORDS: PersistedRecord[] = [
  definePersistedRecord({
    key: 'tasbih/current',
    schema: tasbihSessionSchema,
    select: selectTasbihSession,
    createRestoreAction: tasbihSessionChanged,
  }),
  definePersistedRecord({
    key: 'tasbih/custom-phrase',
    schema: phraseSchema,
    select: selectCustomPhrase,
    createRestoreAction: customPhraseRestored,
  }),
];
