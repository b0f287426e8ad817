// Synthesises every file in src/assets/sounds. The output is the same on each run.
import { writeFile } from 'node:fs/promises';
import { Mp3Encoder } from '@breezystack/lamejs';
import Alea from 'alea';
import { EFFECT_SOUNDS } from './sounds/effectSounds.js';
import { PAGE_SOUNDS } from './sounds/pageSounds.js';
import { addReverb, mixLayers, normaliseLevel, SAMPLE_RATE } from './sounds/synthesis.js';

const OUTPUT_DIRECTORY = new URL('../src/assets/sounds/', import.meta.url);
const CHANNEL_COUNT = 1;
const BITRATE_KBPS = 64;
const INT16_MAX = 32767;

const encodeMp3 = (samples) => {
  const encoder = new Mp3Encoder(CHANNEL_COUNT, SAMPLE_RATE, BITRATE_KBPS);
  const pcm = Int16Array.from(samples, (sample) => Math.round(sample * INT16_MAX));
  return Buffer.concat([Buffer.from(encoder.encodeBuffer(pcm)), Buffer.from(encoder.flush())]);
};

for (const [soundName, definition] of Object.entries({ ...PAGE_SOUNDS, ...EFFECT_SOUNDS })) {
  const { duration, peakDecibels, reverbLevel = 0, renderLayers } = definition;
  const mix = mixLayers(renderLayers(new Alea(soundName)), duration);
  const mp3 = encodeMp3(normaliseLevel(addReverb(mix, reverbLevel), peakDecibels));
  await writeFile(new URL(`${soundName}.mp3`, OUTPUT_DIRECTORY), mp3);
  console.log(`${soundName}.mp3: ${mp3.length} bytes`);
}
