import { range } from 'es-toolkit';
import { drawTable } from '../desk.js';
import { drawFerry } from '../figures.js';
import { drawMasonry, drawMoon, drawSky, drawStars, drawWater } from '../landscape.js';
import { drawScript } from '../lettering.js';
import { drawCandle, drawRays, drawSparkle } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createArch, createEllipse, createLine, transformPath } from '../paths.js';

export const light = { x: 400, y: 470, radius: 700 };

const CORD_XS = [290, 370, 450, 530];
const THREAD
  = 'M530 610C640 640 700 560 650 500C600 440 540 520 620 540C740 560 760 380 680 330C610 290 610 390 690 360C740 340 730 250 700 200';

const drawRiver = (canvas) => {
  drawSky(canvas, { horizonY: 420, tone: 0.7 });
  drawStars(canvas, { left: 780, bottom: 340, count: 60 });
  drawMoon(canvas, 990, 200, 42);
  const farShore = 'M780 422Q860 384 950 408Q1060 376 1160 400L1160 422Z';
  canvas.fillPath(farShore);
  drawWater(canvas, { horizonY: 420, reflections: [{ x: 980, width: 60, color: PALETTE.moon }] });
  drawSparkle(canvas, 1084, 396, 15, PALETTE.amber);
  drawFerry(canvas, { x: 980, y: 520, scale: 0.52 });
};

const drawSewingFrame = (canvas) => {
  const timber = { base: PALETTE.brown, angle: 90, tone: 0.55, spacing: 4, isRounded: true };
  const baseBoard = 'M170 640L650 640L690 700L690 728L130 728L130 700Z';
  canvas.drawSurface(baseBoard, { base: PALETTE.brown, grain: 0.9, wave: 3 });
  canvas.strokePath('M130 700L690 700', 3);
  for (const x of [200, 620]) {
    const upright = 'M-13 0Q-24 -24 0 -34Q24 -24 13 0L13 400Q32 430 14 460L28 510L-28 510L-14 460Q-32 430 -13 400Z';
    canvas.drawSurface(transformPath(upright, { x, y: 160 }), timber);
    canvas.strokePath(
      range(170, 400, 11)
        .map((y) => createLine(x - 14, y + 5, x + 14, y))
        .join(''),
      3.5,
      PALETTE.black,
    );
    canvas.drawSurface(createEllipse(x, 262, 36, 13), timber);
  }
  const crossbar = 'M160 216L660 216Q674 233 660 250L160 250Q146 233 160 216Z';
  canvas.drawSurface(crossbar, { base: PALETTE.brown, tone: 0.6, grain: 0.8, spacing: 4 });
  const firstLeaf = 'M270 530L550 530L580 580L240 580Z';
  canvas.drawSurface(firstLeaf, { base: PALETTE.cream, color: PALETTE.sepia, tone: 0.04 });
  for (const y of range(580, 680, 14)) {
    const gathering = `M240 ${y}L580 ${y}Q588 ${y + 7} 580 ${y + 13}L240 ${y + 13}Q232 ${y + 7} 240 ${y}Z`;
    canvas.drawSurface(gathering, { base: PALETTE.paper, color: PALETTE.sepia, tone: 0.14, spacing: 4, outline: 0 });
  }
  drawScript(canvas, 'Ambrose Thackeray Vell', { x: 410, y: 564, fontSize: 28 });
  for (const x of CORD_XS) {
    const cord = `${createEllipse(x, 234, 7, 24)}M${x} 258L${x} 524M${x} 582L${x} 696`;
    canvas.strokePath(cord, 8, PALETTE.brown);
    canvas.strokePath(cord, 3.5);
    canvas.strokePath(
      range(587, 680, 14)
        .map((y) => createLine(x - 9, y + 1, x + 9, y - 1))
        .join(''),
      3,
      PALETTE.red,
    );
  }
};

export const drawScene = (canvas) => {
  drawMasonry(canvas, { x: 0, y: 0, width: 1200, height: 660, blockWidth: 92, tone: 0.18 });
  canvas.drawSurface(createArch(780, 50, 380, 620), { angle: 60, tone: 0.7 });
  canvas.drawClipped(createArch(804, 74, 332, 600), () => drawRiver(canvas));
  canvas.drawGlow(410, 520, 420, PALETTE.amber, 0.8);
  drawRays(canvas, { x: 410, y: 560, innerRadius: 70, outerRadius: 460, width: 1.8 });
  drawTable(canvas, 650);
  drawSewingFrame(canvas);
  canvas.strokePath(THREAD, 14, PALETTE.amber, 0.25);
  canvas.strokePath(THREAD, 3.5, PALETTE.cream);
  const needle = 'M704 212L695 210L668 96Z';
  canvas.fillPath(needle, PALETTE.moon);
  drawSparkle(canvas, 669, 100, 20);
  drawCandle(canvas, { x: 70, y: 750, scale: 0.85 });
  const ribbon = 'M720 740C800 690 860 770 960 716L948 738L972 744C860 796 800 716 730 762Z';
  canvas.drawSurface(ribbon, { base: PALETTE.red, color: PALETTE.ember, tone: 0.3, outline: 0.4 });
};
