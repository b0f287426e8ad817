import { range } from 'es-toolkit';
import { LIGHT_PAINT } from '../canvas.js';
import { drawMasonry, drawSky, drawStars } from '../landscape.js';
import { createTextPath, drawScript } from '../lettering.js';
import { drawSparkle } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createArch, createEllipse, createRect, transformPath } from '../paths.js';

export const light = { x: 600, y: 600, radius: 760 };

const OPENING = createArch(330, 50, 540, 680);
const MARGIN_NOTES = [
  ['is the hay in?', 160, 170, -10],
  ['my new boots', 150, 330, 6],
  ['it is getting dark', 160, 490, -6],
  ['dear book', 150, 640, 8],
  ['there is the bell', 1040, 190, 9],
  ['wind SW, light', 1046, 350, -7],
  ['my feet are cold', 1040, 500, 5],
  ['who is there?', 1046, 650, -8],
];

const drawDusk = (canvas) => {
  drawSky(canvas, { horizonY: 660, color: LIGHT_PAINT, tone: 0.8 });
  drawStars(canvas, { left: 330, right: 870, bottom: 330, count: 50 });
  canvas.drawGlow(600, 660, 340, PALETTE.ember, 0.6);
  const hills = 'M320 650Q460 610 600 656Q760 620 880 640L880 740L320 740Z';
  canvas.drawSurface(hills, { tone: 0.16, angle: -10, wave: 5 });
  const abbey = 'M390 650L390 590L404 590L416 530L428 590L440 590L440 606L500 606L516 624L516 650Z';
  canvas.fillPath(abbey);
  canvas.fillPath([452, 472, 492].map((x) => createArch(x, 618, 8, 17)).join(''), PALETTE.amber);
  drawSparkle(canvas, 790, 290, 28);
};

const drawBell = (canvas) => {
  const toCanvas = (path) => transformPath(path, { x: 610, y: 170, rotation: 14 });
  const bronze = {
    base: PALETTE.brown,
    color: PALETTE.amber,
    tone: 0.55,
    angle: 104,
    spacing: 4.6,
    isRounded: true,
    getShade: () => 1,
  };
  canvas.drawSurface(createRect(310, 140, 580, 44), { tone: 0.6, grain: 0.9, wave: 3 });
  const crown = 'M-26 -34L26 -34L30 50L-30 50Z';
  canvas.drawSurface(toCanvas(crown), bronze);
  const body = 'M0 40C70 40 88 70 92 130C96 220 116 270 160 316L-160 316C-116 270 -96 220 -92 130C-88 70 -70 40 0 40Z';
  canvas.drawSurface(toCanvas(body), bronze);
  const mouldings = 'M-86 104Q0 84 86 104M-112 250Q0 216 112 250M-122 268Q0 232 122 268';
  canvas.strokePath(toCanvas(mouldings), 5, PALETTE.brown);
  const inscriptionBand = 'M-90 122Q0 104 90 122L94 170Q0 154 -94 170Z';
  canvas.fillPath(toCanvas(inscriptionBand), PALETTE.brown);
  canvas.fillPath(
    toCanvas(transformPath(createTextPath('V·····S', 'CrimsonPro-Regular', 46), { y: 152 })),
    PALETTE.cream,
  );
  canvas.drawSurface(toCanvas(createEllipse(0, 316, 160, 36)), { tone: 0.08, color: PALETTE.amber, outline: 5 });
  const clapper = 'M30 284L42 284L56 330C84 344 70 378 48 374C24 370 24 344 40 332Z';
  canvas.drawSurface(toCanvas(clapper), bronze);
};

export const drawScene = (canvas) => {
  drawMasonry(canvas, { x: 0, y: 0, width: 1200, height: 800, blockWidth: 124, tone: 0.2 });
  canvas.drawSurface(createArch(300, 20, 600, 720), { angle: 50, tone: 0.5, spacing: 4.4 });
  canvas.drawClipped(OPENING, () => drawDusk(canvas));
  canvas.strokePath(OPENING, 7, PALETTE.black);
  range(230, 680, 44).forEach((radius) =>
    canvas.strokePath(createEllipse(570, 380, radius), 1.6, PALETTE.amber, 0.75 - radius / 1000));
  drawBell(canvas);
  canvas.drawSurface(createRect(270, 724, 660, 40), { tone: 0.5, grain: 0.8 });
  MARGIN_NOTES.forEach(([text, x, y, rotation], index) => {
    drawScript(canvas, text, { x, y, rotation, fontSize: 44, color: index % 2 === 0 ? PALETTE.amber : PALETTE.moon });
  });
};
