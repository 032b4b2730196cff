import { METHOD_IDS, type MethodId } from './calculation-methods';
import { PRAYER_NAMES, type PrayerName } from './prayer-day';

export const ASR_SHADOW_FACTORS = [1, 2] as const;
export const MAX_MINUTE_OFFSET = 30;
export const MAX_HIJRI_OFFSET_DAYS = 2;

export type AsrShadowFactor = (typeof ASR_SHADOW_FACTORS)[number];
export type MinuteOffsets = Partial<Record<PrayerName, number>>;

export interface CalculationOptions {
  method: MethodId;
  /** 1 is the standard Asr and 2 the Hanafi one. */
  asrShadowFactor: AsrShadowFactor;
  /** Each offset moves its own prayer only. */
  minuteOffsetsByPrayer: MinuteOffsets;
  hijriOffsetDays: number;
}

export const DEFAULT_CALCULATION_OPTIONS: CalculationOptions = {
  method: 'umm-al-qura',
  asrShadowFactor: 1,
  minuteOffsetsByPrayer: {},
  hijriOffsetDays: 0,
};

function validateChoice<Value>(parameterName: string, value: Value, choices: readonly Value[]): void {
  if (!choices.includes(value)) {
    throw new RangeError(`${parameterName} must be one of ${choices.join(', ')}, received ${value}`);
  }
}

function validateOffset(parameterName: string, offset: number, maxOffset: number): void {
  if (!Number.isInteger(offset) || Math.abs(offset) > maxOffset) {
    throw new RangeError(
      `${parameterName} must be an integer from -${maxOffset} to ${maxOffset}, received ${offset}`,
    );
  }
}

/** Fills in the defaults. Throws an error that names the first invalid option. */
export function resolveCalculationOptions({
  method = DEFAULT_CALCULATION_OPTIONS.method,
  asrShadowFactor = DEFAULT_CALCULATION_OPTIONS.asrShadowFactor,
  minuteOffsetsByPrayer = DEFAULT_CALCULATION_OPTIONS.minuteOffsetsByPrayer,
  hijriOffsetDays = DEFAULT_CALCULATION_OPTIONS.hijriOffsetDays,
}: Partial<CalculationOptions>): CalculationOptions {
  validateChoice('method', method, METHOD_IDS);
  validateChoice('asrShadowFactor', asrShadowFactor, ASR_SHADOW_FACTORS);
  validateOffset('hijriOffsetDays', hijriOffsetDays, MAX_HIJRI_OFFSET_DAYS);
  for (const [name, offset = 0] of Object.entries(minuteOffsetsByPrayer)) {
    validateChoice<string>('a key of minuteOffsetsByPrayer', name, PRAYER_NAMES);
    validateOffset(`minuteOffsetsByPrayer.${name}`, offset, MAX_MINUTE_OFFSET);
  }
  return { method, asrShadowFactor, minuteOffsetsByPrayer, hijriOffsetDays };
}

export function hasMinuteOffsets({ minuteOffsetsByPrayer }: CalculationOptions): boolean {
  return Object.values(minuteOffsetsByPrayer).some(Boolean);
}

export function areDefaultOptions(options: CalculationOptions): boolean {
  return (
    options.method === DEFAULT_CALCULATION_OPTIONS.method &&
    options.asrShadowFactor === DEFAULT_CALCULATION_OPTIONS.asrShadowFactor &&
    options.hijriOffsetDays === DEFAULT_CALCULATION_OPTIONS.hijriOffsetDays &&
    !hasMinuteOffsets(options)
  );
}
