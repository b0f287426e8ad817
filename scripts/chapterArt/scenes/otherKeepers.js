import { range } from 'es-toolkit';
import { drawOpenBook } from '../books.js';
import { drawMoon, drawSky, drawStars, drawViaduct, drawWater } from '../landscape.js';
import { drawScript } from '../lettering.js';
import { drawRays, drawSparkle } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createArch, createEllipse, createLine, createRect, getPathBounds, transformPath } from '../paths.js';

export const light = { x: 600, y: 660, radius: 620 };

const drawHouse = (canvas, transform) => {
  const toCanvas = (path) => transformPath(path, transform);
  const chimney = 'M14 -96L14 -124L28 -124L28 -96Z';
  canvas.drawSurface(toCanvas(chimney), { angle: 90, outline: 0.8 });
  const walls = 'M-50 60L-50 -64L-28 -100L-6 -64L56 -64L56 60Z';
  canvas.drawSurface(toCanvas(walls), { tone: 0.16, angle: 90, spacing: 4, outline: 0.8 });
  const roof = 'M-28 -102L40 -102L62 -62L-6 -62Z';
  canvas.drawSurface(toCanvas(roof), { tone: 0.6, spacing: 3.8, base: PALETTE.night, outline: 0.8 });
  for (const [x, y] of [
    [-35, -56],
    [6, -48],
    [32, -48],
  ]) {
    const pane = toCanvas(createRect(x, y, 13, 20));
    const isLit = canvas.random() < 0.45;
    if (isLit) {
      const { left, top } = getPathBounds(pane);
      canvas.drawGlow(left + 6, top + 10, 48 * transform.scale, PALETTE.amber, 0.8);
    }
    canvas.fillPath(pane, isLit ? PALETTE.cream : PALETTE.blue);
    canvas.strokePath(
      toCanvas(createLine(x, y + 10, x + 13, y + 10) + createLine(x + 6.5, y, x + 6.5, y + 20)),
      1.3,
      PALETTE.black,
    );
  }
};

const drawTrain = (canvas) => {
  for (const index of range(22, 0, -1)) {
    const puff = createEllipse(
      800 - index * 21,
      232 - Math.sqrt(index) * 24 + canvas.getRandom(-9, 9),
      9 + index * 1.8,
    );
    const hatchOptions = { color: PALETTE.moon, tone: 0.6 - index * 0.024, angle: -30, spacing: 4, getShade: () => 1 };
    canvas.drawSurface(puff, { ...hatchOptions, base: PALETTE.night, isRounded: true, outline: 0 });
  }
  const locomotive
    = 'M670 300L670 246L710 246L710 262L738 262Q746 244 754 262L780 262L777 232L796 232L793 262Q810 268 806 290L816 304Z';
  canvas.drawSurface(locomotive, { tone: 0.2 });
  canvas.fillPath(createRect(680, 254, 18, 16), PALETTE.ember);
  drawSparkle(canvas, 812, 280, 12);
  for (const x of range(190, 660, 120)) {
    canvas.drawSurface(createRect(x, 254, 112, 46), { tone: 0.15 });
    canvas.drawGlow(x + 56, 272, 80, PALETTE.amber, 0.4);
    canvas.fillPath(
      range(x + 9, x + 100, 20)
        .map((left) => createArch(left, 262, 13, 19))
        .join(''),
      PALETTE.amber,
    );
  }
  range(214, 800, 40).forEach((x) => canvas.drawSurface(createEllipse(x, 304, 9), { tone: 0 }));
};

export const drawScene = (canvas) => {
  drawSky(canvas, { horizonY: 470, tone: 0.7 });
  drawStars(canvas, { bottom: 280, count: 130 });
  drawMoon(canvas, 1000, 140, 52);
  drawWater(canvas, { horizonY: 470, reflections: [{ x: 600, width: 90, color: PALETTE.amber }] });
  drawViaduct(canvas, { x: -30, y: 320, archCount: 9, span: 140, height: 180 });
  drawTrain(canvas);
  for (const rowIndex of range(4)) {
    const scale = 0.8 + rowIndex * 0.17;
    for (const columnIndex of range(3, -1, -1)) {
      const inset = columnIndex * 84 * scale - (rowIndex % 2) * 40;
      const y = 480 + rowIndex * 100 + columnIndex * 30;
      drawHouse(canvas, { x: 30 + inset, y: y + canvas.getRandom(-14, 14), scale });
      drawHouse(canvas, { x: 1170 - inset, y: y + canvas.getRandom(0, 36), scale, isMirrored: true });
    }
  }
  canvas.drawGlow(600, 640, 380, PALETTE.amber, 0.75);
  drawRays(canvas, { x: 600, y: 680, innerRadius: 100, outerRadius: 340 });
  drawOpenBook(canvas, { x: 600, y: 745, scale: 0.68 });
  drawScript(canvas, 'Lent', { x: 504, y: 660, fontSize: 52, rotation: -2 });
  drawScript(canvas, 'Returned', { x: 692, y: 660, fontSize: 44, rotation: 2 });
};
