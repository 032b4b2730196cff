import type { PersistedRecord } from '@/store/storage/persisted-record';

// Not implemented yet.
export const ADHKAR_RECORDS: PersistedRecord[] = [];
