import { range } from 'es-toolkit';
import { getProgress } from '../../src/utils/math.js';
import { drawSparkle } from './lights.js';
import { PALETTE } from './palette.js';
import { createArch, createEllipse, createLine, createRect, transformPath } from './paths.js';

export const drawStars = (canvas, { left = 0, right = 1200, top = 0, bottom, count }) => {
  for (const index of range(count)) {
    const x = canvas.getRandom(left, right);
    const y = canvas.getRandom(top, bottom);
    if (index % 8 === 0) {
      drawSparkle(canvas, x, y, canvas.getRandom(5, 11), PALETTE.moon);
    } else {
      canvas.fillPath(createEllipse(x, y, canvas.getRandom(0.8, 2.1)), PALETTE.moon);
    }
  }
};

/** Brightens towards `horizonY`, with bands of cloud. */
export const drawSky = (canvas, { horizonY, color = PALETTE.steel, tone = 0.5 }) => {
  const getShade = (x, y) => {
    const cloud = canvas.getNoise(x / 420, y / 80) + 0.4 * canvas.getNoise(x / 110, y / 32);
    return (0.1 + getProgress(y, 0, horizonY) ** 2) * (0.7 + 0.8 * getProgress(cloud, 0.15, 0.6));
  };
  const sky = createRect(-20, -20, 1240, horizonY + 20);
  canvas.drawSurface(sky, { base: PALETTE.night, color, tone, getShade, wave: 3, grain: 0.12, outline: 0 });
};

export const drawMoon = (canvas, x, y, radius) => {
  canvas.drawGlow(x, y, radius * 5, PALETTE.steel, 0.7);
  for (const index of range(1, 12)) {
    canvas.strokePath(createEllipse(x, y, radius + index * 6), 2 - index * 0.16, PALETTE.moon, 0.7 - index * 0.05);
  }
  const getShade = (pointX, pointY) => canvas.getNoise((pointX / radius) * 1.3, (pointY / radius) * 1.3) + 0.2;
  const hatchOptions = { color: PALETTE.steel, angle: 30, spacing: 3.5, getShade };
  canvas.drawSurface(createEllipse(x, y, radius), { ...hatchOptions, base: PALETTE.cream, outline: 0 });
};

/** Each of `reflections` is `{ x, width, color }`: a column of light on the ripples. */
export const drawWater = (canvas, { horizonY, reflections = [] }) => {
  const water = createRect(-20, horizonY, 1240, 820 - horizonY);
  const getRipple = (x, y) => canvas.getNoise(x / 60, Math.sqrt(Math.abs(y - horizonY) + 4) * 2.2);
  const hatchOptions = { tone: 1, wave: 3, spacing: 5.5 };
  const getWaterShade = (x, y) => 0.14 + 0.24 * getRipple(x, y);
  canvas.drawSurface(water, { ...hatchOptions, color: PALETTE.steel, outline: 0, getShade: getWaterShade });
  for (const reflection of reflections) {
    const getShade = (x, y) => {
      const spread = reflection.width * (1 + (y - horizonY) / 260);
      return Math.exp(-(((x - reflection.x) / spread) ** 2)) * (0.42 + 0.75 * getRipple(x, y)) - 0.04;
    };
    canvas.hatchPath(water, { ...hatchOptions, color: reflection.color, getShade });
  }
};

/** The origin is the waterline amidships. `sailOptions` are drawSurface options; omit them for bare masts. */
export const drawBarque = (canvas, transform, sailOptions) => {
  const toCanvas = (path) => transformPath(path, transform);
  for (const [mastX, height] of [
    [-70, 190],
    [0, 250],
    [74, 230],
  ]) {
    const stays = [-60, -22, -12, 100].map((offset) => createLine(mastX, -height, mastX + offset, -30));
    canvas.strokePath(toCanvas(stays.join('')), 1, PALETTE.black);
    canvas.strokePath(toCanvas(createLine(mastX, -20, mastX, -height - 12)), 4 * transform.scale, PALETTE.black);
    for (const tierIndex of range(4)) {
      const half = 18 + tierIndex * 7;
      const top = -height + (tierIndex * (height - 36)) / 4;
      const bottom = top + (height - 60) / 4;
      const sail = `M${mastX - half} ${top}L${mastX + half} ${top}Q${mastX + half + 16} ${top + 22} ${mastX + half + 6} ${bottom}Q${mastX} ${bottom - 14} ${mastX - half - 4} ${bottom}Q${mastX - half + 8} ${top + 22} ${mastX - half} ${top}Z`;
      if (sailOptions) {
        canvas.drawSurface(toCanvas(sail), sailOptions);
      }
      canvas.strokePath(toCanvas(createLine(mastX - half - 4, top, mastX + half + 4, top)), 2, PALETTE.black);
    }
  }
  const hull = 'M-134 -38Q0 -18 126 -38L186 -56L130 -28L108 0L-118 0Z';
  canvas.drawSilhouette(toCanvas(hull), 1.5);
};

/** Covers the rectangle with separately hatched stone blocks. */
export const drawMasonry = (canvas, { x, y, width, height, blockWidth, tone = 0.3 }) => {
  const blockHeight = blockWidth / 2;
  canvas.fillPath(createRect(x, y, width, height));
  for (const rowIndex of range(Math.ceil(height / blockHeight))) {
    for (let left = x - (rowIndex % 2) * blockHeight; left < x + width; left += blockWidth) {
      const block = createRect(left, y + rowIndex * blockHeight, blockWidth - 3, blockHeight - 3);
      const angle = canvas.getRandom(-40, -20);
      canvas.hatchPath(block, { tone: tone * canvas.getRandom(0.6, 1.3), angle, spacing: 4.4, grain: 0.7 });
    }
  }
};

export const drawViaduct = (canvas, { x, y, archCount, span, height }) => {
  const width = archCount * span;
  // Mirroring reverses the winding, which makes each arch a hole in the wall.
  const arches = range(archCount).map((index) =>
    transformPath(createArch(-span * 0.38, 26, span * 0.76, height - 26), {
      x: x + (index + 0.5) * span,
      y,
      isMirrored: true,
    }));
  const wall = createRect(x, y, width, height) + arches.join('');
  canvas.drawClipped(wall, () => {
    drawMasonry(canvas, { x, y, width, height, blockWidth: 30 });
    canvas.strokePath(wall, 3);
  });
  canvas.drawSurface(createRect(x, y - 6, width + 6, 10));
};

/** Draws an arched window whose panes show what `drawView` draws. */
export const drawWindow = (canvas, { x, y, width, height }, drawView) => {
  const opening = createArch(x, y, width, height);
  const bars = [
    ...[1, 2].map((index) => createLine(x + (width * index) / 3, y, x + (width * index) / 3, y + height)),
    ...[1, 2, 3].map((index) => createLine(x, y + (height * index) / 4, x + width, y + (height * index) / 4)),
  ].join('');
  canvas.drawSurface(createArch(x - 22, y - 22, width + 44, height + 36), { angle: 60, spacing: 4 });
  canvas.drawClipped(opening, () => {
    drawView();
    canvas.strokePath(bars + opening, 9, PALETTE.black);
    canvas.strokePath(transformPath(bars, { x: -4, y: 4 }), 1);
  });
  canvas.drawSurface(createRect(x - 36, y + height, width + 72, 20), { tone: 0.6, spacing: 4 });
};
