import { MS_PER_DAY } from '@/lib/time/units';

interface SolarCoordinates {
  declinationRadians: number;
  /** Apparent solar time minus mean solar time. */
  equationOfTimeMinutes: number;
}

const J2000_MS = Date.UTC(2000, 0, 1, 12);
const MS_PER_CENTURY = 36_525 * MS_PER_DAY;
const DEGREE = Math.PI / 180;
const MINUTES_PER_DEGREE = 4;
/** Terrestrial time minus UTC. An error of one minute here moves no prayer by more than 0.3 seconds. */
const DELTA_T_MS = 69_000;

const { asin, atan2, cos, round, sin } = Math;

/**
 * The pull of Venus, Jupiter and the Moon on the Sun's longitude, which shifts the times by up to two seconds.
 * Meeus, Astronomical Formulae for Calculators, chapter 18; its epoch is 1900.
 */
function calculatePerturbationDegrees(centuriesSince1900: number): number {
  return (
    0.00134 * cos((153.23 + 22_518.7541 * centuriesSince1900) * DEGREE) +
    0.00154 * cos((216.57 + 45_037.5082 * centuriesSince1900) * DEGREE) +
    0.002 * cos((312.69 + 32_964.3577 * centuriesSince1900) * DEGREE) +
    0.00179 * sin((350.74 + 445_267.1142 * centuriesSince1900) * DEGREE) +
    0.00178 * sin((231.19 + 20.2 * centuriesSince1900) * DEGREE)
  );
}

/** Meeus, Astronomical Algorithms, chapter 25 (the Sun's position) and formula 28.1 (the equation of time). */
export function calculateSolarCoordinates(instantMs: number): SolarCoordinates {
  const centuries = (instantMs + DELTA_T_MS - J2000_MS) / MS_PER_CENTURY;
  const meanLongitudeDegrees = 280.46646 + 36_000.76983 * centuries;
  const meanAnomaly = (357.52911 + 35_999.05029 * centuries) * DEGREE;
  const equationOfCenterDegrees =
    (1.914602 - 0.004817 * centuries) * sin(meanAnomaly) +
    (0.019993 - 0.000101 * centuries) * sin(2 * meanAnomaly) +
    0.000289 * sin(3 * meanAnomaly);

  const lunarNodeLongitude = (125.04 - 1934.136 * centuries) * DEGREE;
  const nutationDegrees = -0.00478 * sin(lunarNodeLongitude);
  const aberrationDegrees = -0.00569;
  const apparentLongitude =
    (meanLongitudeDegrees +
      equationOfCenterDegrees +
      calculatePerturbationDegrees(centuries + 1) +
      nutationDegrees +
      aberrationDegrees) *
    DEGREE;
  const obliquity = (23.439291 - 0.013004 * centuries + 0.00256 * cos(lunarNodeLongitude)) * DEGREE;

  const rightAscensionDegrees =
    atan2(cos(obliquity) * sin(apparentLongitude), cos(apparentLongitude)) / DEGREE;
  const equationOfTimeDegrees =
    meanLongitudeDegrees - 0.0057183 - rightAscensionDegrees + nutationDegrees * cos(obliquity);

  return {
    declinationRadians: asin(sin(obliquity) * sin(apparentLongitude)),
    equationOfTimeMinutes:
      (equationOfTimeDegrees - 360 * round(equationOfTimeDegrees / 360)) * MINUTES_PER_DEGREE,
  };
}
