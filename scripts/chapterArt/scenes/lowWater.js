import { range } from 'es-toolkit';
import { lerp } from '../../../src/utils/math.js';
import { LIGHT_PAINT } from '../canvas.js';
import { drawFigure, FIGURES } from '../figures.js';
import { drawBarque, drawSky, drawStars, drawViaduct, drawWater } from '../landscape.js';
import { drawRays } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createEllipse, transformPath } from '../paths.js';

export const light = { x: 800, y: 420, radius: 820 };

const HORIZON_Y = 430;

const drawCauseway = (canvas) => {
  const foundation = 'M590 552L770 552L620 820L-20 820Z';
  canvas.fillPath(foundation);
  for (const rowIndex of range(12)) {
    const depth = (rowIndex / 11) ** 1.6;
    const stoneWidth = lerp(32, 112, depth);
    for (const columnIndex of range(-2, 4)) {
      const x = lerp(664, 270, depth) + (columnIndex - (rowIndex % 2) * 0.4) * stoneWidth;
      const stone = transformPath('M-46 -8Q-40 -19 -8 -19L34 -17Q50 -12 46 4Q40 17 10 17L-34 16Q-52 10 -46 -8Z', {
        x,
        y: lerp(556, 800, depth),
        scale: stoneWidth / 98,
        rotation: canvas.getRandom(-7, 7),
      });
      canvas.drawSurface(stone, { tone: canvas.getRandom(0.2, 0.5), angle: canvas.getRandom(-30, 10), spacing: 4 });
    }
  }
};

export const drawScene = (canvas) => {
  drawSky(canvas, { horizonY: HORIZON_Y, color: LIGHT_PAINT, tone: 0.68 });
  drawStars(canvas, { right: 600, bottom: 150, count: 30 });
  canvas.drawGlow(light.x, light.y, 460, PALETTE.amber, 0.8);
  drawRays(canvas, { ...light, innerRadius: 70, outerRadius: 440 });
  canvas.fillPath(createEllipse(light.x, HORIZON_Y, 56), PALETTE.cream);
  drawWater(canvas, { horizonY: HORIZON_Y, reflections: [{ x: light.x, width: 130, color: LIGHT_PAINT }] });
  canvas.drawTranslucent(0.5, () => {
    const sailOptions = { base: PALETTE.steel, color: PALETTE.cream, tone: 0.7, angle: 80, spacing: 4, outline: 0 };
    drawBarque(canvas, { x: 1010, y: 300, scale: 0.95, rotation: -5 }, sailOptions);
  });
  drawViaduct(canvas, { x: -60, y: 300, archCount: 4, span: 104, height: 170 });
  const headland = 'M250 476Q290 400 300 330Q316 282 360 286Q410 296 426 360Q446 420 520 446L500 480Z';
  canvas.drawSurface(headland, { tone: 0.3, angle: 60, wave: 6, grain: 1 });
  const mudBanks
    = 'M-20 466Q240 452 470 486Q330 500 420 524Q220 560 300 590Q120 640 -20 650ZM1220 600Q1000 596 930 640Q1020 660 860 720Q960 770 900 820L1220 820Z';
  canvas.drawSurface(mudBanks, { tone: 0.24, wave: 9, grain: 1, angle: -6 });
  drawCauseway(canvas);
  const ferryPost = 'M738 566L742 452Q756 438 770 452L776 566Z';
  canvas.drawSilhouette(ferryPost);
  const brassEye = 'M752 444C738 424 764 414 767 430';
  canvas.strokePath(brassEye, 4, PALETTE.brown);
  drawFigure(canvas, FIGURES.librarian, { x: 660, y: 590, scale: 0.62 });
  drawFigure(canvas, FIGURES.pilot, { x: 540, y: 640, scale: 0.7 });
  const heron
    = 'M1040 690L1043 640L1014 646Q1030 604 1060 604Q1072 596 1060 580Q1056 560 1076 562L1104 572L1074 573Q1090 606 1070 626L1054 638L1056 690L1053 690L1048 641L1043 690Z';
  canvas.drawSilhouette(heron, 2);
  for (const [x, y, scale] of [
    [520, 200, 1.2],
    [590, 160, 0.9],
    [700, 110, 1],
    [450, 150, 0.7],
  ]) {
    const gull = 'M-26 -4Q-12 -16 0 0Q12 -20 28 -12Q12 -12 0 6Q-12 -8 -26 -4Z';
    canvas.fillPath(transformPath(gull, { x, y, scale }), PALETTE.cream);
  }
};
