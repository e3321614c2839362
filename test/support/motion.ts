import { settle } from './harness';

const toRadians = (deg) => (deg * Math.PI) / 180;

/** A vector's coordinates in axes that have been turned, right-handed, about one of their own. */
function rotateAxes(vector, about, deg) {
  const [i, j] = [(about + 1) % 3, (about + 2) % 3];
  const turned = [...vector];
  turned[i] = vector[i] * Math.cos(toRadians(deg)) + vector[j] * Math.sin(toRadians(deg));
  turned[j] = vector[j] * Math.cos(toRadians(deg)) - vector[i] * Math.sin(toRadians(deg));
  return turned;
}

/**
 * What a phone's sensors read, by plain rotations that share no code with the app. The field is
 * that of San Francisco Bay unless given. The mount leans `leanDeg` to starboard and raises the
 * screen `tiltDeg` from flat to face aft; the phone is turned `turnDeg` anticlockwise in it.
 */
export function sampleOf({
  hdgMagDeg = 0,
  trimDeg = 0,
  heelDeg = 0,
  leanDeg = 0,
  tiltDeg = 0,
  turnDeg = 0,
  screenDeg = turnDeg,
  strengthUt = 47.5,
  dipDeg = 61,
  compass = true,
} = {}) {
  function toPhoneAxes(northEastDown) {
    const level = rotateAxes(northEastDown, 2, hdgMagDeg);
    const [bow, starboard, keel] = rotateAxes(rotateAxes(level, 1, trimDeg), 0, heelDeg + leanDeg);
    const [x, y, z] = rotateAxes(rotateAxes([starboard, bow, -keel], 0, tiltDeg), 2, turnDeg);
    return { x, y, z };
  }
  const field = [
    strengthUt * Math.cos(toRadians(dipDeg)),
    0,
    strengthUt * Math.sin(toRadians(dipDeg)),
  ];
  return {
    gravity: toPhoneAxes([0, 0, 9.81]),
    field: compass ? toPhoneAxes(field) : null,
    screenDeg,
  };
}

/** Seconds of samples, twenty a second, in one pose or in `pose(ms)`. */
export async function sense(harness, seconds, pose = {}) {
  for (let ms = 50; ms <= seconds * 1000; ms += 50) {
    harness.clock.advance(50);
    harness.fakeDevice.sensors.emit(sampleOf(typeof pose === 'function' ? pose(ms) : pose));
  }
  await settle();
}
