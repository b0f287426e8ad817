export const LOOP_MS = 12_000;

const FULL_TURN = 2 * Math.PI;

const rotatePoint = ([x, y], [pivotX, pivotY], angle) => {
  'worklet';
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return [pivotX + (x - pivotX) * cosine - (y - pivotY) * sine, pivotY + (x - pivotX) * sine + (y - pivotY) * cosine];
};

/** A sine wave with a whole `cycleCount` in each loop, which makes the loop seamless. */
export const getOscillation = ({ loopProgress, intensity }, cycleCount, phase) => {
  'worklet';
  return intensity * Math.sin(FULL_TURN * cycleCount * loopProgress + phase);
};

/** Returns where `motion` moves `point` at `time`, which is {loopProgress, intensity}. */
export const displacePoint = (point, { kind, pivot, reach, amplitude, phase }, time) => {
  'worklet';
  const [x, y] = point;
  const getWave = (cycleCount, lag = 0) => getOscillation(time, cycleCount, phase - lag);
  switch (kind) {
    case 'roll': {
      const lag = 1.3 * FULL_TURN * (x - pivot[0]) / reach;
      const offsetX = 1.2 * getWave(2) + 0.5 * getWave(4, lag + Math.PI / 2);
      return [x + amplitude * offsetX, y + amplitude * getWave(4, lag)];
    }
    case 'drift': {
      const rise = (pivot[1] - y) / reach;
      return [x + amplitude * rise * (getWave(6, 5 * rise) + getWave(2)), y - 0.6 * amplitude * rise * getWave(3)];
    }
    case 'bend': {
      const extent = Math.hypot(x - pivot[0], y - pivot[1]) / reach;
      return rotatePoint(point, pivot, amplitude * (0.4 + 1.4 * extent) * getWave(4, 1.2 * extent));
    }
    case 'ripple':
      return [x + amplitude * getWave(5, 4 * y / reach), y + amplitude * getWave(4, 4 * x / reach)];
    case 'sway':
      return rotatePoint(point, pivot, amplitude * (0.8 * getWave(5) + 0.2 * getWave(11)));
    case 'flap': {
      const [wingX, wingY] = rotatePoint(point, pivot, 0.5 * Math.sign(x - pivot[0]) * getWave(18));
      return [wingX + amplitude * getWave(1), wingY + amplitude * (0.7 * getWave(2) - 0.25 * getWave(18))];
    }
    case 'bob': {
      const [tiltedX, tiltedY] = rotatePoint(point, pivot, 0.06 * getWave(4, Math.PI / 2));
      return [tiltedX + 0.6 * amplitude * getWave(1), tiltedY + amplitude * getWave(4)];
    }
    case 'float': {
      const [tiltedX, tiltedY] = rotatePoint(point, pivot, 0.06 * getWave(3));
      return [tiltedX + amplitude * getWave(2), tiltedY + 0.6 * amplitude * getWave(4)];
    }
    case 'orbit':
      return [x + amplitude * getWave(5), y + amplitude * getWave(5, Math.PI / 2)];
    default:
      return point;
  }
};

/** Returns the [x, y] scale factors that `motion` applies about its pivot at `time`. */
export const getStretch = ({ kind, amplitude, phase }, time) => {
  'worklet';
  const strain = amplitude * getOscillation(time, 6, phase);
  switch (kind) {
    case 'stretchX':
      return [1 + strain, 1];
    case 'stretchY':
      return [1, 1 + strain];
    case 'pulse':
      return [1 + strain, 1 + strain];
    case 'breathe':
      return [1 - strain / 2, 1 + strain];
    case 'blink':
      // The phase is ignored, so that both eyes close together.
      return [1, 1 - 0.85 * Math.max(0, getOscillation(time, 4, 0)) ** 40];
    default:
      return [1, 1];
  }
};
