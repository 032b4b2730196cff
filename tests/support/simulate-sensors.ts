import { toRadians } from '@/lib/math/angles';

/** Expresses `vector` in axes that are rotated by `degrees` from axis `from` towards axis `to`. */
function rotateAxes(vector, from, to, degrees) {
  const cos = Math.cos(toRadians(degrees));
  const sin = Math.sin(toRadians(degrees));
  return {
    ...vector,
    [from]: vector[from] * cos + vector[to] * sin,
    [to]: vector[to] * cos - vector[from] * sin,
  };
}

/**
 * The up vector and the Earth's field in device axes. The phone starts flat with its top edge to magnetic
 * north, then turns clockwise by `heading`, raises its top edge by `pitch`, rolls about its long axis by
 * `roll`, and twists in the plane of its screen by `twist`. All angles are in degrees.
 */
export function simulateSensors({
  heading,
  pitch = 0,
  roll = 0,
  twist = 0,
  inclination = 60,
  microtesla = 48,
}) {
  function toDeviceAxes(eastNorthUp) {
    const turned = rotateAxes(eastNorthUp, 'y', 'x', heading);
    const raised = rotateAxes(turned, 'y', 'z', pitch);
    const rolled = rotateAxes(raised, 'z', 'x', roll);
    return rotateAxes(rolled, 'x', 'y', twist);
  }

  return {
    up: toDeviceAxes({ x: 0, y: 0, z: 1 }),
    field: toDeviceAxes({
      x: 0,
      y: microtesla * Math.cos(toRadians(inclination)),
      z: -microtesla * Math.sin(toRadians(inclination)),
    }),
  };
}

export function getAngularDistance(firstDegrees, secondDegrees) {
  const distance = Math.abs(firstDegrees - secondDegrees) % 360;
  return Math.min(distance, 360 - distance);
}
