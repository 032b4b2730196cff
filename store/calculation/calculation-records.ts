import type { PersistedRecord } from '@/store/storage/persisted-record';

// Not implemented yet.
export const CALCULATION_RECORDS: PersistedRecord[] = [];
