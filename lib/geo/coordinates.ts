/** A position in degrees: `lat` is positive north of the equator and `lng` east of Greenwich. */
export interface Coordinates {
  lat: number;
  lng: number;
}

function validateDegrees(name: keyof Coordinates, value: number, limit: number): void {
  if (!Number.isFinite(value) || Math.abs(value) > limit) {
    throw new RangeError(`${name} must be a number from -${limit} to ${limit}, received ${value}`);
  }
}

/** Throws a RangeError that names the value if `lat` or `lng` is not a number within its range. */
export function validateCoordinates({ lat, lng }: Coordinates): void {
  validateDegrees('lat', lat, 90);
  validateDegrees('lng', lng, 180);
}
