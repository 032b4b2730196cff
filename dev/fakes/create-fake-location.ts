import { validateCoordinates } from '@/lib/geo/coordinates';
import type { LocationService, PositionResult } from '@/services/location/location';
import { withPositionTimeout } from '@/services/location/with-position-timeout';

export interface FakeLocation extends LocationService {
  permissionRequestCount: number;
  positionRequestCount: number;
  /** Changes what later reads return. Takes the same values as `createFakeLocation`. */
  setParameter(parameter: string): void;
}

/** Al-Aziziyah, a hotel district of Makkah about 4 km from the Kaaba. */
const DEFAULT_PARAMETER = '21.4155,39.8645';

/** Returns null for `timeout`, where the device never answers. */
function parseParameter(parameter: string): PositionResult | null {
  if (parameter === 'timeout') return null;
  if (parameter === 'denied' || parameter === 'disabled' || parameter === 'permission-required') {
    return { status: parameter };
  }

  const [lat = NaN, lng = NaN, accuracyMeters = 10] = parameter.split(',').map(Number.parseFloat);
  validateCoordinates({ lat, lng });
  return { status: 'success', coordinates: { lat, lng }, accuracyMeters };
}

/** @param parameter `<lat>,<lng>[,<accuracy in metres>]`, `denied`, `permission-required`, `disabled` or `timeout`. */
export function createFakeLocation(parameter: string | null): FakeLocation {
  let result = parseParameter(parameter ?? DEFAULT_PARAMETER);

  const fakeLocation: FakeLocation = {
    permissionRequestCount: 0,
    positionRequestCount: 0,
    setParameter(nextParameter) {
      result = parseParameter(nextParameter);
    },
    async requestPermission() {
      fakeLocation.permissionRequestCount += 1;
    },
    getPosition() {
      fakeLocation.positionRequestCount += 1;
      return withPositionTimeout(result ? Promise.resolve(result) : new Promise(() => {}));
    },
  };
  return fakeLocation;
}
