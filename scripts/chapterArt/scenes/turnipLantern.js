import { range } from 'es-toolkit';
import { getProgress } from '../../../src/utils/math.js';
import { LIGHT_PAINT } from '../canvas.js';
import { drawTable } from '../desk.js';
import { drawMasonry, drawMoon, drawSky, drawStars } from '../landscape.js';
import { drawRays } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createArch, createEllipse, createPolygon, rotatePoint, toRadians, transformPath } from '../paths.js';

export const light = { x: 400, y: 540, radius: 640 };

const DOORWAY = 'M560 720L560 330Q570 130 820 40Q1070 130 1080 330L1080 720Z';

const drawSheep = (canvas, transform) => {
  const toCanvas = (path) => transformPath(path, transform);
  const fleece = range(0, 360, 4).map((degrees) => {
    const [x, y] = rotatePoint([54 + 5 * Math.abs(Math.sin(toRadians(degrees * 8))), 0], degrees);
    return [x, y * 0.7 - 62];
  });
  const legs = 'M-30 -36L-32 0M-14 -30L-14 2M20 -30L20 2M36 -36L38 0';
  canvas.strokePath(toCanvas(legs), 7 * transform.scale, PALETTE.black);
  const hatchOptions = {
    color: PALETTE.moon,
    tone: 0.5,
    angle: 30,
    spacing: 3.6,
    wave: 6,
    grain: 0.8,
    getShade: () => 1,
  };
  canvas.drawSurface(toCanvas(createPolygon(fleece)), { ...hatchOptions, base: PALETTE.blue, isRounded: true });
  const head = 'M-58 -92Q-44 -102 -30 -92L-10 -90Q-16 -78 -29 -81Q-32 -50 -44 -48Q-56 -50 -59 -81Q-72 -78 -78 -90Z';
  canvas.fillPath(toCanvas(head));
  canvas.fillPath(toCanvas(createEllipse(-51, -79, 2.6) + createEllipse(-37, -79, 2.6)), PALETTE.amber);
};

const drawChurchyard = (canvas) => {
  drawSky(canvas, { horizonY: 480, tone: 0.8 });
  drawStars(canvas, { left: 560, bottom: 300, count: 50 });
  drawMoon(canvas, 860, 230, 56);
  const tree
    = 'M1080 480L1030 480Q1046 380 1010 320Q960 300 900 310Q950 288 996 298Q970 250 920 236Q984 240 1030 306Q1030 230 1000 170Q1060 240 1060 330L1080 300Z';
  canvas.fillPath(tree);
  const ground = 'M540 470Q800 430 1100 476L1100 740L540 740Z';
  canvas.drawSurface(ground, {
    base: PALETTE.night,
    color: PALETTE.steel,
    tone: 0.35,
    wave: 9,
    grain: 1,
    getShade: () => 1,
  });
  for (const [x, y, rotation] of [
    [610, 490, -6],
    [790, 470, 5],
    [960, 490, -9],
  ]) {
    canvas.drawSurface(transformPath(createArch(-24, -80, 48, 80), { x, y, rotation }), {
      tone: 0.3,
      angle: 80,
      spacing: 4,
    });
  }
  const cross = 'M692 470L694 386L670 386L670 370L694 370L694 344L710 344L710 370L734 370L734 386L710 386L712 470Z';
  canvas.drawSilhouette(cross, 2);
  canvas.drawGlow(820, 520, 280, PALETTE.moon, 0.35);
  [
    [880, 540, 0.6],
    [740, 570, 0.75],
    [990, 620, 0.95],
    [810, 690, 1.3],
  ].forEach(([x, y, scale]) => drawSheep(canvas, { x, y, scale }));
};

const drawTurnip = (canvas) => {
  const toCanvas = (path) => transformPath(path, { x: 370, y: 560, scale: 1.15, rotation: -4 });
  const body = toCanvas(
    'M0 -118C90 -126 146 -60 134 10C124 80 60 110 22 124Q30 146 70 146Q10 160 -12 126C-70 110 -130 76 -136 4C-140 -66 -84 -122 0 -118Z',
  );
  for (const rotation of [-38, 30, -6]) {
    const leaf = transformPath(
      'M-5 0L-6 -50Q-34 -60 -22 -84Q-40 -104 -18 -122Q-20 -152 4 -164Q28 -146 22 -120Q42 -100 24 -82Q32 -58 6 -50L6 0Z',
      { x: 362, y: 432, rotation },
    );
    canvas.drawSurface(leaf, { color: PALETTE.green, tone: 0.35, angle: rotation - 40, spacing: 4 });
  }
  canvas.drawSurface(body, {
    base: '#3d1638',
    tone: 0.75,
    wave: 5,
    grain: 0.6,
    getShade: (_x, y) => 0.1 + getProgress(y, 440, 760),
  });
  const face = toCanvas(
    'M-88 -28Q-62 -74 -28 -24Q-58 -8 -88 -28ZM26 -28Q58 -84 90 -34Q60 -10 26 -28ZM0 -14L15 18L-15 18ZM-82 36L-48 48L-40 62L-26 50L14 50L24 64L36 46L84 30Q66 84 20 90L8 76L-4 92Q-60 86 -82 36Z',
  );
  canvas.strokePath(face, 13, PALETTE.brown);
  canvas.strokePath(face, 6, PALETTE.ember);
  canvas.fillPath(face, PALETTE.cream);
  const lidCut = 'M-84 -92L-56 -78L-30 -92L0 -78L28 -94L56 -82L86 -96';
  canvas.strokePath(toCanvas(lidCut), 3.5, PALETTE.amber);
  canvas.drawGlow(370, 580, 190, PALETTE.amber, 0.35);
};

export const drawScene = (canvas) => {
  drawMasonry(canvas, { x: 0, y: 0, width: 1200, height: 720, blockWidth: 130, tone: 0.3 });
  canvas.strokePath(DOORWAY, 76, PALETTE.black);
  [64, 40, 16].forEach((width) => {
    canvas.strokePath(DOORWAY, width, LIGHT_PAINT, 0.7);
    canvas.strokePath(DOORWAY, width - 6, PALETTE.black);
  });
  canvas.drawClipped(DOORWAY, () => drawChurchyard(canvas));
  canvas.drawGlow(370, 560, 420);
  drawRays(canvas, { x: 370, y: 560, innerRadius: 150, outerRadius: 400, width: 2 });
  drawTable(canvas, 700);
  drawTurnip(canvas);
};
