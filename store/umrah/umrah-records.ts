import type { PersistedRecord } from '@/store/storage/persisted-record';

// Not implemented yet.
export const UMRAH_RECORDS: PersistedRecord[] = [];
