import { range } from 'es-toolkit';
import { lerp } from '../../src/utils/math.js';
import { renderCrackle, renderFlames } from './instruments.js';
import { createSweep, createSwell, renderNoise, renderTone } from './synthesis.js';

const renderNibStroke = (random, index) => {
  const isDownstroke = index % 2 === 0;
  const timing = {
    start: index * 0.135 + random() * 0.05,
    duration: lerp(0.09, 0.2, random()),
    envelope: createSwell(0.4),
  };
  const gain = (isDownstroke ? 1 : 0.45) * lerp(0.6, 1, random());
  const frequency = isDownstroke ? createSweep(3600, 2600) : createSweep(3600, 5000);
  return [
    renderNoise({ ...timing, frequency, resonance: 3, gain: gain * 0.4 }),
    ...renderCrackle(random, { ...timing, count: 30, frequency: 4200, gain }),
  ];
};

/** Sounds of the page and the archive. `duration` is in seconds. */
export const PAGE_SOUNDS = {
  page_turn: {
    duration: 0.7,
    peakDecibels: -13,
    renderLayers: (random) => [
      renderNoise({ duration: 0.5, frequency: createSweep(2800, 900), gain: 0.3, envelope: createSwell(0.5) }),
      ...renderCrackle(random, { duration: 0.36, count: 45, frequency: 3000, gain: 0.9, envelope: createSwell(0.2) }),
      renderNoise({ start: 0.4, duration: 0.22, frequency: 380, gain: 0.5, envelope: createSwell(0.15) }),
    ],
  },
  seal: {
    duration: 0.6,
    peakDecibels: -10,
    renderLayers: (random) => [
      renderTone({ duration: 0.2, frequency: createSweep(190, 90) }),
      renderNoise({ duration: 0.1, frequency: 520, resonance: 2.5, gain: 0.8 }),
      ...renderCrackle(random, {
        start: 0.24,
        duration: 0.2,
        count: 30,
        frequency: 1700,
        gain: 0.25,
        envelope: createSwell(0.7),
      }),
    ],
  },
  quill: {
    duration: 2.05,
    peakDecibels: -22,
    renderLayers: (random) => range(14).flatMap((index) => renderNibStroke(random, index)),
  },
  tear: {
    duration: 0.95,
    peakDecibels: -12,
    renderLayers: (random) => [
      ...renderCrackle(random, { duration: 0.25, count: 70, frequency: 1500, gain: 0.7, envelope: createSwell(0.4) }),
      ...renderCrackle(random, { start: 0.15, duration: 0.7, count: 520, frequency: 2300, envelope: createSwell(0.8) }),
      renderNoise({ duration: 0.85, frequency: createSweep(800, 2600), gain: 0.18, envelope: createSwell(0.8) }),
    ],
  },
  burn: { duration: 7, peakDecibels: -10, renderLayers: (random) => renderFlames(random, 7) },
};
