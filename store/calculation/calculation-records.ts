import * as v from 'valibot';

import { METHOD_IDS } from '@/lib/prayer-times/calculation-methods';
import {
  ASR_SHADOW_FACTORS,
  MAX_HIJRI_OFFSET_DAYS,
  MAX_MINUTE_OFFSET,
} from '@/lib/prayer-times/calculation-options';
import { PRAYER_NAMES } from '@/lib/prayer-times/prayer-day';
import { definePersistedRecord, type PersistedRecord } from '@/store/storage/persisted-record';

import { calculationRestored } from './calculation-slice';

function createOffsetSchema(maxOffset: number): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(-maxOffset), v.maxValue(maxOffset));
}

const calculationSchema = v.object({
  options: v.object({
    method: v.picklist(METHOD_IDS),
    asrShadowFactor: v.picklist(ASR_SHADOW_FACTORS),
    minuteOffsetsByPrayer: v.record(v.picklist(PRAYER_NAMES), createOffsetSchema(MAX_MINUTE_OFFSET)),
    hijriOffsetDays: createOffsetSchema(MAX_HIJRI_OFFSET_DAYS),
  }),
  isOfferPending: v.boolean(),
});

export const CALCULATION_RECORDS: PersistedRecord[] = [
  definePersistedRecord({
    key: 'calculation',
    schema: calculationSchema,
    select: (state) => state.calculation,
    createRestoreAction: calculationRestored,
  }),
];
