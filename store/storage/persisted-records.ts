import { ADHKAR_RECORDS } from '@/store/adhkar/adhkar-records';
import { ALERT_RECORDS } from '@/store/alerts/alert-records';
import { CALCULATION_RECORDS } from '@/store/calculation/calculation-records';
import { SETTINGS_RECORDS } from '@/store/settings/settings-records';
import { TASBIH_RECORDS } from '@/store/tasbih/tasbih-records';
import { UMRAH_RECORDS } from '@/store/umrah/umrah-records';

import type { PersistedRecord } from './persisted-record';

export const PERSISTED_RECORDS: PersistedRecord[] = [
  ...SETTINGS_RECORDS,
  ...CALCULATION_RECORDS,
  ...UMRAH_RECORDS,
  ...ADHKAR_RECORDS,
  ...TASBIH_RECORDS,
  ...ALERT_RECORDS,
];
