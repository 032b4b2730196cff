import fc from 'fast-check';

import { getCivilDate, getUtcOffsetMinutes } from '@/lib/time/time-zone';

test.each([
  ['Asia/Riyadh', '2027-01-15T21:00:30Z', 180],
  ['Asia/Kathmandu', '2027-01-15T12:00:00Z', 345],
  ['America/St_Johns', '2027-01-01T00:00:00Z', -210],
  ['Pacific/Kiritimati', '2027-12-31T23:59:59Z', 840],
  ['Europe/London', '2027-03-28T00:59:59Z', 0],
  ['Europe/London', '2027-03-28T01:00:00Z', 60],
  ['Australia/Lord_Howe', '2027-07-01T00:00:00Z', 630],
])('the offset of %s at %s is %d minutes', (tz, instant, expected) => {
  expect(getUtcOffsetMinutes(tz, Date.parse(instant))).toBe(expected);
});

test('at 18:00 UTC it is still the 15th in Makkah and already the 16th in Jakarta', () => {
  const instantMs = Date.parse('2027-01-15T18:00:00Z');

  expect(getCivilDate('Asia/Riyadh', instantMs)).toBe('2027-01-15');
  expect(getCivilDate('Asia/Jakarta', instantMs)).toBe('2027-01-16');
});

test('the civil date agrees with Intl in any zone at any instant', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2077, 0) });

  fc.assert(
    fc.property(zones, instants, (tz, instantMs) => {
      expect(getCivilDate(tz, instantMs)).toBe(
        new Date(instantMs).toLocaleDateString('sv-SE', { timeZone: tz }),
      );
    }),
  );
});

test('an unknown zone raises an error that names it', () => {
  expect(() => getUtcOffsetMinutes('Asia/Atlantis', 0)).toThrow('Asia/Atlantis');
});
