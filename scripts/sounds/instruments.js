import { lerp } from '../../src/utils/math.js';
import { createSweep, createSwell, renderNoise, renderTone } from './synthesis.js';

// The first vibration modes of a struck bar.
const CHIME_PARTIALS = [
  { ratio: 1, level: 1 },
  { ratio: 2.76, level: 0.18 },
  { ratio: 5.4, level: 0.04 },
];

// The first three formants, in hertz.
const VOWEL_FORMANTS = [[730, 1090, 2440], [530, 1840, 2480], [300, 2200, 3000], [570, 840, 2410], [320, 870, 2240]];

const getNoteFrequency = (midiNote) => 440 * 2 ** ((midiNote - 69) / 12);

/** Calls `renderEvent(start, level)` at `count` random times. Levels follow `envelope`, and most are low. */
export const scatterEvents = (random, { start = 0, duration, count, envelope }, renderEvent) => (
  Array.from({ length: count }, () => {
    const progress = random();
    return renderEvent(start + progress * duration, envelope(progress) * lerp(0.1, 1, random() ** 3));
  }).flat()
);

/** Short clicks around `frequency`: paper fibres, sparks or ice. */
export const renderCrackle = (random, { frequency, gain = 1, ...timing }) => (
  scatterEvents(random, timing, (start, level) => renderNoise({
    start,
    duration: lerp(0.003, 0.016, random()),
    frequency: frequency * lerp(0.5, 1.6, random()),
    resonance: 2,
    gain: gain * level,
  }))
);

/** Strikes `notes` (MIDI numbers) in turn, `interval` seconds apart. */
export const renderChimes = ({ notes, interval, start = 0, duration = 2, gain = 1 }) => (
  notes.flatMap((note, index) => CHIME_PARTIALS.map(({ ratio, level }) => renderTone({
    start: start + index * interval,
    duration: duration / Math.sqrt(ratio),
    frequency: getNoteFrequency(note) * ratio,
    gain: gain * level,
  })))
);

/** A sustained chord. Each note is doubled slightly sharp, so it beats slowly. */
export const renderChord = ({ notes, duration, gain = 1 }) => notes.flatMap((note) => [
  renderTone({ duration, gain, frequency: getNoteFrequency(note), envelope: createSwell(0.35) }),
  renderTone({ duration, gain: gain / 2, frequency: getNoteFrequency(note) * 1.003, envelope: createSwell(0.5) }),
]);

export const renderFlames = (random, duration) => {
  const envelope = createSwell(0.35);
  return [
    renderNoise({ duration: 0.8, frequency: createSweep(200, 800), resonance: 2, gain: 0.1, envelope }),
    renderNoise({ duration, frequency: 150, resonance: 1.5, gain: 0.16, envelope }),
    ...scatterEvents(random, { duration, count: duration * 7, envelope }, (start, level) => (
      renderNoise({ start, duration: 0.35, frequency: lerp(220, 600, random()), gain: level * 0.2, envelope })
    )),
    ...renderCrackle(random, { duration, count: duration * 32, frequency: 2600, envelope }),
  ];
};

/** A wordless whisper: each syllable is noise through a vowel's formants, and some end in a sibilant. */
export const renderWhisper = (random, { start, syllableCount, formantScale }) => (
  Array.from({ length: syllableCount }, (_, index) => {
    const syllableStart = start + index * 0.24 + random() * 0.06;
    const envelope = createSwell(0.35);
    const formants = VOWEL_FORMANTS[Math.floor(random() * VOWEL_FORMANTS.length)];
    return [
      ...formants.map((formant) => (
        renderNoise({ start: syllableStart, duration: 0.3, frequency: formant * formantScale, resonance: 11, envelope })
      )),
      renderNoise({
        start: syllableStart + 0.15,
        duration: 0.16,
        frequency: 6000,
        resonance: 4,
        gain: random() ** 3,
        envelope,
      }),
    ];
  }).flat()
);
