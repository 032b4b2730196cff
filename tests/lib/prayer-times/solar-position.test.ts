import { toDegrees } from '@/lib/math/angles';
import { calculateSolarCoordinates } from '@/lib/prayer-times/solar-coordinates';
import { calculateSunPosition } from '@/lib/prayer-times/solar-position';

test('the coordinates match examples 25.b and 28.a of Meeus, Astronomical Algorithms', () => {
  // 1992 October 13 at 0h terrestrial time, which was 59 seconds ahead of UTC.
  const coordinates = calculateSolarCoordinates(Date.parse('1992-10-12T23:59:01Z'));

  expect(toDegrees(coordinates.declinationRadians)).toBeCloseTo(-7.7839, 2);
  expect(coordinates.equationOfTimeMinutes).toBeCloseTo(13.71, 1);
});

test('the position matches the example of the NREL Solar Position Algorithm', () => {
  const position = calculateSunPosition(
    { lat: 39.742476, lng: -105.1786 },
    Date.parse('2003-10-17T12:30:30-07:00'),
  );

  expect(position.azimuthDegrees).toBeCloseTo(194.34, 1);
  expect(position.altitudeDegrees).toBeCloseTo(39.87, 1);
});

test('the Sun passes over the Kaaba on 28 May at 12:18', () => {
  const position = calculateSunPosition({ lat: 21.4225, lng: 39.8262 }, Date.parse('2027-05-28T12:18+03:00'));

  expect(position.altitudeDegrees).toBeGreaterThan(89.8);
});
