import { range } from 'es-toolkit';
import { drawBookcase, drawClosedBook } from '../books.js';
import { FULL_CANVAS } from '../canvas.js';
import { drawInkwell, drawTable } from '../desk.js';
import { drawBarque, drawSky, drawWater, drawWindow } from '../landscape.js';
import { drawScript } from '../lettering.js';
import { drawOilLamp, drawRays, drawSparkle } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createEllipse, createLine } from '../paths.js';

export const light = { x: 400, y: 380, radius: 720 };

const drawRainyHarbour = (canvas) => {
  drawSky(canvas, { horizonY: 420, tone: 0.75 });
  drawWater(canvas, { horizonY: 420, reflections: [{ x: 872, width: 14, color: PALETTE.amber }] });
  drawBarque(canvas, { x: 720, y: 440, scale: 0.8 });
  const lighthouse = 'M860 424L865 340L861 336L872 318L883 336L879 340L884 412L940 412L940 426Z';
  canvas.fillPath(lighthouse);
  drawSparkle(canvas, 872, 338, 16, PALETTE.amber);
  const raindrops = range(170).map(() => {
    const x = canvas.getRandom(580, 940);
    const y = canvas.getRandom(40, 500);
    return createLine(x, y, x - 9, y + 34);
  });
  canvas.strokePath(raindrops.join(''), 1, PALETTE.moon, 0.55);
};

export const drawScene = (canvas) => {
  canvas.hatchPath(FULL_CANVAS, { tone: 0.16, angle: 90 });
  drawBookcase(canvas, { x: -10, y: -50, width: 270, rowCount: 5 });
  drawBookcase(canvas, { x: 1000, y: -50, width: 230, rowCount: 5 });
  drawWindow(canvas, { x: 590, y: 60, width: 330, height: 440 }, () => drawRainyHarbour(canvas));
  canvas.drawGlow(light.x, light.y, 440);
  drawRays(canvas, { ...light, innerRadius: 76, outerRadius: 310 });
  drawTable(canvas, 590);
  canvas.fillPath(createEllipse(400, 664, 104, 22), PALETTE.black, 0.75);
  drawOilLamp(canvas, { x: 400, y: 655, scale: 1.05 });
  drawClosedBook(canvas, { x: 760, y: 730, scale: 1.12 });
  drawInkwell(canvas, { x: 1030, y: 690, scale: 0.85 });
  const deskCard = 'M96 590L286 578L300 684L104 700Z';
  canvas.drawSurface(deskCard, { base: PALETTE.paper, color: PALETTE.sepia, tone: 0.1 });
  ['The Sub-Librarian', 'is in the stacks.'].forEach((line, index) => {
    drawScript(canvas, line, { x: 195 + index * 3, y: 632 + index * 32, fontSize: 24, rotation: -4 });
  });
};
