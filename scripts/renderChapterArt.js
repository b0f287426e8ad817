// Renders scripts/chapterArt/scenes/<name>.js to src/assets/chapters/<name>.jpg.
// Usage: node scripts/renderChapterArt.js [name...]
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { getLaunchOptions } from '../test/support/chromium.js';
import { CANVAS_SIZE, EngravingCanvas } from './chapterArt/canvas.js';

const SCENE_DIRECTORY = path.join(import.meta.dirname, 'chapterArt/scenes');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../src/assets/chapters');
const PIXEL_RATIO = 1.25;
const JPEG_QUALITY = 72;

const listSceneNames = async () => (await readdir(SCENE_DIRECTORY)).map((fileName) => path.parse(fileName).name);

const createSceneSvg = async (sceneName) => {
  const { light, drawScene } = await import(`./chapterArt/scenes/${sceneName}.js`);
  const canvas = new EngravingCanvas(sceneName, light);
  drawScene(canvas);
  return canvas.toSvg();
};

const requestedNames = process.argv.slice(2);
const sceneNames = requestedNames.length > 0 ? requestedNames : await listSceneNames();
const browser = await chromium.launch(getLaunchOptions());
try {
  const page = await browser.newPage({ viewport: CANVAS_SIZE, deviceScaleFactor: PIXEL_RATIO });
  for (const sceneName of sceneNames) {
    const outputPath = path.join(OUTPUT_DIRECTORY, `${sceneName}.jpg`);
    await page.setContent(`<body style="margin: 0; overflow: hidden">${await createSceneSvg(sceneName)}</body>`);
    await page.screenshot({ path: outputPath, quality: JPEG_QUALITY });
    console.log(outputPath);
  }
} finally {
  await browser.close();
}
