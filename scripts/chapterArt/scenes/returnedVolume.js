import { range } from 'es-toolkit';
import { drawBookcase, drawOpenBook } from '../books.js';
import { FULL_CANVAS } from '../canvas.js';
import { drawInkwell, drawTable } from '../desk.js';
import { drawScript } from '../lettering.js';
import { drawCandle, drawRays } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createEllipse } from '../paths.js';

export const light = { x: 600, y: 440, radius: 740 };

const RISING_LETTERS = [...'Whoisthereibidgoodevening'];

export const drawScene = (canvas) => {
  drawBookcase(canvas, { x: -10, y: -70, width: 1230, rowCount: 4, rowHeight: 140 });
  canvas.fillPath(FULL_CANVAS, PALETTE.night, 0.45);
  canvas.drawGlow(600, 260, 620, PALETTE.black, 1);
  drawRays(canvas, { x: 600, y: 500, innerRadius: 150, outerRadius: 560, width: 2.2 });
  drawTable(canvas, 490);
  canvas.drawGlow(600, 400, 460);
  drawCandle(canvas, { x: 130, y: 560, scale: 1 });
  drawInkwell(canvas, { x: 1040, y: 560, scale: 1.05 });
  drawOpenBook(canvas, { x: 600, y: 680, scale: 1.35 });
  for (const index of range(1, 8)) {
    canvas.strokePath(createEllipse(412, 505, index * 20, index * 13), 2.6 - index * 0.3, PALETTE.steel, 0.7);
  }
  canvas.drawGlow(412, 505, 90, PALETTE.steel, 0.6);
  drawScript(canvas, 'Who is there?', {
    x: 412,
    y: 516,
    fontSize: 48,
    color: PALETTE.blue,
    opacity: 0.7,
    rotation: -3,
  });
  drawScript(canvas, 'What are you', { x: 785, y: 470, fontSize: 54, rotation: 2 });
  drawScript(canvas, 'carrying?', { x: 800, y: 552, fontSize: 72, rotation: 3 });
  RISING_LETTERS.forEach((letter, index) => {
    const x = 620 + Math.sin(index * 2.4) * (60 + index * 9);
    const y = 330 - index * 11;
    const rotation = canvas.getRandom(-30, 20);
    canvas.drawGlow(x, y - 10, 44, PALETTE.black, 0.9);
    drawScript(canvas, letter, { x, y, rotation, fontSize: 84 - index, color: PALETTE.cream });
  });
};
