import { PALETTE } from './palette.js';
import { createLine, createRect, transformPath } from './paths.js';

/** The origin is the centre of the inkwell's base. */
export const drawInkwell = (canvas, transform) => {
  const toCanvas = (path) => transformPath(path, transform);
  const feather
    = 'M14 -130C4 -210 60 -310 136 -350C128 -310 120 -290 100 -268L112 -268C96 -220 76 -196 52 -176L62 -174Q40 -146 14 -130Z';
  canvas.drawSurface(toCanvas(feather), {
    color: PALETTE.cream,
    tone: 0.62,
    angle: -20,
    spacing: 4,
    getShade: () => 1,
  });
  const shaft = 'M0 -70Q30 -220 130 -342';
  canvas.strokePath(toCanvas(shaft), 5, PALETTE.brown);
  canvas.strokePath(toCanvas(shaft), 2.5, PALETTE.cream);
  const bottle = 'M-50 0Q0 16 50 0L46 -46Q40 -62 20 -64L-20 -64Q-40 -62 -46 -46Z';
  canvas.drawSurface(toCanvas(bottle), { angle: 90, spacing: 4, isRounded: true });
  canvas.drawSurface(toCanvas(createRect(-24, -82, 48, 18)), {
    base: PALETTE.sepia,
    tone: 0.8,
    angle: 90,
    isRounded: true,
  });
};

export const drawTable = (canvas, top) => {
  canvas.drawSurface(createRect(-20, top, 1240, 830 - top), { tone: 0.46, grain: 0.5, wave: 1.6, spacing: 5 });
  canvas.strokePath(
    [36, 92, 168].map((depth) => createLine(0, top + depth, 1200, top + depth)).join(''),
    4,
    PALETTE.black,
  );
};
