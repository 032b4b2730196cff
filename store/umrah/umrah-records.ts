import { roundLogsSchema } from '@/lib/umrah/round-logs';
import { umrahSessionSchema } from '@/lib/umrah/umrah-session';
import { definePersistedRecord, type PersistedRecord } from '@/store/storage/persisted-record';

import {
  selectStoredSession,
  selectVoluntaryTawafLogs,
  sessionChanged,
  voluntaryTawafChanged,
} from './umrah-slice';

/** Followed by the id of an ended session. */
export const UMRAH_HISTORY_KEY_PREFIX = 'umrah/history/';

export const UMRAH_RECORDS: PersistedRecord[] = [
  definePersistedRecord({
    key: 'umrah/current',
    schema: umrahSessionSchema,
    select: selectStoredSession,
    createRestoreAction: sessionChanged,
  }),
  definePersistedRecord({
    key: 'umrah/voluntary-tawaf',
    schema: roundLogsSchema,
    select: selectVoluntaryTawafLogs,
    createRestoreAction: voluntaryTawafChanged,
  }),
];
