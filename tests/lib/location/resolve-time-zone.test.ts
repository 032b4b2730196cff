import fc from 'fast-check';

import { CITIES } from '@/lib/location/cities';
import { resolveTimeZone } from '@/lib/location/resolve-time-zone';
import { getUtcOffsetMinutes } from '@/lib/time/time-zone';

/** In Spain, 3 km from the Portuguese border. */
const BADAJOZ = { lat: 38.88, lng: -6.99 };

test('the zone comes from the coordinates, not from a distant device zone', () => {
  expect(resolveTimeZone({ lat: -13.83, lng: -171.77 }, 'Asia/Riyadh')).toBe('Pacific/Apia');
});

test.each(['Asia/Jakarta', 'Asia/Aden', 'Asia/Amman', 'Africa/Cairo'])(
  'every Saudi city is in Asia/Riyadh for a device in %s',
  (deviceTz) => {
    const zones = CITIES.filter((city) => city.country === 'SA').map((city) =>
      resolveTimeZone(city, deviceTz),
    );

    expect(new Set(zones)).toEqual(new Set(['Asia/Riyadh']));
  },
);

test.each(['Europe/Madrid', 'Europe/Lisbon'])('at a border the device zone %s is preferred', (deviceTz) => {
  expect(resolveTimeZone(BADAJOZ, deviceTz)).toBe(deviceTz);
});

test('a device zone 55 km away is not preferred', () => {
  const merida = { lat: 38.92, lng: -6.34 };

  expect(resolveTimeZone(merida, 'Europe/Lisbon')).toBe('Europe/Madrid');
});

test('every position has a zone that Intl accepts', () => {
  const lats = fc.double({ min: -90, max: 90, noNaN: true });
  const lngs = fc.double({ min: -180, max: 180, noNaN: true });

  fc.assert(
    fc.property(lats, lngs, (lat, lng) => {
      expect(getUtcOffsetMinutes(resolveTimeZone({ lat, lng }, 'UTC'), 0)).not.toBeNaN();
    }),
  );
});

test('a zone that the device does not know falls back to the device zone', () => {
  const formatterSpy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid time zone specified: Europe/Kyiv');
  });

  const tz = resolveTimeZone({ lat: 50.45, lng: 30.52 }, 'Europe/Kiev');
  formatterSpy.mockRestore();

  expect(tz).toBe('Europe/Kiev');
});
