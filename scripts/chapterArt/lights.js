import { range } from 'es-toolkit';
import { LIGHT_PAINT } from './canvas.js';
import { PALETTE } from './palette.js';
import { createEllipse, createPolygon, transformPath } from './paths.js';

const FLAME = 'M0 0C-20 -4 -18 -30 -8 -46C-3 -55 0 -62 2 -76C8 -56 17 -40 16 -22C15 -8 9 -1 0 0Z';
const SPARKLE = 'M0 -10Q1 -1 10 0Q1 1 0 10Q-1 1 -10 0Q-1 -1 0 -10Z';
const METAL = { tone: 0.6, angle: 90, spacing: 3.6, isRounded: true, base: PALETTE.brown };

export const drawRays = (canvas, { x, y, innerRadius, outerRadius, width = 1.5 }) => {
  const rays = range(0, 360, 2).map((rotation) => {
    const start = innerRadius * canvas.getRandom(1, 1.4);
    const end = outerRadius * canvas.getRandom(0.6, 1);
    const widest = start + (end - start) * 0.25;
    return transformPath(
      createPolygon([
        [start, 0],
        [widest, -width],
        [end, 0],
        [widest, width],
      ]),
      { x, y, rotation },
    );
  });
  canvas.fillPath(rays.join(''), LIGHT_PAINT, 0.7);
};

export const drawSparkle = (canvas, x, y, radius, color = PALETTE.cream) => {
  canvas.drawGlow(x, y, radius * 2.4, color, 0.45);
  canvas.fillPath(transformPath(SPARKLE, { x, y, scale: radius / 10 }), color);
};

export const drawFlame = (canvas, { x, y, scale = 1 }) => {
  canvas.drawGlow(x, y - 30 * scale, 150 * scale, PALETTE.amber, 0.8);
  canvas.fillPath(transformPath(FLAME, { x, y, scale }), PALETTE.ember);
  canvas.fillPath(transformPath(FLAME, { x, y, scale: scale * 0.88 }), PALETTE.amber);
  canvas.fillPath(transformPath(FLAME, { x, y, scale: scale * 0.7 }), PALETTE.cream);
};

/** The origin is the centre of the base; the flame is 240 units above it. */
export const drawCandle = (canvas, transform) => {
  const toCanvas = (path) => transformPath(path, transform);
  const { x, y, scale } = transform;
  canvas.strokePath(toCanvas(createEllipse(84, -26, 22, 19)), 7 * scale, PALETTE.brass);
  const dish = 'M-80 -14Q0 -38 80 -14Q66 14 0 14Q-66 14 -80 -14Z';
  canvas.drawSurface(toCanvas(dish), METAL);
  const socket = 'M-32 -62L32 -62L22 -48L18 -26L30 -12Q0 -2 -30 -12L-18 -26L-22 -48Z';
  canvas.drawSurface(toCanvas(socket), METAL);
  const candle = 'M-19 -62L-19 -200Q-6 -190 19 -204L19 -62Z';
  canvas.drawSurface(toCanvas(candle), { ...METAL, base: PALETTE.copper, color: PALETTE.cream });
  const waxDrips = 'M-22 -202Q0 -192 22 -206L23 -160Q17 -146 13 -162L11 -182L-8 -180L-11 -132Q-19 -116 -23 -134Z';
  canvas.fillPath(toCanvas(waxDrips), PALETTE.cream);
  drawFlame(canvas, { x, y: y - 204 * scale, scale });
  const wick = 'M0 -196Q-1 -210 3 -218';
  canvas.strokePath(toCanvas(wick), 2.5 * scale, PALETTE.brown);
};

/** The origin is the centre of the base; the flame is 260 units above it. */
export const drawOilLamp = (canvas, transform) => {
  const toCanvas = (path) => transformPath(path, transform);
  const { x, y, scale } = transform;
  const chimney = toCanvas('M-28 -214C-72 -250 -58 -300 -24 -330L-20 -410L20 -410L24 -330C58 -300 72 -250 28 -214Z');
  const stand
    = 'M-70 0Q0 20 70 0L62 -18Q16 -28 12 -60Q28 -76 12 -92L16 -114L-16 -114L-12 -92Q-28 -76 -12 -60Q-16 -28 -62 -18Z';
  canvas.drawSurface(toCanvas(stand), METAL);
  canvas.drawSurface(toCanvas(createEllipse(0, -150, 68, 42)), METAL);
  const burner = 'M-26 -188L-36 -216L36 -216L26 -188Z';
  canvas.drawSurface(toCanvas(burner), METAL);
  canvas.strokePath(toCanvas(`M32 -200L52 -200${createEllipse(56, -200, 4, 9)}`), 3);
  canvas.fillPath(chimney, PALETTE.copper, 0.75);
  canvas.hatchPath(chimney, { tone: 0.25, angle: 90, isRounded: true });
  canvas.strokePath(chimney, 2.5, PALETTE.cream);
  drawFlame(canvas, { x, y: y - 220 * scale, scale: scale * 1.25 });
};

/** The origin is the top of the hook; the flame is 150 units below it. */
export const drawLantern = (canvas, transform) => {
  const toCanvas = (path) => transformPath(path, transform);
  const { x, y, scale } = transform;
  const glass = toCanvas('M-46 88L46 88L36 190L-36 190Z');
  const hook = 'M-14 12C-14 -8 14 -8 12 12Q10 22 0 28L0 46';
  canvas.strokePath(toCanvas(hook), 6 * scale, PALETTE.brass);
  canvas.fillPath(glass, PALETTE.copper);
  canvas.hatchPath(glass, { tone: 0.4, angle: 90, spacing: 4 });
  drawFlame(canvas, { x, y: y + 178 * scale, scale });
  canvas.strokePath(glass + toCanvas('M-26 88L-21 190M26 88L21 190'), 5 * scale, PALETTE.brown);
  const capAndBase = 'M-12 44L12 44L18 60L56 90L-56 90L-18 60ZM-42 188L42 188L46 204L-46 204Z';
  canvas.drawSurface(toCanvas(capAndBase), METAL);
};
