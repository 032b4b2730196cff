export const METHOD_IDS = [
  'umm-al-qura',
  'muslim-world-league',
  'egyptian',
  'karachi',
  'isna',
  'indonesia',
] as const;

export type MethodId = (typeof METHOD_IDS)[number];

type IshaRule = { depressionDegrees: number } | { intervalMinutes: number; ramadanIntervalMinutes: number };

export interface CalculationMethod {
  fajrDepressionDegrees: number;
  isha: IshaRule;
}

/** The sources of these angles are listed in docs/calculation.md. */
export const CALCULATION_METHODS: Record<MethodId, CalculationMethod> = {
  'umm-al-qura': { fajrDepressionDegrees: 18.5, isha: { intervalMinutes: 90, ramadanIntervalMinutes: 120 } },
  'muslim-world-league': { fajrDepressionDegrees: 18, isha: { depressionDegrees: 17 } },
  egyptian: { fajrDepressionDegrees: 19.5, isha: { depressionDegrees: 17.5 } },
  karachi: { fajrDepressionDegrees: 18, isha: { depressionDegrees: 18 } },
  isna: { fajrDepressionDegrees: 15, isha: { depressionDegrees: 15 } },
  indonesia: { fajrDepressionDegrees: 20, isha: { depressionDegrees: 18 } },
};
