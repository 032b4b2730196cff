import { calculateRotation, toTurn } from '@/lib/qibla/turn';

test.each([
  [0, 119, 'right', 119],
  [0, 295, 'left', 65],
  [350, 10, 'right', 20],
  [10, 350, 'left', 20],
  [-710, 20, 'right', 10],
  [0, 359.7, 'none', 0],
])('the turn from %d to %d is %s %d', (fromDegrees, toDegrees, direction, degrees) => {
  expect(toTurn(calculateRotation(fromDegrees, toDegrees))).toEqual({ direction, degrees });
});
