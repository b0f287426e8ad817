import { range } from 'es-toolkit';
import { drawBookcase, drawOpenBook } from '../books.js';
import { FULL_CANVAS } from '../canvas.js';
import { drawFigure, FIGURES } from '../figures.js';
import { drawStars } from '../landscape.js';
import { drawLettering, drawScript } from '../lettering.js';
import { drawSparkle } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createEllipse, createPolyline, rotatePoint, transformPath } from '../paths.js';

export const light = { x: 600, y: 560, radius: 680 };

const CONSTELLATION = [
  [400, 150],
  [486, 122],
  [552, 150],
  [632, 184],
  [650, 262],
  [770, 270],
  [796, 180],
  [632, 184],
];
const STAR_FIELD = 'M470 570C450 400 250 250 60 -20L1140 -20C950 250 750 400 730 570Z';

const drawStarField = (canvas) => {
  canvas.fillPath(STAR_FIELD, PALETTE.blue);
  for (const radius of range(14, 640, 6)) {
    for (const start of range(0, 360, 60)) {
      const arcStart = start + Math.round(canvas.getRandom(0, 50));
      const points = range(arcStart, arcStart + 36, 2).map((degrees) => rotatePoint([radius, 0], degrees));
      const arc = transformPath(createPolyline(points), { x: 830, y: 56 });
      canvas.strokePath(arc, canvas.getRandom(0.4, 1.9), PALETTE.steel, 0.7);
    }
  }
  drawStars(canvas, { bottom: 560, count: 340 });
};

export const drawScene = (canvas) => {
  drawBookcase(canvas, { x: -10, y: -30, width: 1230, rowCount: 6 });
  canvas.fillPath(FULL_CANVAS, PALETTE.night, 0.35);
  canvas.drawGlow(600, 520, 640, PALETTE.amber, 0.6);
  canvas.strokePath(STAR_FIELD, 22, PALETTE.steel, 0.25);
  canvas.strokePath(STAR_FIELD, 4, PALETTE.moon, 0.8);
  canvas.drawClipped(STAR_FIELD, () => drawStarField(canvas));
  canvas.strokePath(createPolyline(CONSTELLATION), 1.8, PALETTE.amber);
  CONSTELLATION.forEach(([x, y]) => drawSparkle(canvas, x, y, 17));
  drawSparkle(canvas, 830, 56, 30);
  canvas.drawGlow(600, 560, 260, PALETTE.cream, 0.8);
  drawFigure(canvas, FIGURES.woman, { x: 70, y: 830, scale: 1.35 });
  drawFigure(canvas, FIGURES.woman, { x: 205, y: 810, scale: 1.15, rotation: 3 });
  drawFigure(canvas, FIGURES.child, { x: 350, y: 760, scale: 1.3 });
  drawFigure(canvas, FIGURES.pilot, { x: 900, y: 810, scale: 1.25, isMirrored: true });
  drawFigure(canvas, FIGURES.woman, { x: 1080, y: 830, scale: 1.3, isMirrored: true });
  canvas.drawSurface(createEllipse(600, 770, 680, 150), { tone: 0.5, grain: 0.5, wave: 1.6 });
  drawOpenBook(canvas, { x: 600, y: 720, scale: 0.68 });
  drawScript(canvas, 'stella', { x: 694, y: 645, fontSize: 68, color: PALETTE.blue });
  drawLettering(canvas, 'RAIN', { x: 510, y: 610, fontSize: 32, rotation: -8, color: PALETTE.sepia });
  drawLettering(canvas, 'GLOW', { x: 500, y: 662, fontSize: 36, rotation: 3, color: PALETTE.sepia });
};
