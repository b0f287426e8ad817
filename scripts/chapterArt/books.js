import { range } from 'es-toolkit';
import { LIGHT_PAINT } from './canvas.js';
import { PALETTE } from './palette.js';
import { createEllipse, createLine, createRect, mapPathPoints, transformPath } from './paths.js';

const SPINE_COLORS = [PALETTE.black, '#2a1218', PALETTE.night, '#0e2226', PALETTE.brown, PALETTE.blue];

/** `projectPoint` maps each `[x, y]`, for a bookcase in perspective. */
export const drawBookcase = (canvas, { x, y, width, rowCount, rowHeight = 130, projectPoint = (point) => point }) => {
  const toCanvas = (path) => mapPathPoints(path, projectPoint);
  canvas.fillPath(toCanvas(createRect(x, y, width, rowCount * rowHeight)));
  for (const rowIndex of range(rowCount)) {
    const shelfY = y + (rowIndex + 1) * rowHeight - 14;
    let left = x + 6;
    while (left < x + width - 24) {
      const spineWidth = canvas.getRandom(17, 33);
      const height = rowHeight * canvas.getRandom(0.6, 0.82);
      const top = shelfY - height;
      const base = SPINE_COLORS[Math.floor(canvas.getRandom(0, SPINE_COLORS.length))];
      const hatchOptions = { base, tone: canvas.getRandom(0.15, 0.45), angle: 90, spacing: 3.6, isRounded: true };
      canvas.drawSurface(toCanvas(createRect(left, top, spineWidth, height)), { ...hatchOptions, outline: 0.5 });
      canvas.fillPath(toCanvas(createRect(left + 2, top + height * 0.2, spineWidth - 4, height * 0.16)), base);
      const bands = [0.08, 0.18, 0.38, 0.9].map((fraction) => createRect(left, top + height * fraction, spineWidth, 2));
      canvas.fillPath(toCanvas(bands.join('')), LIGHT_PAINT, canvas.getBrightness(left, top) + 0.2);
      left += spineWidth + 2;
    }
    canvas.drawSurface(toCanvas(createRect(x, shelfY, width, 14)), { tone: 0.6, spacing: 3.5 });
  }
  for (const uprightX of [x - 14, x + width - 8]) {
    canvas.drawSurface(toCanvas(createRect(uprightX, y, 22, rowCount * rowHeight)), {
      angle: 90,
      spacing: 4,
      grain: 0.8,
    });
  }
};

/** The origin is the near end of the gutter. The book is 640 units wide and 260 deep. */
export const drawOpenBook = (canvas, transform) => {
  const { x, scale } = transform;
  const getShade = (pointX) => {
    const distance = Math.abs(pointX - x) / scale;
    return 0.8 * Math.exp(-distance / 26) + (distance / 330) ** 5 * 0.5;
  };
  const cover = 'M-262 -226L262 -226L338 22L34 26Q0 44 -34 26L-338 22Z';
  canvas.drawSurface(transformPath(cover, transform), { base: PALETTE.brown, tone: 0.25, angle: 40 });
  for (const isMirrored of [false, true]) {
    const toCanvas = (path) => transformPath(path, { ...transform, isMirrored });
    for (const depth of [20, 16, 12, 8, 4, 0]) {
      const page = toCanvas(
        `M0 -226C60 -278 150 -254 ${240 + depth / 2} ${depth - 250}L${302 + depth} ${depth - 12}C200 ${depth * 1.4 - 16} 80 ${depth * 2 - 44} 0 ${10 + depth / 3}Z`,
      );
      canvas.fillPath(page, PALETTE.paper);
      canvas.hatchPath(page, { color: PALETTE.sepia, tone: 0.8, angle: 90, spacing: 4, getShade });
      canvas.strokePath(page, 1.2, PALETTE.sepia);
    }
  }
  const ribbon = transformPath('M-4 -226L5 -226L9 10C12 40 40 50 34 92L22 80L8 90C14 56 -8 44 -9 10Z', transform);
  canvas.drawSurface(ribbon, { base: PALETTE.red, color: PALETTE.ember, tone: 0.15, angle: 80, outline: 0 });
};

/** The origin is the nearest corner of the lower board. */
export const drawClosedBook = (canvas, transform) => {
  const toCanvas = (path) => transformPath(path, transform);
  const pageEdge = { base: PALETTE.paper, color: PALETTE.sepia, spacing: 4, outline: 0, getShade: () => 1 };
  const shadow = 'M-230 -30L0 26L230 -60L60 -120Z';
  canvas.fillPath(toCanvas(shadow), PALETTE.black, 0.8);
  const lowerBoard = 'M-226 -44L0 -8L150 -92L150 -82L0 4L-226 -34Z';
  canvas.drawSurface(toCanvas(lowerBoard), { base: PALETTE.brown });
  const tailEdge = 'M-220 -86L0 -52L0 -10L-220 -44Z';
  canvas.drawSurface(toCanvas(tailEdge), { ...pageEdge, angle: 9, tone: 0.25 });
  const foreEdge = 'M0 -52L144 -132L144 -92L0 -10Z';
  canvas.drawSurface(toCanvas(foreEdge), { ...pageEdge, angle: -29, tone: 0.55 });
  const upperBoard
    = 'M-226 -94L-56 -164L152 -140L152 -130L0 -46L-218 -82Q-226 -62 -218 -42L-226 -36Q-244 -64 -226 -94Z';
  canvas.drawSurface(toCanvas(upperBoard), { base: PALETTE.brown, tone: 0.3, angle: -24, spacing: 3.6, grain: 0.8 });
  canvas.strokePath(
    toCanvas(`M-188 -97L-52 -154L120 -135L-4 -67Z${createEllipse(-32, -114, 40, 15)}`),
    2.4,
    PALETTE.brass,
  );
  const clasp = 'M34 -108L62 -122L94 -108L94 -54L66 -38L66 -94Z';
  canvas.drawSurface(toCanvas(clasp), { base: PALETTE.brass, color: PALETTE.cream, angle: 90, spacing: 4 });
  canvas.fillPath(toCanvas(createEllipse(80, -72, 4, 7)), PALETTE.brown);
  const ribbon = 'M-150 -58L-126 -54C-128 -10 -150 16 -196 34L-194 18L-220 18C-170 2 -152 -16 -150 -58Z';
  canvas.drawSurface(toCanvas(ribbon), {
    base: PALETTE.red,
    color: PALETTE.ember,
    tone: 0.15,
    angle: -50,
    outline: 0.4,
  });
  const hook = toCanvas(`${createEllipse(-50, -46, 7)}M-50 -38L-50 6C-50 36 -86 34 -84 8`);
  canvas.strokePath(hook, 12, PALETTE.black);
  canvas.strokePath(hook, 6, PALETTE.brass);
};

export const drawBookStack = (canvas, { x, y, bookCount }) => {
  for (const index of range(bookCount)) {
    const left = x + canvas.getRandom(-14, 14) + index * 5;
    const top = y - (index + 1) * 36;
    const width = 210 - index * 12;
    canvas.drawSurface(createRect(left, top, width, 33), { base: SPINE_COLORS[index + 1], spacing: 3.6 });
    const bands = [0.1, 0.16, 0.84, 0.9].map((fraction) => left + width * fraction);
    canvas.strokePath(bands.map((bandX) => createLine(bandX, top + 2, bandX, top + 31)).join(''), 3);
    canvas.drawSurface(createRect(left + width * 0.35, top + 8, width * 0.3, 17), { tone: 0 });
  }
};
