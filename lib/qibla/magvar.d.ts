declare module 'magvar' {
  /** `declination` is in degrees, and `f` is the total intensity in nanotesla. */
  export function magneticField(
    latitude: number,
    longitude: number,
    altitudeKm: number,
    when: Date,
  ): { declination: number; f: number };
}
