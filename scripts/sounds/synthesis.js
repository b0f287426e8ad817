import Alea from 'alea';
import { getProgress, lerp } from '../../src/utils/math.js';

export const SAMPLE_RATE = 44100;

const FADE_OUT_SECONDS = 0.05;
const ECHO_DELAYS_SECONDS = [0.0297, 0.0371, 0.0411, 0.0437, 0.0533, 0.0619];
const ECHO_FEEDBACK = 0.82;

/**
 * A layer is `{start, samples}`, with `start` in seconds. A curve maps a layer's progress (0..1) to a value.
 */

export const createSweep = (startValue, endValue) => (progress) => lerp(startValue, endValue, progress);

/** A curve that rises smoothly from 0 to 1 at `peakProgress` and falls back to 0. */
export const createSwell = (peakProgress) => (progress) => {
  const level = Math.min(getProgress(progress, 0, peakProgress), getProgress(progress, 1, peakProgress));
  return Math.sin(level * Math.PI / 2) ** 2;
};

/** A curve with a near-instant attack and an exponential decay to 0. */
const getPercussiveLevel = (progress) => Math.min(1, progress * 250) * Math.exp(-5 * progress) * (1 - progress);

const convertToCurve = (value) => (typeof value === 'function' ? value : () => value);

const renderLayer = ({ start = 0, duration, gain = 1, envelope = getPercussiveLevel }, getSample) => {
  const length = Math.round(duration * SAMPLE_RATE);
  const samples = Float32Array.from({ length }, (_, index) => {
    const progress = index / length;
    return getSample(progress) * envelope(progress) * gain;
  });
  return { start, samples };
};

/** A sine wave. `frequency` is in hertz, as a number or a curve. */
export const renderTone = ({ frequency, ...layerOptions }) => {
  const getFrequency = convertToCurve(frequency);
  let phase = 0;
  return renderLayer(layerOptions, (progress) => {
    phase += 2 * Math.PI * getFrequency(progress) / SAMPLE_RATE;
    return Math.sin(phase);
  });
};

/**
 * White noise through a state-variable band-pass filter whose Q is `resonance`. The level is compensated for the
 * bandwidth, so `gain` is comparable with a tone's. The seed is the layer's timing, so the output is reproducible.
 */
export const renderNoise = ({ frequency, resonance = 1, ...layerOptions }) => {
  const getFrequency = convertToCurve(frequency);
  const random = new Alea(layerOptions.start ?? 0, layerOptions.duration, getFrequency(0));
  let bandState = 0;
  let lowState = 0;
  return renderLayer(layerOptions, (progress) => {
    const coefficient = Math.tan(Math.PI * getFrequency(progress) / SAMPLE_RATE);
    const input = random() * 2 - 1;
    const band = (bandState + coefficient * (input - lowState)) / (1 + coefficient * (coefficient + 1 / resonance));
    bandState = 2 * band - bandState;
    lowState += 2 * coefficient * band;
    return band / Math.sqrt(coefficient * resonance);
  });
};

export const mixLayers = (layers, duration) => {
  const output = new Float32Array(Math.round(duration * SAMPLE_RATE));
  for (const { start, samples } of layers) {
    const offset = Math.round(start * SAMPLE_RATE);
    const sampleCount = Math.min(samples.length, output.length - offset);
    for (let index = 0; index < sampleCount; index += 1) {
      output[offset + index] += samples[index];
    }
  }
  return output;
};

/** Adds parallel comb filters. `wetLevel` 0 leaves the samples unchanged. */
export const addReverb = (samples, wetLevel) => {
  const output = samples.slice();
  for (const delaySeconds of ECHO_DELAYS_SECONDS) {
    const delay = Math.round(delaySeconds * SAMPLE_RATE);
    const echo = new Float32Array(samples.length);
    for (let index = delay; index < samples.length; index += 1) {
      echo[index] = (samples[index - delay] + echo[index - delay]) * ECHO_FEEDBACK;
      output[index] += echo[index] * wetLevel / ECHO_DELAYS_SECONDS.length;
    }
  }
  return output;
};

/** Scales the loudest sample to `peakDecibels` (dBFS) and fades the end out, so that it cannot click. */
export const normaliseLevel = (samples, peakDecibels) => {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  const scale = 10 ** (peakDecibels / 20) / peak;
  const fadeStartIndex = samples.length - FADE_OUT_SECONDS * SAMPLE_RATE;
  return samples.map((sample, index) => sample * scale * getProgress(index, samples.length, fadeStartIndex));
};
