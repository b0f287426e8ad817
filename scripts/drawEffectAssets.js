// Regenerates src/assets/effects/. The output is deterministic. Usage: node scripts/drawEffectAssets.js [effect...]
import { mkdirSync, writeFileSync } from 'node:fs';
import { drawAurumSprites } from './effects/aurumSprites.js';
import { drawBloomSprites } from './effects/bloomSprites.js';
import { drawFrostSprites } from './effects/frostSprites.js';
import { drawGaleSprites } from './effects/galeSprites.js';
import { drawGlowSprites } from './effects/glowSprites.js';
import { drawHideSprites } from './effects/hideSprites.js';
import { drawMemoriaSprites } from './effects/memoriaSprites.js';
import { drawMistSprites } from './effects/mistSprites.js';
import { drawMothSprites } from './effects/mothSprites.js';
import { drawRainSprites } from './effects/rainSprites.js';
import { drawStarsSprites } from './effects/starsSprites.js';
import { drawVoicesSprites } from './effects/voicesSprites.js';

const DRAW_FUNCTION_BY_EFFECT = {
  aurum: drawAurumSprites,
  bloom: drawBloomSprites,
  frost: drawFrostSprites,
  gale: drawGaleSprites,
  glow: drawGlowSprites,
  hide: drawHideSprites,
  memoria: drawMemoriaSprites,
  mist: drawMistSprites,
  moths: drawMothSprites,
  rain: drawRainSprites,
  stars: drawStarsSprites,
  voices: drawVoicesSprites,
};

const knownEffects = Object.keys(DRAW_FUNCTION_BY_EFFECT);
const requestedEffects = process.argv.slice(2);
for (const effect of requestedEffects.length > 0 ? requestedEffects : knownEffects) {
  if (!knownEffects.includes(effect)) {
    throw new Error(`Effect "${effect}" has no sprites; expected one of ${knownEffects.join(', ')}.`);
  }
  const outputDirectory = new URL(`../src/assets/effects/${effect}/`, import.meta.url);
  mkdirSync(outputDirectory, { recursive: true });
  for (const [spriteName, png] of Object.entries(DRAW_FUNCTION_BY_EFFECT[effect]())) {
    writeFileSync(new URL(`${spriteName}.png`, outputDirectory), png);
  }
}
