import { calculateTurnFromSun } from '@/lib/qibla/calculate-turn-from-sun';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const JEDDAH = { lat: 21.4901, lng: 39.1862 };

test('at solar noon in London the Qibla is 61 degrees left of the sun', () => {
  const turn = calculateTurnFromSun(LONDON, Date.parse('2027-01-15T12:10Z'));

  expect(turn).toEqual({ direction: 'left', degrees: 61 });
});

test.each([
  ['London', LONDON],
  ['Cape Town', { lat: -33.9249, lng: 18.4241 }],
  ['Jakarta', { lat: -6.2, lng: 106.8167 }],
])('when the sun stands over the Kaaba, facing it in %s needs no turn', (_name, origin) => {
  expect(calculateTurnFromSun(origin, Date.parse('2027-05-28T09:18Z')).direction).toBe('none');
});

test('there is no turn at night', () => {
  expect(calculateTurnFromSun(LONDON, Date.parse('2027-01-15T20:00Z'))).toBeNull();
});

test('there is no turn while the sun is nearly overhead', () => {
  expect(calculateTurnFromSun(JEDDAH, Date.parse('2027-06-21T09:00Z'))).toBeNull();
});
