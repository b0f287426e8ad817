import { range } from 'es-toolkit';
import { getProgress } from '../../../src/utils/math.js';
import { drawBookcase } from '../books.js';
import { FULL_CANVAS } from '../canvas.js';
import { drawTable } from '../desk.js';
import { drawFigure, FIGURES } from '../figures.js';
import { drawSparkle } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createEllipse, createRect, mapPathPoints, transformPath } from '../paths.js';

export const light = {
  x: 600,
  y: 240,
  radius: 900,
  colors: [PALETTE.cream, PALETTE.amber, PALETTE.ember, PALETTE.red],
};

const FIRE_LAYERS = [
  [1, PALETTE.red, PALETTE.ember],
  [0.76, PALETTE.ember, PALETTE.amber],
  [0.46, PALETTE.amber, PALETTE.cream],
];
const FIRE
  = 'M0 0C-70 0 -84 -60 -62 -120Q-56 -90 -40 -84C-60 -150 -10 -180 -22 -250Q4 -226 6 -190C30 -230 10 -270 34 -320C36 -260 76 -220 52 -140Q72 -150 76 -184C104 -100 80 0 0 0Z';

const drawFire = (canvas, { x, y, scale }) => {
  const transform = { x, y, rotation: canvas.getRandom(-12, 12), isMirrored: canvas.random() < 0.5 };
  canvas.drawGlow(x, y - 110 * scale, 280 * scale, PALETTE.ember, 0.3);
  for (const [layerScale, base, color] of FIRE_LAYERS) {
    const getShade = (_x, pointY) => getProgress(pointY, y - 380 * scale * layerScale, y);
    const layer = transformPath(FIRE, { ...transform, scale: scale * layerScale });
    canvas.drawSurface(layer, { base, color, getShade, tone: 0.8, angle: 90, wave: 9, outline: 0 });
  }
};

/** `side` is -1 for the left of the aisle and 1 for the right. */
const drawAisleBookcase = (canvas, side) => {
  const projectPoint = ([x, y]) => {
    const scale = 1 / (1 + x / 420);
    return [600 + side * 640 * scale, 470 + (y - 470) * scale];
  };
  drawBookcase(canvas, { x: 0, y: -700, width: 700, rowCount: 8, rowHeight: 195, projectPoint });
  for (const [shelfY, startX, endX] of [
    [66, 120, 700],
    [261, 0, 420],
    [846, 0, 330],
  ]) {
    const aboveShelf = mapPathPoints(createRect(-100, -900, 1100, shelfY + 900), projectPoint);
    canvas.drawClipped(aboveShelf, () => {
      for (const depth of range(endX, startX - 1, -66)) {
        const [x, y] = projectPoint([depth, shelfY + 50]);
        drawFire(canvas, { x, y, scale: canvas.getRandom(0.8, 1.4) / (1 + depth / 420) });
      }
    });
  }
};

const drawChildUnderBook = (canvas) => {
  const shelter = 'M500 440L600 404L700 440L716 740L484 740Z';
  canvas.drawGlow(600, 600, 300, PALETTE.steel, 0.9);
  canvas.drawSurface(shelter, {
    base: PALETTE.blue,
    color: PALETTE.steel,
    angle: 90,
    tone: 0.55,
    grain: 1.2,
    outline: 0,
  });
  canvas.fillPath(createEllipse(600, 740, 150, 26), PALETTE.blue);
  range(60, 170, 20).forEach((radius) =>
    canvas.strokePath(createEllipse(600, 740, radius, radius / 6), 1.4, PALETTE.moon, 0.7));
  canvas.drawGlow(600, 540, 150, PALETTE.moon, 0.7);
  drawFigure(canvas, FIGURES.childWithRaisedArms, { x: 600, y: 742, scale: 1.1 });
  const raindrops = range(70).map(() =>
    transformPath('M0 0L0 22', { x: canvas.getRandom(500, 700), y: canvas.getRandom(440, 715) }));
  canvas.strokePath(raindrops.join(''), 1.3, PALETTE.moon, 0.75);
  const bookPages = 'M484 436L600 384L716 436L704 462Q650 452 600 410Q550 452 496 462Z';
  canvas.drawSurface(bookPages, { base: PALETTE.paper, color: PALETTE.sepia, tone: 0.15 });
  const bookCover = 'M476 436L590 382Q600 374 610 382L724 436';
  canvas.strokePath(bookCover, 13, PALETTE.black);
  const ribbon = 'M506 458Q492 490 502 520';
  canvas.strokePath(ribbon, 8, PALETTE.red);
};

export const drawScene = (canvas) => {
  canvas.drawSurface(FULL_CANVAS, { color: PALETTE.ember, tone: 0.16, wave: 16, grain: 0.9, angle: -20 });
  [
    [420, 1.4],
    [780, 1.5],
    [600, 1.9],
  ].forEach(([x, scale]) => drawFire(canvas, { x, y: 650, scale }));
  drawTable(canvas, 612);
  drawAisleBookcase(canvas, -1);
  drawAisleBookcase(canvas, 1);
  for (const index of range(9)) {
    const transform = {
      x: 330 + index * 68,
      y: canvas.getRandom(30, 290),
      rotation: canvas.getRandom(-70, 70),
      scale: canvas.getRandom(0.5, 0.9),
    };
    const page = transformPath('M-22 -30Q0 -22 24 -32Q18 0 26 16L14 18L10 30L-20 30Q-28 0 -22 -30Z', transform);
    canvas.drawSurface(page, {
      base: PALETTE.paper,
      color: PALETTE.brown,
      tone: 0.2,
      angle: transform.rotation,
      grain: 1,
    });
  }
  range(70).forEach(() =>
    drawSparkle(canvas, canvas.getRandom(0, 1200), canvas.getRandom(0, 640), canvas.getRandom(2, 6), PALETTE.amber));
  drawChildUnderBook(canvas);
};
