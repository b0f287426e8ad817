import { createRandom } from '../../src/animation/effects/random.js';
import { createFractalNoise, renderPng, renderSquarePng, sampleGradient, smoothstep } from '../sprites/raster.js';
import { defineBlur, defineLinearGradient, defineRadialGradient, renderSvg } from '../sprites/svg.js';

const FOG_SHADES = [[0, [168, 180, 192]], [0.5, [222, 228, 232]], [1, [255, 255, 255]]];

// Rows are listed from the farthest to the nearest.
const TREE_ROWS = [
  { xPositions: [90, 390, 540, 690, 830, 1120], baseY: 700, trunkLength: 52, opacity: 0.24, blur: 2.2 },
  { xPositions: [450, 760], baseY: 780, trunkLength: 80, opacity: 0.42, blur: 1.3 },
  { xPositions: [210, 1000], baseY: 860, trunkLength: 128, opacity: 0.85, blur: 0.5 },
];

const drawBranch = ({ x, y, angle, length, width }, random) => {
  if (width < 0.5) {
    return '';
  }
  const end = { x: x + length * Math.sin(angle), y: y - length * Math.cos(angle) };
  const children = [-1, 1].map((side) => drawBranch({
    ...end,
    angle: 0.9 * angle + side * random(0.15, 0.7),
    length: length * random(0.66, 0.88),
    width: width * random(0.6, 0.76),
  }, random));
  const controlX = (x + end.x) / 2 + length * random(-0.16, 0.16);
  return `<path d="M${x} ${y}Q${controlX} ${(y + end.y) / 2} ${end.x} ${end.y}" stroke-width="${width}"/>${children.join('')}`;
};

const drawTreeRow = ({ xPositions, baseY, trunkLength, opacity, blur }, random) => {
  const trunk = { y: baseY, angle: 0, length: trunkLength, width: trunkLength / 6.5 };
  return `${defineBlur(`blur${baseY}`, blur)}<g fill="none" stroke="#1f2f5c" opacity="${opacity}" filter="url(#blur${baseY})">
    ${xPositions.map((x) => drawBranch({ ...trunk, x }, random)).join('')}</g>`;
};

const drawLandscape = (random) => renderSvg([0, 0, 1200, 840], 1, `
  ${defineLinearGradient('sky', [[0, '#34507c', 0.82], [0.6, '#6f89a8', 0.58], [1, '#8fa3b8', 0.5]], 'x2="0" y2="1"')}
  ${defineLinearGradient('ground', [[0, '#e6ebee', 0], [0.5, '#e6ebee', 0.7], [1, '#e6ebee', 0.8]], 'x2="0" y2="1"')}
  ${defineRadialGradient('moon', [[0.2, '#fffdf0'], [0.22, '#fffbe6', 0.6], [0.5, '#fffbe6', 0.2], [1, '#fffbe6', 0]])}
  <rect width="1200" height="840" fill="url(#sky)"/><circle cx="700" cy="200" r="260" fill="url(#moon)"/>
  ${TREE_ROWS.map((row) => drawTreeRow(row, random)).join('')}
  <rect y="600" width="1200" height="240" fill="url(#ground)"/>`);

const drawFogBank = (seed) => {
  const getNoise = createFractalNoise(seed);
  const getDensity = (x, y) =>
    getNoise(1.9 * x + 0.16 * getNoise(3 * x + 9, 3 * y), 1.2 * y + 0.16 * getNoise(4 * x, 2 * y + 5));
  return renderPng({ width: 600, height: 300, pixelRatio: 1 }, (column, row) => {
    const [x, y] = [column / 600, row / 300];
    const density = getDensity(x, y);
    const lighting = 0.62 + 0.55 * (density - getDensity(x - 0.008, y - 0.04));
    const getEdgeFade = (position) => smoothstep(0.5, 0.26 + 0.08 * density, Math.abs(position - 0.5));
    const alpha = 0.92 * smoothstep(-0.55, 0.6, density) * getEdgeFade(x) * getEdgeFade(y);
    return [...sampleGradient(FOG_SHADES, lighting), alpha];
  });
};

const drawWisp = () => {
  const getNoise = createFractalNoise('wisp');
  return renderPng({ width: 0.6, height: 2, pixelRatio: 140 }, (x, y) => {
    const rise = 1 - y / 2;
    const alphas = [0, 1, 2].map((index) => {
      const centreX = 0.3 + rise * (0.2 * Math.sin(9 * rise + 1.3 * index) + 0.07 * getNoise(index, 0.5 * rise));
      return Math.exp(-(((x - centreX) / (0.012 + 0.09 * rise ** 1.6)) ** 2));
    });
    const edgeFade = smoothstep(0, 0.1, rise) * smoothstep(1, 0.15, rise) * smoothstep(0.3, 0.2, Math.abs(x - 0.3));
    return [44, 60, 116, 0.3 * (alphas[0] + alphas[1] + alphas[2]) * edgeFade];
  });
};

export const drawMistSprites = () => ({
  landscape: drawLandscape(createRandom('mist')),
  fogBank0: drawFogBank('far'),
  fogBank1: drawFogBank('near'),
  wisp: drawWisp(),
  clearing: renderSquarePng(60, (x, y) => [242, 230, 204, 0.92 * smoothstep(1, 0.15, Math.hypot(x, y))]),
});
