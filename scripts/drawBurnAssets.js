// Regenerates src/assets/burn/. The output is deterministic. Usage: node scripts/drawBurnAssets.js
import { writeFileSync } from 'node:fs';
import { range } from 'es-toolkit';
import { FLAME } from '../src/animation/burn/assetMetrics.js';
import { drawAshFlakes, drawAshHeap } from './burn/ashSprites.js';
import { createContours } from './burn/contours.js';
import { drawFlame, drawSparks } from './burn/flameSprites.js';
import { drawScorchBand, drawScorchRing } from './burn/scorchSprites.js';

const OUTPUT_DIRECTORY = new URL('../src/assets/burn/', import.meta.url);
const ASH_VARIANT_COUNT = 4;

const writeAsset = (fileName, content) => writeFileSync(new URL(fileName, OUTPUT_DIRECTORY), content);

writeAsset('contours.json', `${JSON.stringify(createContours())}\n`);
writeAsset('scorchBand.png', drawScorchBand());
writeAsset('scorchRing.png', drawScorchRing());
writeAsset('spark.png', drawSparks());
writeAsset('ashHeap.png', drawAshHeap());
range(FLAME.heights.length).forEach((variant) => writeAsset(`flame${variant}.png`, drawFlame(variant)));
range(ASH_VARIANT_COUNT).forEach((variant) => writeAsset(`ashFlake${variant}.png`, drawAshFlakes(variant)));
