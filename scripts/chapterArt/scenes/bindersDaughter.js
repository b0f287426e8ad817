import { range } from 'es-toolkit';
import { drawBookStack, drawClosedBook } from '../books.js';
import { drawTable } from '../desk.js';
import { drawFigure, FIGURES } from '../figures.js';
import { drawMasonry } from '../landscape.js';
import { drawLettering } from '../lettering.js';
import { drawRays, drawSparkle } from '../lights.js';
import { PALETTE } from '../palette.js';
import { createEllipse, createLine, createRect, transformPath } from '../paths.js';

export const light = { x: 640, y: 370, radius: 720 };

const drawPress = (canvas) => {
  const timber = { angle: 90, tone: 0.55, grain: 0.8, spacing: 4.4, isRounded: true };
  canvas.drawSurface(createRect(880, 130, 36, 490), timber);
  canvas.drawSurface(createRect(1140, 130, 36, 490), timber);
  canvas.drawSurface(createRect(1010, 90, 38, 330), timber);
  canvas.strokePath(
    range(96, 410, 13)
      .map((y) => createLine(1006, y + 8, 1052, y))
      .join(''),
    5,
    PALETTE.black,
  );
  canvas.strokePath(
    range(100, 410, 13)
      .map((y) => createLine(1006, y + 8, 1052, y))
      .join(''),
    2,
  );
  const headBeam = 'M860 130Q1028 84 1196 130L1196 186L860 186Z';
  canvas.drawSurface(headBeam, { tone: 0.6, grain: 0.8, wave: 3 });
  const pressBar = 'M830 338L1200 372L1200 384L830 350Z';
  canvas.drawSurface(pressBar, { tone: 0.8, angle: 5, spacing: 3 });
  canvas.drawSurface(createEllipse(826, 343, 18), timber);
  const platen = 'M990 404L1068 404L1136 440L1136 470L920 470L920 440Z';
  canvas.drawSurface(platen, { tone: 0.6 });
  drawBookStack(canvas, { x: 925, y: 618, bookCount: 4 });
};

const drawToolRack = (canvas) => {
  canvas.drawSurface(createRect(-10, 190, 250, 18), { tone: 0.8 });
  for (const x of range(30, 230, 38)) {
    const transform = { x, y: 200 + canvas.getRandom(-8, 8) };
    const handle = transformPath('M-6 10L-11 -66Q0 -84 11 -66L6 10Z', transform);
    canvas.drawSurface(handle, { base: PALETTE.brown, tone: 0.9, angle: 90, spacing: 3.5, isRounded: true });
    canvas.fillPath(transformPath('M-2 10L2 10L3 70L12 88L0 100L-12 88L-3 70Z', transform), PALETTE.brass, 0.8);
  }
};

const drawGoldLeaf = (canvas) => {
  const knifeHandle = 'M512 434L560 424';
  canvas.strokePath(knifeHandle, 10, PALETTE.sepia);
  const knifeBlade = 'M556 418L730 392Q716 408 558 431Z';
  canvas.fillPath(knifeBlade, PALETTE.moon);
  canvas.drawGlow(650, 360, 190, PALETTE.amber, 0.9);
  const leaf
    = 'M590 408C606 380 580 350 596 318C630 326 664 296 700 300C690 332 722 356 708 392C670 386 630 414 590 408Z';
  canvas.drawSurface(leaf, { base: PALETTE.amber, color: PALETTE.cream, angle: -30, grain: 1.4, wave: 5, spacing: 4 });
  for (const index of range(34)) {
    const y = 330 - index * 8 + canvas.getRandom(-20, 20);
    drawSparkle(canvas, 690 + Math.sin(index / 5) * 70 + canvas.getRandom(-50, 50), y, canvas.getRandom(2, 11));
  }
};

export const drawScene = (canvas) => {
  drawMasonry(canvas, { x: 0, y: 0, width: 1200, height: 640, blockWidth: 92, tone: 0.24 });
  canvas.drawGlow(520, 320, 480, PALETTE.amber, 0.65);
  drawRays(canvas, { ...light, innerRadius: 80, outerRadius: 340 });
  drawToolRack(canvas);
  drawFigure(canvas, FIGURES.binder, { x: 270, y: 985, scale: 2.05 });
  drawTable(canvas, 612);
  drawPress(canvas);
  drawGoldLeaf(canvas);
  drawClosedBook(canvas, { x: 690, y: 735, scale: 0.9 });
  const handleAndBrush = 'M96 650C90 560 220 560 214 650M166 650L212 548';
  canvas.strokePath(handleAndBrush, 5);
  const gluePot = 'M90 644L220 644Q240 730 196 742L114 742Q70 730 90 644Z';
  canvas.drawSurface(gluePot, { tone: 0.9, angle: 90, isRounded: true });
  canvas.drawSurface(createEllipse(155, 644, 66, 13), { base: PALETTE.sepia });
  const nameStamp = 'M880 690L1090 700L1088 748L878 738Z';
  canvas.drawSurface(nameStamp, { base: PALETTE.brass, color: PALETTE.cream, tone: 0.5 });
  drawLettering(canvas, 'H. TAPSELL', { x: 984, y: 730, fontSize: 35, rotation: 3, isMirrored: true });
};
