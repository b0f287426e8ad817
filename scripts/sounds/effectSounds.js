import { range } from 'es-toolkit';
import { lerp } from '../../src/utils/math.js';
import { renderChimes, renderChord, renderCrackle, renderFlames, renderWhisper, scatterEvents } from './instruments.js';
import { createSweep, createSwell, renderNoise, renderTone } from './synthesis.js';

const envelope = createSwell(0.35);

const renderDroplet = (random, start, level) => {
  const pitch = lerp(900, 2200, random());
  return renderTone({ start, duration: 0.06, frequency: createSweep(pitch, pitch * 1.7), gain: level * 0.4 });
};

const renderWingbeats = (random, start) => {
  const beatCount = 30;
  const interval = lerp(0.04, 0.06, random());
  const frequency = lerp(500, 1300, random());
  return range(beatCount).map((index) => renderNoise({
    start: start + index * interval,
    duration: 0.035,
    frequency,
    resonance: 2,
    gain: envelope(index / beatCount),
    envelope,
  }));
};

/** Wind whose pitch rises and falls with its level. */
const renderGust = ({ peakFrequency, ...layerOptions }) => renderNoise({
  ...layerOptions,
  envelope,
  frequency: (progress) => peakFrequency * lerp(0.45, 1, envelope(progress)),
});

/** One sound for each spell effect. `duration` is in seconds, and notes are MIDI numbers. */
export const EFFECT_SOUNDS = {
  rain: {
    duration: 6,
    peakDecibels: -15,
    renderLayers: (random) => [
      renderNoise({ duration: 6, frequency: 2400, resonance: 0.6, gain: 0.07, envelope }),
      ...renderCrackle(random, { duration: 6, count: 600, frequency: 1500, gain: 0.6, envelope }),
      ...scatterEvents(random, { duration: 5.8, count: 36, envelope }, (start, level) => (
        renderDroplet(random, start, level)
      )),
    ],
  },
  glow: {
    duration: 4.5,
    peakDecibels: -20,
    renderLayers: () => renderChord({ notes: [62, 69, 76, 78], duration: 4.5 }),
  },
  hide: {
    duration: 2.6,
    peakDecibels: -20,
    reverbLevel: 0.6,
    renderLayers: () => [
      renderNoise({ duration: 1.9, frequency: createSweep(1600, 160), resonance: 4, envelope }),
      ...renderChimes({ notes: [74, 69, 62], interval: 0.3, duration: 1.8, gain: 0.7 }),
    ],
  },
  bloom: {
    duration: 4.4,
    peakDecibels: -18,
    reverbLevel: 0.6,
    renderLayers: (random) => [
      ...renderChimes({ notes: [62, 66, 69, 74, 76, 78, 81], interval: 0.26, duration: 2.6 }),
      ...renderCrackle(random, { duration: 3, count: 120, frequency: 3400, gain: 0.1, envelope }),
    ],
  },
  fire: { duration: 5, peakDecibels: -12, renderLayers: (random) => renderFlames(random, 5) },
  animate: {
    duration: 2.4,
    peakDecibels: -18,
    reverbLevel: 0.6,
    renderLayers: () => renderChimes({ notes: [69, 74, 78, 76, 81, 86], interval: 0.11, duration: 1.3 }),
  },
  frost: {
    duration: 4.8,
    peakDecibels: -19,
    reverbLevel: 0.8,
    renderLayers: (random) => [
      ...renderCrackle(random, { duration: 4.2, count: 240, frequency: 5600, envelope }),
      ...renderChimes({ notes: [95, 90, 97, 92], interval: 0.7, start: 0.2, gain: 0.14 }),
    ],
  },
  mist: {
    duration: 5,
    peakDecibels: -21,
    renderLayers: () => [
      renderGust({ duration: 5, peakFrequency: 520, resonance: 2.5 }),
      ...renderChord({ notes: [50, 57], duration: 5, gain: 0.45 }),
    ],
  },
  moths: {
    duration: 4.6,
    peakDecibels: -19,
    renderLayers: (random) => [0, 0.5, 1.2, 1.6, 2.2, 2.7].flatMap((start) => renderWingbeats(random, start)),
  },
  gale: {
    duration: 4.6,
    peakDecibels: -14,
    renderLayers: () => [
      renderGust({ duration: 4.6, peakFrequency: 420, resonance: 1.5 }),
      renderGust({ duration: 2.8, peakFrequency: 950, resonance: 22, gain: 0.6 }),
      renderGust({ start: 1.4, duration: 3, peakFrequency: 720, resonance: 22, gain: 0.5 }),
    ],
  },
  stars: {
    duration: 6,
    peakDecibels: -19,
    reverbLevel: 0.9,
    renderLayers: () => [
      ...renderChord({ notes: [50, 57, 64], duration: 5.6, gain: 0.2 }),
      ...renderChimes({ notes: [86, 93, 90, 98, 88, 95, 93], interval: 0.48, start: 0.4, gain: 0.5 }),
    ],
  },
  memoria: {
    duration: 4.6,
    peakDecibels: -19,
    reverbLevel: 0.8,
    renderLayers: () => renderChimes({ notes: [78, 74, 71, 73, 66], interval: 0.46, duration: 2.5 }),
  },
  aurum: {
    duration: 4.2,
    peakDecibels: -17,
    reverbLevel: 0.8,
    renderLayers: () => [
      ...renderChimes({ notes: [62, 69, 74, 78], interval: 0.05, duration: 3.8 }),
      ...renderChimes({ notes: [90, 93, 98, 93, 98, 100], interval: 0.15, start: 0.5, duration: 1.2, gain: 0.2 }),
    ],
  },
  voices: {
    duration: 5.6,
    peakDecibels: -20,
    reverbLevel: 1.2,
    renderLayers: (random) => [
      ...renderWhisper(random, { start: 0.1, syllableCount: 5, formantScale: 1 }),
      ...renderWhisper(random, { start: 1.7, syllableCount: 4, formantScale: 1.2 }),
      ...renderWhisper(random, { start: 3, syllableCount: 6, formantScale: 0.86 }),
    ],
  },
};
