import { range } from 'es-toolkit';
import { getProgress } from '../../../src/utils/math.js';
import { drawBookcase, drawOpenBook } from '../books.js';
import { FULL_CANVAS } from '../canvas.js';
import { drawTable } from '../desk.js';
import { drawMoon, drawSky, drawStars, drawWindow } from '../landscape.js';
import { drawLettering, drawScript } from '../lettering.js';
import { drawCandle, drawRays, drawSparkle } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createEllipse, createPolyline, transformPath } from '../paths.js';

export const light = { x: 900, y: 440, radius: 560 };

const GHOST
  = 'M190 680C200 560 230 470 300 424Q340 404 352 380Q322 362 318 326C270 330 268 262 312 262C326 206 410 196 444 246Q456 268 452 290L474 326L456 333L459 345L452 350L455 358Q454 380 420 380L416 408C462 440 478 490 470 530L560 566L604 568L622 584L560 592L440 574L440 680Z';
const GHOST_FOLDS
  = 'M444 250Q384 250 366 316Q346 330 320 324M426 226Q360 236 340 310M396 216Q340 236 322 290M352 382L418 396M346 394L416 408M410 412Q400 520 250 600M380 410Q350 500 230 540M340 450Q330 540 440 574M400 500Q420 530 470 532';

const drawFrostFern = (canvas, transform) => {
  const barbs = range(10, 150, 9).map((distance) => {
    const length = (155 - distance) * 0.24;
    return createPolyline([
      [-length, -distance - length],
      [0, -distance],
      [length, -distance - length],
    ]);
  });
  canvas.strokePath(transformPath(`M0 0L0 -156${barbs.join('')}`, transform), 1.3, PALETTE.moon, 0.8);
};

const drawFrostedNight = (canvas) => {
  drawSky(canvas, { horizonY: 520, tone: 0.5 });
  drawStars(canvas, { left: 540, right: 840, bottom: 400, count: 40 });
  drawMoon(canvas, 740, 190, 38);
  for (const x of range(550, 850, 42)) {
    drawFrostFern(canvas, { x, y: 490, rotation: canvas.getRandom(-35, 35), scale: canvas.getRandom(0.6, 1.2) });
  }
};

const drawGhost = (canvas) => {
  const chairBack = 'M150 700L130 380Q170 320 220 380L250 700Z';
  canvas.drawSurface(chairBack, { base: PALETTE.brown, angle: 80, tone: 0.8, isRounded: true });
  canvas.fillPath(GHOST, PALETTE.blue, 0.72);
  canvas.drawGlow(380, 380, 360, PALETTE.steel, 0.75);
  const getShade = (x, y) => (1.1 - getProgress(y, 300, 720)) * (0.3 + getProgress(x, 240, 470));
  canvas.hatchPath(GHOST, { color: PALETTE.moon, tone: 0.48, angle: 70, spacing: 4.4, wave: 4, getShade });
  canvas.strokePath(GHOST_FOLDS, 5, PALETTE.blue, 0.8);
  canvas.strokePath(GHOST + GHOST_FOLDS, 1.8, PALETTE.moon);
  canvas.strokePath(`${createEllipse(444, 304, 11, 14)}M433 300L378 294M436 352L452 350`, 3, PALETTE.blue);
  drawSparkle(canvas, 452, 296, 13);
  canvas.drawSurface(createEllipse(414, 420, 9, 12), { base: PALETTE.brass });
};

export const drawScene = (canvas) => {
  canvas.hatchPath(FULL_CANVAS, { tone: 0.18, angle: 90 });
  drawBookcase(canvas, { x: -10, y: -40, width: 470, rowCount: 5 });
  drawBookcase(canvas, { x: 1020, y: -40, width: 210, rowCount: 5 });
  drawWindow(canvas, { x: 550, y: 60, width: 290, height: 420 }, () => drawFrostedNight(canvas));
  drawRays(canvas, { x: 960, y: 420, innerRadius: 50, outerRadius: 220, width: 1.1 });
  drawGhost(canvas);
  drawTable(canvas, 596);
  drawOpenBook(canvas, { x: 620, y: 740, scale: 0.7 });
  drawLettering(canvas, 'VOL. III', { x: 522, y: 648, fontSize: 32, rotation: -3 });
  drawScript(canvas, 'Finis', { x: 718, y: 660, fontSize: 56, color: PALETTE.steel, rotation: 3 });
  range(40, 400, 60).forEach((x) =>
    drawFrostFern(canvas, { x, y: 810, rotation: canvas.getRandom(10, 50), scale: 1.2 }));
  drawCandle(canvas, { x: 960, y: 680, scale: 1.08 });
};
