import { createRandom } from '../../src/animation/effects/random.js';
import { lerp } from '../../src/utils/math.js';
import { blendColors, createFractalNoise, renderPng, smoothstep } from '../sprites/raster.js';
import {
  defineBlur,
  defineDistortion,
  defineLinearGradient,
  defineRadialGradient,
  getSquareViewBox,
  renderSvg,
  repeatMarkup,
} from '../sprites/svg.js';

const WET_PAPER_RGB = [112, 80, 38];
const INK_RGB = [36, 52, 122];
const TRAIL_SIZE = { width: 70, height: 260, pixelRatio: 2 };
const SIDE_DRIPS = [{ x: 14, length: 70 }, { x: 23, length: 135 }, { x: 48, length: 105 }, { x: 57, length: 55 }];
const getNoise = createFractalNoise('rain');

const BEAD_DEFINITIONS = `${defineBlur('shadow', 1.3)}
  ${defineRadialGradient('water', [[0, '#fffdf2', 0.95], [0.4, '#d9d6c8', 0.6], [0.8, '#6d7078', 0.6], [1, '#2c3140', 0.85]], 'cx=".56" cy=".8" r=".84"')}
  <defs><g id="bead">
    <ellipse cx="1.2" cy="2.8" rx="9.5" ry="9.8" fill="#2a2418" opacity=".32" filter="url(#shadow)"/>
    <ellipse rx="9.6" ry="10.4" fill="url(#water)" stroke="#2c3140" stroke-opacity=".4" stroke-width=".6"/>
    <ellipse cx="-1" cy="-6" rx="3" ry="1.7" fill="#fff" transform="rotate(-26)"/>
    <path d="M-4 7.4Q2 10 6.6 4.6" fill="none" stroke="#fff" stroke-opacity=".8"/>
  </g></defs>`;

const drawSpatter = (random) => renderSvg(getSquareViewBox(120), 2, `${BEAD_DEFINITIONS}
  ${defineDistortion('fibres', 0.14, 7)}
  <g filter="url(#fibres)" fill="#705026" stroke="#705026" stroke-opacity=".14">${repeatMarkup(20, () => `<circle
    cx="${random(-98, 98)}" cy="${random(-98, 98)}" r="${random(1.4, 4) ** 2}" fill-opacity="${random(0.08, 0.2)}"/>`)}</g>
  ${repeatMarkup(20, () => `<use href="#bead"
    transform="translate(${random(-104, 104)} ${random(-104, 104)}) scale(${0.22 + random(0, 0.95) ** 3})"/>`)}`);

const drawSplash = (random) => renderSvg(getSquareViewBox(80), 2, `${BEAD_DEFINITIONS}
  <g fill="none">${[50, 34].map((radius) => `<circle cy="2" r="${radius}" stroke="#2c3140" stroke-opacity=".3" stroke-width="3"/>
    <circle r="${radius}" stroke="#fff" stroke-opacity=".85" stroke-width="1.8"/>`).join('')}</g>
  ${repeatMarkup(15, (index) => `<use href="#bead"
    transform="rotate(${index * 24 + random(-9, 9)}) translate(${random(54, 73)}) scale(${random(0.15, 0.42)})"/>`)}`);

const drawStreaks = (random) => renderSvg([0, 0, 180, 300], 1.5, `
  ${defineLinearGradient('streak', [[0, '#fff', 0], [0.85, '#fff', 0.95], [1, '#fff', 0.3]], 'x2="0" y2="1"')}
  ${defineLinearGradient('shade', [[0, '#33415c', 0], [1, '#33415c', 0.5]], 'x2="0" y2="1"')}
  ${repeatMarkup(17, () => {
    const length = random(60, 170);
    const path = `d="M${random(36, 176)} ${random(0, 296 - length)}l${-0.2 * length} ${length}" stroke-width="${length / 90}"`;
    return `<path ${path} stroke="url(#shade)" transform="translate(1.4)"/><path ${path} stroke="url(#streak)"/>`;
  })}`);

const drawStain = () => renderPng({ width: 160, height: 160, pixelRatio: 1.5 }, (x, y) => {
  const distance = Math.hypot(x - 80, y - 80) / 66 + 0.1 * getNoise(x / 60, y / 60) + 0.03 * getNoise(x / 6, y / 6);
  const alpha = 0.17 + 0.13 * smoothstep(0.72, 0.98, distance) + 0.03 * getNoise(x / 14, y / 14);
  return [...WET_PAPER_RGB, alpha * smoothstep(1.04, 0.95, distance)];
});

/** Returns the coverage of a vertical rivulet, which is densest at its edges. */
const getRivuletAlpha = (x, y, { centreX, length, halfWidth }) => {
  const offset = 5 * getNoise(centreX, y / 260) * Math.sin((Math.PI * y) / length);
  const distance = Math.abs(x - centreX - offset) / (halfWidth * lerp(1.5, 0.8, Math.min(1, y / length)));
  const endFade = smoothstep(0, 26, y) * smoothstep(length, length - 6, y);
  return smoothstep(1.15, 0.85, distance) * lerp(0.62, 1, smoothstep(0.3, 0.9, distance)) * endFade;
};

const getWaterTrailColor = (x, y) =>
  [...WET_PAPER_RGB, 0.27 * getRivuletAlpha(x, y, { centreX: 35, length: 260, halfWidth: 8 })];

const getInkTrailColor = (x, y) => {
  const alpha = Math.max(
    getRivuletAlpha(x, y, { centreX: 35, length: 260, halfWidth: 4.4 }) * lerp(0.8, 0.42, y / 260),
    ...SIDE_DRIPS.map((drip) => 0.7 * getRivuletAlpha(x, y, { centreX: drip.x, length: drip.length, halfWidth: 1.8 })),
  );
  const washAlpha = 0.34 * smoothstep(1, 0.1, Math.hypot((x - 35) / 35, (y - 44) / 44));
  return blendColors([...INK_RGB, alpha + washAlpha * (1 - alpha)], getWaterTrailColor(x, y));
};

export const drawRainSprites = () => {
  const random = createRandom('rain');
  return {
    bead: renderSvg(getSquareViewBox(16), 3, `${BEAD_DEFINITIONS}<use href="#bead"/>`),
    spatter0: drawSpatter(random),
    spatter1: drawSpatter(random),
    splash: drawSplash(random),
    streaks: drawStreaks(random),
    stain: drawStain(),
    waterTrail: renderPng(TRAIL_SIZE, getWaterTrailColor),
    inkTrail: renderPng(TRAIL_SIZE, getInkTrailColor),
  };
};
